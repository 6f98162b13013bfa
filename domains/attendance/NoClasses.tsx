import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';

import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useToday } from '@/core/session/clock';

export function NoClasses({ date, holidayName }: { date: string; holidayName: string | undefined }) {
  const dayName = date === useToday() ? 'today' : 'on this day';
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
