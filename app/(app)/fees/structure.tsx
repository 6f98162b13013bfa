import { useLocalSearchParams } from 'expo-router';

import { FeeStructureScreen } from '@/domains/fees/FeeStructureScreen';

export default function FeeStructureRoute() {
  const { academicYear } = useLocalSearchParams<{ academicYear?: string }>();
  return <FeeStructureScreen requestedYear={academicYear} />;
}
