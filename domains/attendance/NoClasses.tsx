import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Users from 'lucide-react-native/icons/users';

import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

import { selectPrefetch } from './prefetch';

export function NoClasses({ date, holidayName }: { date: string; holidayName: string | undefined }) {
  const dayName = date === useToday() ? 'today' : 'on this day';
  const ownSections = useAppSelector(selectPrefetch)?.sections;
  if (ownSections?.length === 0)
    return (
      <Card>
        <EmptyState
          compact
          icon={Users}
          title="You have no sections yet"
          message="Your classes appear here once the office adds you to a section’s faculty."
        />
      </Card>
    );
  return (
    <Card>
      <EmptyState
        compact
        icon={holidayName ? PartyPopper : CalendarCheck}
        title={holidayName ?? `No classes ${dayName}`}
        message={
          holidayName
            ? `There are no classes ${dayName}.`
            : 'Your timetable is free. You can still mark an extra class.'
        }
        action={{
          label: 'Choose a class',
          onPress: () => router.push({ pathname: '/attendance/mark', params: { date } }),
        }}
      />
    </Card>
  );
}
