import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FilePen from 'lucide-react-native/icons/file-pen';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Radio from 'lucide-react-native/icons/radio';

import { IconTile } from '@/components/base/IconTile';
import { Notice } from '@/components/feedback/Notice';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { LargeHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { describeOutage } from '@/core/api/errors';
import { useResource } from '@/core/api/useResource';
import { formatDate, formatRelativeDate } from '@/core/format/dates';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

import { ClassRow, renderClassRows } from './ClassRow';
import { NoClasses } from './NoClasses';
import { RefusedSubmits } from './RefusedSubmits';
import { convertItemToClass } from './dayClasses';
import { selectSubmitItems } from './submits';
import { useDateButton } from './useDateButton';
import { useDayClasses } from './useDayClasses';

function PendingOnOtherDates({ date }: { date: string }) {
  const today = useToday();
  const items = useAppSelector(selectSubmitItems).filter(
    ({ refusal, context }) => !refusal && context.slot.date !== date,
  );
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title="From other days" />
      <ListGroup>
        {items.map((item) => (
          <ClassRow
            key={item.id}
            dayClass={convertItemToClass(item)}
            dateLabel={formatRelativeDate(item.context.slot.date, today)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function Shortcuts({ date }: { date: string }) {
  const canSeeBoard = useCan('getAttendanceBoard');
  const shortcuts = [
    {
      title: 'Other class',
      subtitle: 'Any section, date and period',
      icon: ListPlus,
      route: `/attendance/mark?date=${date}`,
    },
    canSeeBoard
      ? { title: 'Live board', subtitle: 'Every section, as it is marked', icon: Radio, route: '/attendance/board' }
      : { title: 'Your week', subtitle: 'Your timetable, day by day', icon: CalendarRange, route: '/timetable' },
    {
      title: 'Corrections',
      subtitle: 'Requests to change a past day',
      icon: FilePen,
      route: '/attendance/corrections',
    },
    {
      title: 'Reports',
      subtitle: 'Percentages, register and shortages',
      icon: ChartColumn,
      route: '/reports/attendance',
    },
  ];
  return (
    <>
      <SectionHeader title="More" />
      <ListGroup>
        {shortcuts.map(({ icon, route, ...text }) => (
          <ListRow key={text.title} {...text} leading={<IconTile icon={icon} />} onPress={() => router.push(route)} />
        ))}
      </ListGroup>
    </>
  );
}

export function AttendanceScreen() {
  const { date, isToday, showToday, dateButton } = useDateButton();
  const resource = useResource('listAttendanceClasses', { date });
  const { classes, holidayName } = useDayClasses(date, resource.data?.items);
  return (
    <ScrollScreen
      refreshes={resource}
      header={<LargeHeader title="Attendance" subtitle={formatDate(date, 'EEEE, d MMM')} actions={dateButton} />}
    >
      <OfflineNotice resource={resource} />
      {classes && resource.error && !resource.data && (
        <Notice icon={CloudOff} message={`${describeOutage(resource.error)}. Showing your saved timetable.`} />
      )}
      {!isToday && (
        <Notice
          tone="primary"
          message="You are looking at a past day."
          action={{ label: 'Back to today', onPress: showToday }}
        />
      )}
      {!classes && (
        <ResourcePlaceholder resource={resource} subject="your classes" skeleton={<ListSkeleton rowCount={4} />} />
      )}
      {classes?.length === 0 && <NoClasses date={date} holidayName={holidayName} />}
      {!!classes?.length && <ListGroup>{renderClassRows(classes)}</ListGroup>}
      <RefusedSubmits />
      <PendingOnOtherDates date={date} />
      <Shortcuts date={date} />
    </ScrollScreen>
  );
}
