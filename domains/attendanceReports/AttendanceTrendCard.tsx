import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Stack';
import { PercentageChart } from '@/components/charts/PercentageChart';
import type { AttendanceReport } from '@/core/api/generated/endpoints';
import { formatPercentage } from '@/core/format/text';
import { ChangeBadge } from '@/domains/reports/ChangeBadge';
import { comparePercentages } from '@/domains/reports/comparison';
import { Headline } from '@/domains/reports/Headline';
import { createDayPoints } from '@/domains/reports/timeSeries';
import { openReport, type ReportFilter } from '@/domains/reports/useReportFilter';

type Props = { report: AttendanceReport; filter: ReportFilter; target: number };

export function AttendanceTrendCard({ report, filter, target }: Props) {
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
