import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Row } from '@/components/base/Stack';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { DateRangeChips } from '@/components/controls/DateRangeChips';
import { IconButton } from '@/components/controls/IconButton';
import { listOptions } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PageSkeleton } from '@/components/feedback/Skeleton';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import { RowAvatar } from '@/components/lists/RowAvatar';
import { StatCard } from '@/components/meters/StatCard';
import type { StaffReportRow } from '@/core/api/generated/endpoints';
import { presentAsSinglePage } from '@/core/api/presentAsSinglePage';
import { useResource } from '@/core/api/useResource';
import { formatDateRange } from '@/core/format/dates';
import { joinDetails, pluralize } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { changeReportFilter, useReportFilter } from '@/domains/reports/useReportFilter';

import { buildStaffTable, type SortKey, sortLabels, sortRows, sumRows } from './staffReport';
import { formatHours } from './worksheetRules';

function ReportTotals({ rows }: { rows: StaffReportRow[] }) {
  const { formatCount, formatNumber } = useFormat();
  const totals = sumRows(rows);
  return (
    <Row wrap align="stretch">
      <StatCard
        label="Hours logged"
        value={formatNumber(totals.hours)}
        footer={formatCount(totals.worksheetCount, 'worksheet')}
      />
      <StatCard label="Leave taken" value={formatCount(totals.leaveDays, 'day')} footer="Approved" />
      <StatCard label="Tasks done" value={formatNumber(totals.doneTaskCount)} footer="In this period" />
      <StatCard label="Tasks overdue" value={formatNumber(totals.overdueTaskCount)} footer="As of today" />
    </Row>
  );
}

function MemberRow({ row }: { row: StaffReportRow }) {
  return (
    <ListRow
      title={row.staffName}
      leading={<RowAvatar name={row.staffName} />}
      subtitle={
        <>
          {joinDetails(
            `${pluralize(row.doneTaskCount, 'task')} done`,
            row.leaveDays > 0 && `${pluralize(row.leaveDays, 'day')} off`,
          )}
          {row.overdueTaskCount > 0 && (
            <AppText variant="captionStrong" color="danger">{` · ${row.overdueTaskCount} overdue`}</AppText>
          )}
        </>
      }
      trailing={<AppText variant="bodyStrong">{formatHours(row.hours)}</AppText>}
      onPress={() => router.push(`/staff/${row.staffId}`)}
    />
  );
}

export function StaffReportScreen() {
  const today = useToday();
  const { from, to } = useReportFilter();
  const range = { from, to };
  const [sortKey, setSortKey] = useState<SortKey>('name');
  const report = useResource('getStaffReport', range);
  const allRows = report.data?.items ?? [];
  const hasRecords = Object.values(sumRows(allRows)).some((total) => total > 0);
  const rows = hasRecords ? sortRows(allRows, sortKey) : [];
  const csvExport = useCsvExport(() => buildStaffTable(rows, range));
  return (
    <Screen
      header={
        <NavigationHeader
          title="Staff report"
          subtitle={formatDateRange(range, today)}
          actions={
            <IconButton
              icon={Share}
              label="Export CSV"
              disabled={!hasRecords}
              isBusy={csvExport.isBusy}
              onPress={csvExport.run}
            />
          }
        />
      }
      toolbar={<DateRangeChips value={range} onChange={changeReportFilter} />}
    >
      <PagedList
        resource={presentAsSinglePage(report, rows)}
        subject="the staff report"
        skeleton={<PageSkeleton />}
        getKey={(row) => row.staffId}
        renderItem={(row) => <MemberRow row={row} />}
        header={
          hasRecords && (
            <>
              <ReportTotals rows={rows} />
              <SectionHeader title="By member" />
              <ChipRow>
                {listOptions(sortLabels).map(({ value, label }) => (
                  <Chip key={value} label={label} isSelected={value === sortKey} onPress={() => setSortKey(value)} />
                ))}
              </ChipRow>
            </>
          )
        }
        empty={
          <EmptyState
            icon={ChartColumn}
            title="No data for this period"
            message="Choose a range that has worksheets, tasks or leave."
            action={{ label: 'See today’s worksheets', onPress: () => router.dismissTo('/worksheets/team') }}
          />
        }
      />
    </Screen>
  );
}
