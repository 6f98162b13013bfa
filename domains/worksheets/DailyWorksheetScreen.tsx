import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { z } from 'zod';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { PageSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { formatDate, formatRelativeDate } from '@/core/format/dates';

import { DraftEditor, SubmitDraftFooter } from './DraftEditor';
import { EntryList } from './EntryList';
import { RecoveryFooter } from './RecoveryFooter';
import { SubmittedNotice } from './SubmittedNotice';
import { UnsentDayNotices } from './UnsentDayNotices';
import { WorksheetSummary } from './WorksheetSummary';
import { useWorksheetSources } from './useWorksheetSources';
import { resolveWorksheetDay, type WorksheetDay } from './worksheetDay';
import { listOpenDates } from './worksheetRules';

function selectDate(date: string) {
  router.setParams({ date });
}

function DayStatus({ day }: { day: WorksheetDay }) {
  switch (day.phase) {
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message="Saved on this phone. It is sent as soon as there is a connection."
        />
      );
    case 'blocked':
      return <Notice tone="danger" message={day.reason} />;
    case 'submitted':
      return <SubmittedNotice submittedAt={day.submittedAt} />;
    default:
      return null;
  }
}

function DayContent({ day }: { day: WorksheetDay }) {
  if (day.phase === 'closed') {
    return (
      <EmptyState
        icon={CalendarX}
        title="This day is closed"
        message="You can submit a worksheet for today and the two days before."
        action={{ label: 'See past worksheets', onPress: () => router.push('/worksheets') }}
      />
    );
  }
  return (
    <>
      <WorksheetSummary title={formatDate(day.date, 'EEEE, d\u00a0MMMM')} day={day} />
      <DayStatus day={day} />
      {day.phase === 'draft' ? <DraftEditor key={day.date} day={day} /> : <EntryList entries={day.entries} />}
    </>
  );
}

export function DailyWorksheetScreen() {
  const params = useLocalSearchParams<{ date?: string }>();
  const { sources, recent } = useWorksheetSources();
  const { today } = sources;
  // The screen stays on the day it was opened for when midnight passes.
  const [openedDate] = useState(today);
  const date = z.iso.date().catch(openedDate).parse(params.date);
  const day = resolveWorksheetDay(date, sources);
  // A failed read does not hold up drafting, which needs no connection.
  const isLoading = !recent.data && !recent.error && day.entries.length === 0;
  const dateOptions = listOpenDates(today).map((value) => ({ value, label: formatRelativeDate(value, today) }));

  function renderFooter() {
    if (day.phase === 'blocked') return <RecoveryFooter day={day} sources={sources} onRecovered={selectDate} />;
    return day.phase === 'draft' && day.entries.length > 0 && <SubmitDraftFooter day={day} />;
  }

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title="Daily worksheet"
          actions={<IconButton icon={History} label="Past worksheets" onPress={() => router.push('/worksheets')} />}
        />
      }
      toolbar={<SegmentedControl options={dateOptions} value={date} onChange={selectDate} />}
      footer={renderFooter()}
      refreshes={recent}
    >
      <OfflineNotice resource={recent} />
      {recent.error && !recent.data && (
        <Notice
          icon={CloudOff}
          message="Couldn’t check what you have submitted. You can still add entries."
          action={{ label: 'Try again', onPress: recent.refresh }}
        />
      )}
      <UnsentDayNotices sources={sources} shownDate={date} onOpen={selectDate} />
      {isLoading ? <PageSkeleton /> : <DayContent day={day} />}
    </ScrollScreen>
  );
}
