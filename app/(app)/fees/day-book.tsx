import { useLocalSearchParams } from 'expo-router';

import { DayBookScreen } from '@/domains/fees/DayBookScreen';

export default function DayBookRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <DayBookScreen requestedDate={date} />;
}
