import type { CollectionPeriod, CollectionReport } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';
import { feeModeLabels } from '@/domains/fees/wording';

import { BreakdownCard } from './BreakdownCard';
import { TimeSeriesCard } from './TimeSeriesCard';
import { compareAmounts } from './comparison';
import { abbreviateNumber } from './timeSeries';
import { openReport, type ReportFilter } from './useReportFilter';

type Props = { report: CollectionReport; filter: ReportFilter };

function convertPeriod({ date, amount, receiptCount }: CollectionPeriod) {
  return { date, value: receiptCount > 0 ? amount : null };
}

export function CollectionTrendCard({ report, filter }: Props) {
  const { formatMoney, formatNumber } = useFormat();
  const { numberLocale } = useMe().institution;
  // The formatted zero shows on which side of the number the locale puts the currency symbol.
  const formatTick = (amount: number) =>
    formatMoney(0).replace(formatNumber(0), abbreviateNumber(amount, numberLocale, formatNumber));
  return (
    <TimeSeriesCard
      label="Collections"
      total={report.total}
      change={compareAmounts(report.total, report.previousTotal)}
      range={filter}
      days={report.days.map(convertPeriod)}
      months={report.months.map(convertPeriod)}
      formatValue={formatMoney}
      formatTick={formatTick}
      onOpenRows={(range) => openReport('rows/receipts', { ...filter, ...range })}
    />
  );
}

export function CollectionModeCard({ report, filter }: Props) {
  const { formatCount, formatMoney } = useFormat();
  return (
    <BreakdownCard
      title="Collections by mode"
      detail={formatCount(report.receiptCount, 'receipt')}
      bars={report.byMode.map(({ mode, amount }) => ({
        key: mode,
        label: feeModeLabels[mode],
        value: amount,
        valueText: formatMoney(amount),
        onPress: () => openReport('rows/receipts', { ...filter, mode }),
      }))}
    />
  );
}
