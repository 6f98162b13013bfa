import { BarsPlaceholder, ChartPlaceholder } from '@/components/charts/placeholders';
import { ResourceView } from '@/components/feedback/ResourceView';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import type { AdmissionReport } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';

import { BreakdownCard } from './BreakdownCard';
import { EnrolmentCard } from './EnrolmentCard';
import { ReportScreen } from './ReportScreen';
import { TimeSeriesCard } from './TimeSeriesCard';
import { compareCounts } from './comparison';
import { courseColumns, enrolmentColumns, reportStudentColumns } from './csvColumns';
import { createListSource, createLoadedSource } from './csvSources';
import { sumCountsByMonth } from './timeSeries';
import { openReport, type ReportFilter, useReportFilter } from './useReportFilter';

function AdmissionCards({ report, filter }: { report: AdmissionReport; filter: ReportFilter }) {
  const { formatNumber } = useFormat();
  const days = report.days.map(({ date, count }) => ({ date, value: count || null }));
  return (
    <>
      <TimeSeriesCard
        label="Admissions"
        total={report.total}
        change={compareCounts(report.total, report.previousTotal, formatNumber)}
        range={filter}
        days={days}
        months={sumCountsByMonth(days)}
        formatValue={formatNumber}
        onOpenRows={(range) => openReport('rows/admissions', { ...filter, ...range })}
      />
      <BreakdownCard
        title="By course"
        bars={report.byCourse.map(({ course, count }) => ({
          key: course,
          label: course,
          value: count,
          valueText: formatNumber(count),
          onPress: () => openReport('rows/admissions', { ...filter, course }),
        }))}
      />
      <EnrolmentCard groups={report.enrolment} filter={filter} />
    </>
  );
}

const skeleton = (
  <LoadingRegion>
    <ChartPlaceholder />
    <BarsPlaceholder />
  </LoadingRegion>
);

export function AdmissionReportScreen() {
  const filter = useReportFilter();
  const resource = useResource('getAdmissionReport', filter);
  return (
    <ReportScreen
      title="Admission report"
      filter={filter}
      refreshes={resource}
      csvSources={[
        createListSource('Admissions', 'listAdmissionReportRows', filter, reportStudentColumns),
        createLoadedSource('Admissions by course', resource.data?.byCourse, courseColumns),
        createLoadedSource('Enrolment by department and year', resource.data?.enrolment, enrolmentColumns),
      ]}
    >
      <ResourceView resource={resource} subject="the admission report" skeleton={skeleton}>
        {(report) => <AdmissionCards report={report} filter={filter} />}
      </ResourceView>
    </ReportScreen>
  );
}
