import { useLocalSearchParams } from 'expo-router';

import { ChooseClassScreen } from '@/domains/attendance/mark/ChooseClassScreen';
import { MarkScreen } from '@/domains/attendance/mark/MarkScreen';
import { markParamsSchema } from '@/domains/attendance/mark/markParams';

export default function MarkRoute() {
  const { sectionId, date, period } = markParamsSchema.parse(useLocalSearchParams());
  if (!sectionId || !date || !period) return <ChooseClassScreen sectionId={sectionId} date={date} />;
  return <MarkScreen sectionId={sectionId} date={date} period={period} />;
}
