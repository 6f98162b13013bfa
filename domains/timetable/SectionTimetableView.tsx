import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { PeriodTime, SectionTimetable, StaffList } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { getIsoWeekday } from '@/core/format/dates';
import { useCan } from '@/core/session/MeContext';
import { useClock } from '@/core/session/clock';

import { CopyDaySheet } from './CopyDaySheet';
import { DayTimeline } from './DayTimeline';
import { SlotSheet } from './SlotSheet';
import { WeekOverview } from './WeekOverview';
import { WeekSkeleton } from './WeekSkeleton';
import { assignSlotColors } from './slotColors';
import { describeClassCount, describeWeeklyPeriods, findHoliday, getWeekdayName, weekdays } from './week';

type Props = { sectionId: string; timetable: SectionTimetable; faculty: Resource<StaffList> };

export function SectionTimetableView(props: Props) {
  const canEdit = useCan('replaceSectionTimetable');
  const periodTimes = useResource('listPeriodTimes', undefined);
  if (!canEdit && props.timetable.slots.length === 0)
    return (
      <EmptyState
        icon={CalendarDays}
        title="No timetable yet"
        message="Admin or Management fills in this section’s week."
      />
    );
  if (props.timetable.slots.length === 0 && props.faculty.data?.items.length === 0)
    return (
      <EmptyState
        icon={Users}
        title="Choose the faculty first"
        message="Each period of the timetable is taught by one of this section’s faculty."
        action={{ label: 'Choose faculty', onPress: () => router.push(`/sections/${props.sectionId}/edit`) }}
      />
    );
  return (
    <ResourceView resource={periodTimes} subject="the period times" skeleton={<WeekSkeleton />} hideOfflineNotice>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={Clock}
            title="Set period times first"
            message="They are the same for every section. Then fill in this section’s week, and its faculty see what to mark each day."
            action={{ label: 'Set period times', onPress: () => router.push('/periods/edit') }}
          />
        ) : (
          <SectionWeek {...props} periods={items} canEdit={canEdit} />
        )
      }
    </ResourceView>
  );
}

function SectionWeek({
  sectionId,
  timetable: { slots },
  faculty,
  periods,
  canEdit,
}: Props & { periods: PeriodTime[]; canEdit: boolean }) {
  const clock = useClock();
  const currentWeekday = getIsoWeekday(clock.date);
  const holiday = findHoliday(useResource('listHolidays', undefined).data?.items ?? [], clock.date);
  const [weekday, setWeekday] = useState(currentWeekday);
  const [editedPeriod, setEditedPeriod] = useState<number>();
  const [isCopying, setIsCopying] = useState(false);
  const getSlotColor = assignSlotColors(slots);
  const classCount = slots.filter((slot) => slot.weekday === weekday).length;
  const unstaffedCount = slots.filter((slot) => !slot.facultyCanTeach).length;
  return (
    <>
      {unstaffedCount > 0 && (
        <Notice tone="warning" message={`Another teacher is needed for ${describeWeeklyPeriods(unstaffedCount)}.`} />
      )}
      <WeekOverview
        days={weekdays.map((dayOfWeek) => ({ weekday: dayOfWeek, isToday: dayOfWeek === currentWeekday }))}
        periods={periods}
        slots={slots}
        getSlotColor={getSlotColor}
        selectedWeekday={weekday}
        onSelectWeekday={setWeekday}
      />
      {canEdit && classCount > 0 ? (
        <SectionHeader
          title={getWeekdayName(weekday)}
          action={{ label: 'Copy day', onPress: () => setIsCopying(true) }}
        />
      ) : (
        <SectionHeader title={getWeekdayName(weekday)} detail={describeClassCount(classCount)} />
      )}
      <DayTimeline
        weekday={weekday}
        periods={periods}
        slots={slots}
        getSlotColor={getSlotColor}
        describeSlot={(slot) => slot.facultyName}
        currentTime={weekday === currentWeekday && !holiday ? clock.time : undefined}
        onPressSlot={(slot) => (canEdit ? setEditedPeriod(slot.period) : router.push(`/staff/${slot.facultyId}`))}
        onPressFreePeriod={canEdit ? setEditedPeriod : undefined}
      />
      {editedPeriod !== undefined && (
        <SlotSheet
          sectionId={sectionId}
          slots={slots}
          faculty={faculty}
          weekday={weekday}
          period={editedPeriod}
          onClose={() => setEditedPeriod(undefined)}
        />
      )}
      {isCopying && (
        <CopyDaySheet sectionId={sectionId} slots={slots} sourceWeekday={weekday} onClose={() => setIsCopying(false)} />
      )}
    </>
  );
}
