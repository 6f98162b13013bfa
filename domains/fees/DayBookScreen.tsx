import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { z } from 'zod';

import { DateStepper } from '@/components/controls/DateStepper';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { CardSkeleton, PageSkeleton } from '@/components/feedback/Skeleton';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { PagedList } from '@/components/lists/PagedList';
import { fetchAllItems } from '@/core/api/fetchAllItems';
import { combineRefresh } from '@/core/api/resource';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { useAppDispatch } from '@/core/store/hooks';

import { DayBookTotals } from './DayBookTotals';
import { ReceiptAmount, ReceiptRow } from './ReceiptRow';
import { buildDayBookRows } from './dayBookRows';
import { feeModeLabels } from './wording';

export function DayBookScreen({ requestedDate }: { requestedDate?: string }) {
  const today = useToday();
  const date = z.iso.date().catch(today).parse(requestedDate);
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const totals = useResource('getDayBook', { date });
  const receipts = usePagedResource('listFeeCollections', { date });
  const hasReceipts = receipts.items.length > 0;
  const csvExport = useCsvExport(async (onProgress) => {
    const latestFirst = await dispatch(fetchAllItems('listFeeCollections', { date }, onProgress));
    return { name: `day-book-${date}`, rows: buildDayBookRows(latestFirst.reverse()) };
  });

  return (
    <Screen
      header={
        <NavigationHeader
          title="Day book"
          actions={
            <IconButton
              icon={Share}
              label="Export CSV"
              disabled={!hasReceipts}
              isBusy={csvExport.isBusy}
              onPress={() => csvExport.run()}
            />
          }
        />
      }
      toolbar={<DateStepper date={date} onChange={(selected) => router.setParams({ date: selected })} />}
    >
      <PagedList
        resource={combineRefresh(receipts, totals)}
        subject="the day book"
        skeleton={<PageSkeleton />}
        getKey={(receipt) => receipt.id}
        header={
          hasReceipts && (
            <>
              <ResourceView resource={totals} subject="the totals" skeleton={<CardSkeleton />} hideOfflineNotice>
                {(dayBook) => <DayBookTotals dayBook={dayBook} />}
              </ResourceView>
              <SectionHeader title="Receipts" />
            </>
          )
        }
        renderItem={(receipt) => (
          <ReceiptRow
            receipt={receipt}
            title={receipt.studentName}
            detail={feeModeLabels[receipt.mode]}
            trailing={<ReceiptAmount receipt={receipt} text={formatMoney(receipt.amount)} />}
          />
        )}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={date === today ? 'No receipts today' : 'No receipts on this day'}
            message="Payments appear here, totalled by mode and by collector."
            action={{ label: 'Collect fee', icon: Plus, onPress: () => router.push('/fees/collect') }}
          />
        }
      />
    </Screen>
  );
}
