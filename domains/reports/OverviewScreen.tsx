import { Row } from '@/components/base/Stack';
import { ChartPlaceholder, StatRowPlaceholder } from '@/components/charts/placeholders';
import { ResourceView } from '@/components/feedback/ResourceView';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import { StatCard } from '@/components/meters/StatCard';
import type { AdmissionReport, AttendanceReport, EnquiryReport } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatPercentage } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

import { ChangeBadge } from './ChangeBadge';
import { CollectionModeCard, CollectionTrendCard } from './CollectionCards';
import { ConversionStat, EnquiryCountCard, EnquiryCountStat } from './EnquiryCards';
import { CallListLinks, ReportLinks } from './OverviewLinks';
import { ReportScreen } from './ReportScreen';
import { combineResources } from './combineResources';
import { compareCounts, comparePercentages } from './comparison';
import {
  collectionPeriodColumns,
  enquiryColumns,
  modeColumns,
  receiptColumns,
  reportStudentColumns,
} from './csvColumns';
import { createListSource, createLoadedSource } from './csvSources';
import { openReport, type ReportFilter, useReportFilter } from './useReportFilter';

type StatsProps = {
  filter: ReportFilter;
  enquiries: EnquiryReport;
  attendance: AttendanceReport;
  admissions: AdmissionReport;
};

function HeadlineStats({ filter, enquiries, attendance, admissions }: StatsProps) {
  const { formatNumber } = useFormat();
  return (
    <Row wrap align="stretch">
      <ConversionStat report={enquiries} filter={filter} />
      <StatCard
        label="Attendance"
        value={formatPercentage(attendance.percentage)}
        footer={<ChangeBadge change={comparePercentages(attendance.percentage, attendance.previousPercentage)} />}
        onPress={() => openReport('attendance', { ...filter, view: 'section' })}
      />
      <EnquiryCountStat report={enquiries} filter={filter} />
      <StatCard
        label="Admissions"
        value={formatNumber(admissions.total)}
        footer={<ChangeBadge change={compareCounts(admissions.total, admissions.previousTotal, formatNumber)} />}
        onPress={() => openReport('rows/admissions', filter)}
      />
    </Row>
  );
}

const skeleton = (
  <LoadingRegion>
    <StatRowPlaceholder />
    <StatRowPlaceholder />
    <ChartPlaceholder />
  </LoadingRegion>
);

export function OverviewScreen() {
  const filter = useReportFilter();
  const reports = combineResources({
    enquiries: useResource('getEnquiryReport', filter),
    attendance: useResource('getAttendanceReport', filter),
    admissions: useResource('getAdmissionReport', filter),
    collections: useResource('getCollectionReport', filter),
  });
  const attention = useResource('listStudentsNeedingAttention', { ...filter, limit: 1 });
  const balances = useResource('listOutstandingBalances', { departmentId: filter.departmentId, limit: 1 });
  const collections = reports.data?.collections;

  return (
    <ReportScreen
      title="Reports"
      filter={filter}
      refreshes={combineResources({ reports, attention, balances })}
      csvSources={[
        createListSource('Receipts', 'listCollectionReportRows', filter, receiptColumns),
        createLoadedSource('Collections by day', collections?.days, collectionPeriodColumns),
        createLoadedSource('Collections by month', collections?.months, collectionPeriodColumns),
        createLoadedSource('Collections by mode', collections?.byMode, modeColumns),
        createListSource('Enquiries', 'listEnquiryReportRows', filter, enquiryColumns),
        createListSource('Admissions', 'listAdmissionReportRows', filter, reportStudentColumns),
      ]}
    >
      <ResourceView resource={reports} subject="the reports" skeleton={skeleton}>
        {(data) => (
          <>
            <HeadlineStats filter={filter} {...data} />
            <CollectionTrendCard report={data.collections} filter={filter} />
            <CallListLinks filter={filter} attention={attention.data} balances={balances.data} />
            <EnquiryCountCard title="Enquiries by status" dimension="status" report={data.enquiries} filter={filter} />
            <CollectionModeCard report={data.collections} filter={filter} />
            <ReportLinks filter={filter} />
          </>
        )}
      </ResourceView>
    </ReportScreen>
  );
}
