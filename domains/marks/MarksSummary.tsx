import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { PercentageChart } from '@/components/charts/PercentageChart';
import { RingSummary } from '@/components/meters/RingSummary';
import type { ExamTotal } from '@/core/api/generated/endpoints';
import { formatPercentage, getInitials } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { ChangeBadge } from '@/domains/reports/ChangeBadge';
import { comparePercentages } from '@/domains/reports/comparison';

import { selectMarkColor } from './markRules';

/** The latest exam against the one before it, and the trend across all. `exams` are oldest first. */
export function MarksSummary({ exams }: { exams: ExamTotal[] }) {
  const { formatNumber } = useFormat();
  const [latest, previous] = [exams.at(-1), exams.at(-2)];
  if (!latest) return null;
  return (
    <Card>
      <RingSummary
        percentage={latest.percentage}
        label={formatPercentage(latest.percentage)}
        color={selectMarkColor(latest.percentage)}
      >
        {previous && <ChangeBadge change={comparePercentages(latest.percentage, previous.percentage)} />}
        <AppText variant="bodyStrong">{`${formatNumber(latest.marks)} of ${formatNumber(latest.maxMarks)} marks`}</AppText>
        <AppText variant="caption" color="muted">{`Latest exam: ${latest.exam}, ${latest.term}`}</AppText>
      </RingSummary>
      {previous && (
        <PercentageChart
          title="Total by exam"
          points={exams.map((exam, index) => ({
            key: String(index),
            label: `${getInitials(exam.term)} ${exam.exam}`,
            value: exam.percentage,
          }))}
        />
      )}
    </Card>
  );
}
