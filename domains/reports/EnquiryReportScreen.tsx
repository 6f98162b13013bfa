import { Row } from '@/components/base/Stack';
import { BarsPlaceholder, StatRowPlaceholder } from '@/components/charts/placeholders';
import { ResourceView } from '@/components/feedback/ResourceView';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import { useResource } from '@/core/api/useResource';
import { pluralize } from '@/core/format/text';

import { ConversionCard, ConversionStat, EnquiryCountCard, EnquiryCountStat } from './EnquiryCards';
import { NoReportRows } from './NoReportRows';
import { ReportScreen } from './ReportScreen';
import { enquiryColumns, enquiryGroupColumns } from './csvColumns';
import { createListSource, createLoadedSource } from './csvSources';
import { useReportFilter } from './useReportFilter';

const skeleton = (
  <LoadingRegion>
    <StatRowPlaceholder />
    <BarsPlaceholder />
  </LoadingRegion>
);

export function EnquiryReportScreen() {
  const filter = useReportFilter();
  const resource = useResource('getEnquiryReport', filter);
  return (
    <ReportScreen
      title="Enquiry report"
      filter={filter}
      refreshes={resource}
      csvSources={[
        createListSource('Enquiries', 'listEnquiryReportRows', filter, enquiryColumns),
        createLoadedSource('Enquiry breakdowns', resource.data?.groups, enquiryGroupColumns),
      ]}
    >
      <ResourceView resource={resource} subject="the enquiry report" skeleton={skeleton}>
        {(report) => {
          if (report.total === 0) return <NoReportRows filter={filter} />;
          const cardProps = { report, filter };
          return (
            <>
              <Row wrap align="stretch">
                <EnquiryCountStat {...cardProps} />
                <ConversionStat {...cardProps} />
              </Row>
              <ConversionCard {...cardProps} />
              <EnquiryCountCard {...cardProps} title="By status" dimension="status" />
              <EnquiryCountCard {...cardProps} title="By source" dimension="source" />
              <EnquiryCountCard
                {...cardProps}
                title="Time to convert"
                dimension="time_to_convert"
                detail={`Median ${pluralize(report.medianDaysToConvert ?? 0, 'day')}`}
                color="tealFill"
              />
              <EnquiryCountCard {...cardProps} title="Reasons lost" dimension="lost_reason" color="dangerFill" />
            </>
          );
        }}
      </ResourceView>
    </ReportScreen>
  );
}
