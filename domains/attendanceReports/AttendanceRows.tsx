import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/base/Stack';
import { type HorizontalBar, HorizontalBarRow } from '@/components/charts/HorizontalBars';
import type { AttendanceGroup, StudentAttendanceRow } from '@/core/api/generated/endpoints';
import { formatPercentage, joinDetails, pluralize } from '@/core/format/text';
import { CallButton } from '@/domains/reports/CallButton';
import { spacing } from '@/tokens/layout';

import { formatAttendedClasses, getStandingTone, NO_SUBJECT_LABEL } from './standing';

/** The bar of a percentage, coloured by its standing against `target`. */
export function createAttendanceBar(
  group: Pick<AttendanceGroup, 'key' | 'label' | 'percentage'>,
  target: number,
): HorizontalBar {
  return {
    key: group.key,
    label: group.label || NO_SUBJECT_LABEL,
    value: group.percentage ?? 0,
    valueText: formatPercentage(group.percentage),
    color: `${getStandingTone(group.percentage, target)}Fill`,
  };
}

type BarRowProps = { bar: HorizontalBar; maximum?: number; target?: number; action?: ReactNode };

export function BarListRow({ bar, maximum = 100, target, action }: BarRowProps) {
  return (
    <Row style={{ paddingHorizontal: 14, paddingVertical: spacing.xs }}>
      <View style={{ flex: 1 }}>
        <HorizontalBarRow bar={bar} maximum={maximum} target={target} labelVariant="bodyStrong" />
      </View>
      {action}
    </Row>
  );
}

function describeStudentRow(row: StudentAttendanceRow) {
  if (!row.isBelowTarget || row.classesNeeded === null) return formatAttendedClasses(row);
  return `needs ${pluralize(row.classesNeeded, 'class', 'classes')}`;
}

export function StudentBarRow({ row, target }: { row: StudentAttendanceRow; target: number }) {
  const bar = {
    ...createAttendanceBar({ key: row.studentId, label: row.name, percentage: row.percentage }, target),
    detail: joinDetails(row.sectionLabel, describeStudentRow(row)),
    onPress: () => router.push(`/students/${row.studentId}?tab=attendance`),
  };
  return <BarListRow bar={bar} target={target} action={<CallButton student={row} />} />;
}
