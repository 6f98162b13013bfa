import type { Worksheet } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

import { selectQueuedWorksheets, type WorksheetSources } from './worksheetDay';

const RECENT_COUNT = 14;

function isSubmittedWorksheet(response: unknown): response is Worksheet {
  return typeof response === 'object' && response !== null && 'totalHours' in response;
}

/** Everything that the phone knows about the member's recent worksheets. */
export function useWorksheetSources() {
  const today = useToday();
  const recent = useResource('listWorksheets', { limit: RECENT_COUNT });
  const drafts = useAppSelector((state) => state.drafts);
  const queued = useAppSelector(selectQueuedWorksheets);
  // A response covers the moment between a submit leaving the queue and the list being refetched.
  const responses = useAppSelector((state) => state.queue.responses);
  const sources: WorksheetSources = {
    today,
    drafts,
    queued,
    submitted: [...(recent.data?.items ?? []), ...Object.values(responses).filter(isSubmittedWorksheet)],
  };
  return { sources, recent };
}
