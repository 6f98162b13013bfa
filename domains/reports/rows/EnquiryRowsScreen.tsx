import { router, useLocalSearchParams } from 'expo-router';

import { ReportListScreen } from '../ReportListScreen';
import { enquiryColumns } from '../csvColumns';
import { dimensionLabels } from '../enquiryGroups';
import { useReportFilter } from '../useReportFilter';
import { Badge } from '@/components/base/Badge';
import { ListRow } from '@/components/lists/ListRow';
import type { EnquiryDimension } from '@/core/api/generated/endpoints';
import { formatShortDate } from '@/core/format/dates';
import { formatPercentage, joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { enquirySourceLabels, enquiryStatusLabels, enquiryStatusTones } from '@/domains/enquiries/wording';

export function EnquiryRowsScreen() {
  const { formatCount } = useFormat();
  const today = useToday();
  const filter = useReportFilter();
  const { dimension, groupKey, label } = useLocalSearchParams<{
    dimension?: EnquiryDimension;
    groupKey?: string;
    label?: string;
  }>();
  return (
    <ReportListScreen
      title="Enquiries"
      filter={filter}
      operation="listEnquiryReportRows"
      args={{ ...filter, dimension, key: groupKey }}
      columns={enquiryColumns}
      getSummary={({ totalCount, convertedCount, conversionRate }) => ({
        label: dimension ? joinDetails(dimensionLabels[dimension], label) : 'Recorded in this period',
        value: formatCount(totalCount, 'enquiry', 'enquiries'),
        detail: `${convertedCount} converted · ${formatPercentage(conversionRate)}`,
      })}
      getKey={(row) => row.id}
      renderItem={(row) => (
        <ListRow
          title={row.name}
          subtitle={joinDetails(row.course, enquirySourceLabels[row.source], formatShortDate(row.createdOn, today))}
          trailing={<Badge label={enquiryStatusLabels[row.status]} tone={enquiryStatusTones[row.status]} />}
          onPress={() => router.push(`/enquiries/${row.id}`)}
        />
      )}
    />
  );
}
