import { useLocalSearchParams } from 'expo-router';

import { AuditLogScreen } from '@/domains/audit/AuditLogScreen';

export default function AuditLogRoute() {
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  return <AuditLogScreen studentId={studentId} />;
}
