import { Notice } from '@/components/feedback/Notice';
import { formatShortDate } from '@/core/format/dates';
import type { Tone } from '@/tokens/colors';

import { listUnsentDays, type WorksheetDay, type WorksheetSources } from './worksheetDay';

function presentDay({ phase }: WorksheetDay): { tone: Tone; text: string } {
  if (phase === 'blocked') return { tone: 'danger', text: 'wasn’t accepted' };
  return { tone: 'warning', text: phase === 'pending' ? 'is pending sync' : 'is still a draft' };
}

type Props = { sources: WorksheetSources; shownDate: string; onOpen: (date: string) => void };

/** Points to the days, other than `shownDate`, whose entries have not reached the server. */
export function UnsentDayNotices({ sources, shownDate, onOpen }: Props) {
  return listUnsentDays(sources)
    .filter((day) => day.date !== shownDate)
    .map((day) => {
      const { tone, text } = presentDay(day);
      return (
        <Notice
          key={day.date}
          tone={tone}
          message={`Your worksheet for ${formatShortDate(day.date, sources.today)} ${text}`}
          action={{ label: 'Open', onPress: () => onOpen(day.date) }}
        />
      );
    });
}
