import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/lists/ListRow';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';

import { CallButton } from './CallButton';
import { DepartmentChips } from './ReportFilters';
import { ReportListScreen } from './ReportListScreen';
import { balanceColumns } from './csvColumns';
import { useReportFilter } from './useReportFilter';

export function BalancesScreen() {
  const { formatCount, formatMoney } = useFormat();
  const today = useToday();
  const { departmentId } = useReportFilter();
  const filter = { from: today, to: today, departmentId };
  return (
    <ReportListScreen
      title="Outstanding balances"
      filter={filter}
      toolbar={<DepartmentChips filter={filter} />}
      operation="listOutstandingBalances"
      args={{ departmentId }}
      columns={balanceColumns}
      getSummary={({ total, totalCount }) => ({
        label: 'Due now',
        value: formatMoney(total),
        detail: `From ${formatCount(totalCount, 'student')}, largest first`,
      })}
      getKey={(row) => row.studentId}
      renderItem={(row) => (
        <ListRow
          title={row.name}
          subtitle={row.sectionLabel}
          trailing={<AppText variant="bodyStrong">{formatMoney(row.balance)}</AppText>}
          action={<CallButton student={row} />}
          onPress={() => router.push(`/students/${row.studentId}?tab=fees`)}
        />
      )}
      empty={<EmptyState icon={CircleCheck} title="Nothing is due" message="No student has a fee balance to pay." />}
    />
  );
}
