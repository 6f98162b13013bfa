import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { RowAvatar } from '@/components/lists/RowAvatar';
import type { StudentSummary } from '@/core/api/generated/endpoints';
import { formatPercentage } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';

import { statusLabels } from './wording';

function AttendanceBadge({ percentage }: { percentage: number }) {
  const isBelowTarget = percentage < useMe().institution.attendanceTarget;
  const label = formatPercentage(percentage);
  return (
    <View accessible aria-label={`Attendance ${label}${isBelowTarget ? ', below target' : ''}`}>
      {isBelowTarget ? <Badge label={label} tone="danger" icon={TriangleAlert} /> : <Badge label={label} />}
    </View>
  );
}

type Props = {
  student: Omit<StudentSummary, 'attendancePercentage'> & Partial<StudentSummary>;
  /** Replaces opening the student's record. */
  onPress?: () => void;
};

function renderBadge({ status, attendancePercentage }: Props['student']): ReactNode {
  if (status !== 'active') return <Badge label={statusLabels[status]} />;
  if (attendancePercentage === undefined) return undefined;
  return attendancePercentage === null ? <Badge label="–" /> : <AttendanceBadge percentage={attendancePercentage} />;
}

export const StudentRow = memo(function StudentRow({ student, onPress }: Props) {
  return (
    <ListRow
      title={student.name}
      subtitle={
        <>
          <AppText variant="mono" color="muted">
            {student.admissionNo}
          </AppText>
          {` · ${student.sectionLabel}`}
        </>
      }
      leading={<RowAvatar name={student.name} />}
      trailing={renderBadge(student)}
      onPress={onPress ?? (() => router.push(`/students/${student.id}`))}
    />
  );
});
