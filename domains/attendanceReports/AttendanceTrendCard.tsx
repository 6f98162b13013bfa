import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Stack';
import { PercentageChart } from '@/components/charts/PercentageChart';
import { ChartPlaceholder } from '@/components/charts/placeholders';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import type { AttendanceReport } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { formatPercentage } from '@/core/format/text';
import { ChangeBadge } from '@/domains/reports/ChangeBadge';
import { Headline } from '@/domains/reports/Headline';
import { comparePercentages } from '@/domains/reports/comparison';
import { createDayPoints } from '@/domains/reports/timeSeries';
import { openReport, type ReportFilter } from '@/domains/reports/useReportFilter';

type Props = { resource: Resource<AttendanceReport>; filter: ReportFilter; target: number };

export function AttendanceTrendCard({ resource: { data: report, error }, filter, target }: Props) {
  if (!report)
    return error ? null : (
      <LoadingRegion>
        <ChartPlaceholder />
      </LoadingRegion>
    );
  return (
    <Card>
      <Row spread wrap>
        <Headline
          isLarge
          label="Average"
          value={formatPercentage(report.percentage)}
          onPress={() => openReport('rows/classes', filter)}
        />
        <ChangeBadge change={comparePercentages(report.percentage, report.previousPercentage)} />
      </Row>
      <PercentageChart
        title="Attendance by day"
        points={createDayPoints(report.days.map(({ date, percentage }) => ({ date, value: percentage })))}
        target={target}
        onOpenPoint={({ range }) => openReport('rows/classes', { ...filter, ...range })}
      />
    </Card>
  );
}
