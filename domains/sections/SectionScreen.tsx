import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { useResource } from '@/core/api/useResource';
import { joinDetails, pluralize } from '@/core/format/text';
import { SectionTimetableView } from '@/domains/timetable/SectionTimetableView';
import { WeekSkeleton } from '@/domains/timetable/WeekSkeleton';

import { SectionFaculty } from './SectionFaculty';
import { SectionMenu } from './SectionMenu';

/** The most members that a section can list. */
const FACULTY_LIMIT = 100;

const tabLabels = { timetable: 'Timetable', faculty: 'Faculty' };

export function SectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const section = useResource('getSection', { id });
  const timetable = useResource('getSectionTimetable', { id });
  const faculty = useResource('listStaff', { sectionId: id, limit: FACULTY_LIMIT });
  const [tab, setTab] = useState<keyof typeof tabLabels>('timetable');
  const refreshAll = () => [section, timetable, faculty].forEach((resource) => resource.refresh());
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={section.data?.label ?? 'Section'}
          subtitle={
            section.data && joinDetails(section.data.departmentName, pluralize(section.data.studentCount, 'student'))
          }
          actions={section.data && <SectionMenu section={section.data} />}
        />
      }
      toolbar={<SegmentedControl options={listOptions(tabLabels)} value={tab} onChange={setTab} />}
      refreshes={{ isRefreshing: section.isRefreshing, refresh: refreshAll }}
    >
      <ResourceView resource={section} subject="this section" skeleton={<WeekSkeleton />}>
        {() =>
          tab === 'timetable' ? (
            <ResourceView resource={timetable} subject="the timetable" skeleton={<WeekSkeleton />} hideOfflineNotice>
              {(week) => <SectionTimetableView sectionId={id} timetable={week} faculty={faculty} />}
            </ResourceView>
          ) : (
            <ResourceView resource={faculty} subject="the faculty" skeleton={<ListSkeleton />} hideOfflineNotice>
              {({ items }) => <SectionFaculty sectionId={id} members={items} slots={timetable.data?.slots} />}
            </ResourceView>
          )
        }
      </ResourceView>
    </ScrollScreen>
  );
}
