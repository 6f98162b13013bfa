import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ProfileSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { PersonHeader } from '@/components/layout/PersonHeader';
import { ScrollScreen } from '@/components/layout/Screen';
import { api } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { useCan } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';
import { StudentAttendanceTab } from '@/domains/attendanceReports/StudentAttendanceTab';
import { StudentFeesTab } from '@/domains/fees/StudentFeesTab';
import { StudentMarksTab } from '@/domains/marks/StudentMarksTab';

import { PersonalTab } from './PersonalTab';
import { StudentActions } from './StudentActions';
import { formatPlacement, statusLabels } from './wording';

const tabOptions = listOptions({ personal: 'Personal', academic: 'Academic', attendance: 'Attendance', fees: 'Fees' });

export function StudentScreen() {
  const dispatch = useAppDispatch();
  const { id, tab: tabParameter } = useLocalSearchParams<{ id: string; tab?: string }>();
  const tab = tabOptions.find((option) => option.value === tabParameter)?.value ?? 'personal';
  const record = useResource('getStudent', { id });
  const memberships = useResource('listSectionMemberships', { id });
  const canCollectFee = useCan('collectFee') && record.data !== undefined;

  function refreshAllTabs() {
    record.refresh();
    dispatch(api.util.invalidateTags(['students', 'marks', 'attendance', 'fees']));
  }

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          actions={record.data && <StudentActions student={record.data} memberships={memberships.data?.items ?? []} />}
        />
      }
      footer={
        tab === 'fees' &&
        canCollectFee && (
          <Button icon={Plus} label="Collect fee" onPress={() => router.push(`/fees/collect?studentId=${id}`)} />
        )
      }
      refreshes={{ isRefreshing: record.isRefreshing, refresh: refreshAllTabs }}
    >
      <ResourceView resource={record} subject="this student" skeleton={<ProfileSkeleton />}>
        {(student) => (
          <>
            <PersonHeader name={student.name} subtitle={formatPlacement(student)} code={student.admissionNo} />
            {student.leftOn && (
              <Notice message={`${statusLabels[student.status]} on ${formatDate(student.leftOn, 'd MMMM yyyy')}`} />
            )}
            <SegmentedControl options={tabOptions} value={tab} onChange={(value) => router.setParams({ tab: value })} />
            {tab === 'personal' && <PersonalTab student={student} memberships={memberships} />}
            {tab === 'academic' && <StudentMarksTab student={student} />}
            {tab === 'attendance' && <StudentAttendanceTab student={student} />}
            {tab === 'fees' && <StudentFeesTab student={student} />}
          </>
        )}
      </ResourceView>
    </ScrollScreen>
  );
}
