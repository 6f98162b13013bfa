import { useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { StatCard } from '@/components/meters/StatCard';
import type { EnquiryDimension, EnquiryGroup, EnquiryReport } from '@/core/api/generated/endpoints';
import { formatPercentage } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import type { ColorName } from '@/tokens/colors';

import { BreakdownCard } from './BreakdownCard';
import { ChangeBadge } from './ChangeBadge';
import { compareCounts, comparePercentages } from './comparison';
import { dimensionLabels, getGroupLabel, listGroups } from './enquiryGroups';
import { openReport, type ReportFilter } from './useReportFilter';

const colorsByStatus: Record<string, ColorName> = {
  new: 'tealFill',
  contacted: 'violetFill',
  interested: 'warningFill',
  converted: 'successFill',
  lost: 'neutralFill',
};

const conversionDimensions = ['source', 'course', 'staff'] as const;

type Props = { report: EnquiryReport; filter: ReportFilter };

function createLinkedBar(group: EnquiryGroup, filter: ReportFilter) {
  const { dimension, key } = group;
  const label = getGroupLabel(group);
  return { key, label, onPress: () => openReport('rows/enquiries', { ...filter, dimension, groupKey: key, label }) };
}

export function ConversionStat({ report, filter }: Props) {
  return (
    <StatCard
      label="Conversion rate"
      value={formatPercentage(report.conversionRate)}
      footer={<ChangeBadge change={comparePercentages(report.conversionRate, report.previousConversionRate)} />}
      onPress={() => openReport('rows/enquiries', filter)}
    />
  );
}

export function EnquiryCountStat({ report, filter }: Props) {
  const { formatNumber } = useFormat();
  return (
    <StatCard
      label="Enquiries"
      value={formatNumber(report.total)}
      footer={<ChangeBadge change={compareCounts(report.total, report.previousTotal, formatNumber)} />}
      onPress={() => openReport('rows/enquiries', filter)}
    />
  );
}

type CountProps = Props & { title: string; dimension: EnquiryDimension; detail?: string; color?: ColorName };

/** The number of enquiries in each group of one dimension. */
export function EnquiryCountCard({ report, filter, title, dimension, detail, color }: CountProps) {
  const { formatNumber } = useFormat();
  const groups = listGroups(report.groups, dimension);
  return (
    <BreakdownCard
      title={title}
      detail={detail ?? `${formatNumber(groups.reduce((total, group) => total + group.count, 0))} in all`}
      bars={groups.map((group) => ({
        ...createLinkedBar(group, filter),
        value: group.count,
        valueText: formatNumber(group.count),
        color: dimension === 'status' ? colorsByStatus[group.key] : color,
      }))}
    />
  );
}

export function ConversionCard({ report, filter }: Props) {
  const { formatNumber } = useFormat();
  const [dimension, setDimension] = useState<(typeof conversionDimensions)[number]>('source');
  const bars = listGroups(report.groups, dimension).map((group) => ({
    ...createLinkedBar(group, filter),
    value: group.conversionRate ?? 0,
    valueText: formatPercentage(group.conversionRate),
    detail: `${formatNumber(group.convertedCount)} of ${formatNumber(group.count)} converted`,
    color: 'successFill' as const,
  }));
  return (
    <BreakdownCard
      title="What converts"
      detail={`${formatPercentage(report.conversionRate)} overall`}
      bars={bars.sort((first, second) => second.value - first.value)}
      maximum={100}
      target={report.conversionRate || undefined}
    >
      <SegmentedControl
        options={conversionDimensions.map((value) => ({ value, label: dimensionLabels[value] }))}
        value={dimension}
        onChange={setDimension}
      />
    </BreakdownCard>
  );
}
