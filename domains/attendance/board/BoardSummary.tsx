import { getStatusStyle } from '../statusStyles';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { ProgressBar } from '@/components/meters/ProgressBar';
import { RingSummary } from '@/components/meters/RingSummary';
import type { AttendanceDaySummary } from '@/core/api/generated/endpoints';
import { formatPercentage } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

export function BoardSummary({ summary }: { summary: AttendanceDaySummary }) {
  const { formatNumber } = useFormat();
  const entryCount = summary.presentCount + summary.lateCount + summary.absentCount;
  return (
    <Card>
      <RingSummary percentage={summary.percentage} label={formatPercentage(summary.percentage)}>
        <Column gap="sm">
          {(['present', 'late', 'absent'] as const).map((status) => {
            const { label, tone } = getStatusStyle(status);
            const count = summary[`${status}Count`];
            return (
              <Column key={status} accessible gap="xs">
                <Row spread>
                  <AppText>{label}</AppText>
                  <AppText variant="bodyStrong">{formatNumber(count)}</AppText>
                </Row>
                <ProgressBar percentage={entryCount === 0 ? 0 : (100 * count) / entryCount} color={`${tone}Fill`} />
              </Column>
            );
          })}
        </Column>
      </RingSummary>
    </Card>
  );
}
