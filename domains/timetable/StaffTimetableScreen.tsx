import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Stack';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { PeriodTime, TimetableSlot } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatDate, formatDateRange, getIsoWeekday, shiftDays } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';
import { useClock, useToday } from '@/core/session/clock';
import { spacing } from '@/tokens/layout';

import { DayTimeline } from './DayTimeline';
import { WeekOverview } from './WeekOverview';
import { WeekSkeleton } from './WeekSkeleton';
import { assignSlotColors } from './slotColors';
import { describeClassCount, describeWeeklyPeriods, findHoliday, weekdays } from './week';

const DAYS_PER_WEEK = 7;

/** The signed-in member's week, or that of the `staffId` parameter. */
export function StaffTimetableScreen() {
  const viewer = useMe().staff;
  const { staffId = viewer.id } = useLocalSearchParams<{ staffId?: string }>();
  const today = useToday();
  const timetable = useResource('getStaffTimetable', { id: staffId });
  const periodTimes = useResource('listPeriodTimes', undefined);
  const [date, setDate] = useState(today);
  const monday = shiftDays(date, 1 - getIsoWeekday(date));
  const firstSlot = timetable.data?.slots[0];
  const slotCount = timetable.data?.slots.length ?? 0;
  const weekText = formatDateRange({ from: monday, to: shiftDays(monday, DAYS_PER_WEEK - 1) }, today);
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title="Timetable"
          subtitle={
            firstSlot && joinDetails(staffId !== viewer.id && firstSlot.facultyName, describeWeeklyPeriods(slotCount))
          }
        />
      }
      toolbar={
        firstSlot && (
          <Row spread style={{ marginVertical: -spacing.sm }}>
            <IconButton
              plain
              icon={ChevronLeft}
              label="Previous week"
              onPress={() => setDate(shiftDays(date, -DAYS_PER_WEEK))}
            />
            <AppText variant="bodyStrong" aria-live="polite">
              {weekText}
            </AppText>
            <IconButton
              plain
              icon={ChevronRight}
              label="Next week"
              onPress={() => setDate(shiftDays(date, DAYS_PER_WEEK))}
            />
          </Row>
        )
      }
      refreshes={timetable}
    >
      <ResourceView resource={timetable} subject="the timetable" skeleton={<WeekSkeleton />}>
        {({ slots }) =>
          slots.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title="No classes yet"
              message="Periods appear here once the office adds them to a section’s timetable."
              action={{ label: 'See sections', onPress: () => router.push('/sections') }}
            />
          ) : (
            <ResourceView
              resource={periodTimes}
              subject="the period times"
              skeleton={<WeekSkeleton />}
              hideOfflineNotice
            >
              {({ items }) => (
                <StaffWeek slots={slots} periods={items} monday={monday} date={date} onSelectDate={setDate} />
              )}
            </ResourceView>
          )
        }
      </ResourceView>
    </ScrollScreen>
  );
}

type WeekProps = {
  slots: TimetableSlot[];
  periods: PeriodTime[];
  monday: string;
  date: string;
  onSelectDate: (date: string) => void;
};

function StaffWeek({ slots, periods, monday, date, onSelectDate }: WeekProps) {
  const clock = useClock();
  const viewer = useMe().staff;
  const holidays = useResource('listHolidays', undefined).data?.items ?? [];
  const weekday = getIsoWeekday(date);
  const holiday = findHoliday(holidays, date);
  const classCount = holiday ? 0 : slots.filter((slot) => slot.weekday === weekday).length;
  const getSlotColor = assignSlotColors(slots);
  const getDate = (dayOfWeek: number) => shiftDays(monday, dayOfWeek - 1);
  const days = weekdays.map((dayOfWeek) => ({
    weekday: dayOfWeek,
    isToday: getDate(dayOfWeek) === clock.date,
    dayOfMonth: formatDate(getDate(dayOfWeek), 'd'),
    holidayName: findHoliday(holidays, getDate(dayOfWeek))?.name,
  }));

  function openSlot(slot: TimetableSlot) {
    const { sectionId, period } = slot;
    const canMark = slot.facultyId === viewer.id && slot.facultyCanTeach && date <= clock.date;
    router.push(
      canMark ? { pathname: '/attendance/mark', params: { sectionId, date, period } } : `/sections/${sectionId}`,
    );
  }

  return (
    <>
      <WeekOverview
        days={days}
        periods={periods}
        slots={slots}
        getSlotColor={getSlotColor}
        selectedWeekday={weekday}
        onSelectWeekday={(dayOfWeek) => onSelectDate(getDate(dayOfWeek))}
      />
      {date === clock.date ? (
        <SectionHeader title={`Today, ${formatDate(date, 'EEE d MMM')}`} detail={describeClassCount(classCount)} />
      ) : (
        <SectionHeader
          title={formatDate(date, 'EEEE, d MMM')}
          action={{ label: 'Today', onPress: () => onSelectDate(clock.date) }}
        />
      )}
      {classCount === 0 ? (
        <Card>
          <EmptyState
            compact
            icon={holiday ? PartyPopper : Coffee}
            title={holiday?.name ?? 'A free day'}
            message={holiday ? 'It’s a holiday, so there are no classes.' : 'Nothing is on the timetable.'}
          />
        </Card>
      ) : (
        <DayTimeline
          weekday={weekday}
          periods={periods}
          slots={slots}
          getSlotColor={getSlotColor}
          describeSlot={(slot) => slot.sectionLabel}
          currentTime={date === clock.date ? clock.time : undefined}
          onPressSlot={openSlot}
        />
      )}
    </>
  );
}
