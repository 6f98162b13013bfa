import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { PagedList } from '@/components/lists/PagedList';
import { DatePickerSheet } from '@/components/overlays/DatePickerSheet';
import { fetchAllItems } from '@/core/api/fetchAllItems';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { formatDate, shiftDays } from '@/core/format/dates';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { useAppDispatch } from '@/core/store/hooks';

import { DayBookTotals } from './DayBookTotals';
import { ReceiptRow } from './ReceiptRow';
import { buildDayBookRows } from './dayBookRows';
import { feeModeLabels } from './labels';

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

  function refreshAll() {
    receipts.refresh();
    totals.refresh();
  }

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
      toolbar={<DateStepper date={date} today={today} onChange={(selected) => router.setParams({ date: selected })} />}
    >
      <PagedList
        resource={{ ...receipts, refresh: refreshAll }}
        subject="the day book"
        getKey={(receipt) => receipt.id}
        header={
          hasReceipts && (
            <>
              <ResourceView resource={totals} subject="the totals" hideOfflineNotice>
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
            trailing={<AppText variant="bodyStrong">{formatMoney(receipt.amount)}</AppText>}
          />
        )}
        empty={
          <EmptyState
            icon={Receipt}
            title={date === today ? 'No receipts today' : 'No receipts on this day'}
            message="Payments appear here, totalled by mode and by collector."
            action={{ label: 'Collect fee', icon: Plus, onPress: () => router.push('/fees/collect') }}
          />
        }
      />
    </Screen>
  );
}

function DateStepper({ date, today, onChange }: { date: string; today: string; onChange: (date: string) => void }) {
  const [isPicking, setIsPicking] = useState(false);
  const label = date === today ? `Today, ${formatDate(date, 'd MMM')}` : formatDate(date, 'EEE, d MMM yyyy');
  return (
    <Row gap="sm">
      <Button compact grow variant="tinted" icon={Calendar} label={label} onPress={() => setIsPicking(true)} />
      <IconButton icon={ChevronLeft} label="Previous day" onPress={() => onChange(shiftDays(date, -1))} />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        disabled={date >= today}
        onPress={() => onChange(shiftDays(date, 1))}
      />
      {isPicking && (
        <DatePickerSheet
          title="Day book for"
          value={date}
          maximum={today}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
