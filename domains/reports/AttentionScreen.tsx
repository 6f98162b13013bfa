import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/base/Badge';
import { Column } from '@/components/base/Stack';
import { FilterChip } from '@/components/controls/FilterChip';
import { listOptions } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import type { AttentionReason, AttentionRow } from '@/core/api/generated/endpoints';
import { formatPercentage } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';

import { CallButton } from './CallButton';
import { ReportFilters } from './ReportFilters';
import { ReportListScreen } from './ReportListScreen';
import { attentionColumns } from './csvColumns';
import { changeReportFilter, useReportFilter } from './useReportFilter';

function AttentionListRow({ row, formatMoney }: { row: AttentionRow; formatMoney: (amount: number) => string }) {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={row.name}
      subtitle={row.sectionLabel}
      trailing={
        <Column gap="xs" style={isNarrow ? styles.badgesBelow : styles.badgesBeside}>
          {row.isBelowTarget && <Badge tone="danger" icon={TriangleAlert} label={formatPercentage(row.percentage)} />}
          {row.balance > 0 && <Badge tone="warning" label={`${formatMoney(row.balance)} due`} />}
        </Column>
      }
      action={<CallButton student={row} />}
      onPress={() => router.push(`/students/${row.studentId}?tab=${row.isBelowTarget ? 'attendance' : 'fees'}`)}
    />
  );
}

export function AttentionScreen() {
  const { formatCount, formatMoney, formatNumber } = useFormat();
  const { attendanceTarget } = useMe().institution;
  const filter = useReportFilter();
  const [reason, setReason] = useState<AttentionReason>();
  const reasonLabels = { attendance: `Below ${attendanceTarget}%`, balance: 'Fees due', both: 'Both reasons' };
  const isFiltered = !!reason || !!filter.departmentId;

  function clearFilters() {
    setReason(undefined);
    changeReportFilter({ departmentId: undefined });
  }

  return (
    <ReportListScreen
      title="Need attention"
      filter={filter}
      toolbar={
        <ReportFilters filter={filter} hasOtherFilter={reason !== undefined}>
          <FilterChip
            label="Reason"
            allLabel="Any reason"
            options={listOptions(reasonLabels)}
            value={reason}
            onChange={setReason}
          />
        </ReportFilters>
      }
      operation="listStudentsNeedingAttention"
      args={{ ...filter, reason }}
      columns={attentionColumns}
      getSummary={({ totalCount, counts }) => ({
        label: 'Most urgent first',
        value: formatCount(totalCount, 'student'),
        detail: `${formatNumber(counts.attendance)} below ${attendanceTarget}% · ${formatNumber(counts.balance)} with fees due · ${formatNumber(counts.both)}\u00A0both`,
      })}
      getKey={(row) => row.studentId}
      renderItem={(row) => <AttentionListRow row={row} formatMoney={formatMoney} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          title="Nobody needs a call"
          message={isFiltered ? 'No student matches these filters.' : 'No student is below the target or owes fees.'}
          action={isFiltered ? { label: 'Clear filters', onPress: clearFilters } : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  badgesBeside: { alignItems: 'flex-end' },
  badgesBelow: { width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
