import { useLocalSearchParams } from 'expo-router';

import { CollectFeeScreen } from '@/domains/fees/CollectFeeScreen';
import { PayerSearchScreen } from '@/domains/fees/PayerSearchScreen';

export default function CollectFeeRoute() {
  const { studentId, academicYear } = useLocalSearchParams<{ studentId?: string; academicYear?: string }>();
  return studentId ? <CollectFeeScreen studentId={studentId} academicYear={academicYear} /> : <PayerSearchScreen />;
}
