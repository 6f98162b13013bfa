import { router, useLocalSearchParams } from 'expo-router';

import { ReportListScreen } from '../ReportListScreen';
import { receiptColumns } from '../csvColumns';
import { useReportFilter } from '../useReportFilter';
import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import type { FeeMode } from '@/core/api/generated/endpoints';
import { formatShortDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { feeModeIcons, feeModeLabels } from '@/domains/fees/wording';

export function ReceiptRowsScreen() {
  const { formatCount, formatMoney } = useFormat();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const filter = useReportFilter();
  const { mode } = useLocalSearchParams<{ mode?: FeeMode }>();
  return (
    <ReportListScreen
      title="Receipts"
      filter={filter}
      operation="listCollectionReportRows"
      args={{ ...filter, mode }}
      columns={receiptColumns}
      getSummary={({ total, totalCount }) => ({
        label: joinDetails('Collected', mode && feeModeLabels[mode]),
        value: formatMoney(total),
        detail: formatCount(totalCount, 'receipt'),
      })}
      getKey={(row) => row.id}
      renderItem={(row) => (
        <ListRow
          title={row.name}
          subtitle={
            <>
              <AppText variant="mono" color="muted">
                {row.receiptNo}
              </AppText>
              {`${isNarrow ? '\n' : ' · '}${feeModeLabels[row.mode]} · ${formatShortDate(row.date, today)}`}
            </>
          }
          leading={!isNarrow && <IconTile icon={feeModeIcons[row.mode]} tone="success" />}
          trailing={<AppText variant="bodyStrong">{formatMoney(row.amount)}</AppText>}
          onPress={() => router.push(`/fees/receipts/${row.id}`)}
        />
      )}
    />
  );
}
