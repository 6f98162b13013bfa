import { router } from 'expo-router';

import { UnsentDayNotices } from './UnsentDayNotices';
import { WorksheetSummary } from './WorksheetSummary';
import { useWorksheetSources } from './useWorksheetSources';
import { resolveWorksheetDay } from './worksheetDay';

export function TodayWorksheetCard() {
  const { sources, recent } = useWorksheetSources();
  const day = resolveWorksheetDay(sources.today, sources);
  return (
    <>
      <WorksheetSummary
        title="Daily worksheet"
        day={day}
        isUnknown={!recent.data && day.entries.length === 0}
        onPress={() => router.push('/worksheet')}
      />
      <UnsentDayNotices
        sources={sources}
        shownDate={sources.today}
        onOpen={(date) => router.push(`/worksheet?date=${date}`)}
      />
    </>
  );
}
