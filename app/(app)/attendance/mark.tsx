import { useLocalSearchParams } from 'expo-router';

import { ChooseClassScreen } from '@/domains/attendance/mark/ChooseClassScreen';
import { markParamsSchema } from '@/domains/attendance/mark/markParams';
import { MarkScreen } from '@/domains/attendance/mark/MarkScreen';

export default function MarkRoute() {
  const { sectionId, date, period } = markParamsSchema.parse(useLocalSearchParams());
  if (!sectionId || !date || !period) return <ChooseClassScreen sectionId={sectionId} date={date} />;
  return <MarkScreen sectionId={sectionId} date={date} period={period} />;
}
