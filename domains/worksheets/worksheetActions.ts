import { randomUUID } from 'expo-crypto';

import { discardItem, enqueueItem } from '@/core/offline/queue/queueItems';
import { draftValues } from '@/core/offline/storedValues';
import type { AppThunk } from '@/core/store/store';

import { DRAFT_KEY_PREFIX, type WorksheetDay } from './worksheetDay';
import type { DraftEntry } from './worksheetRules';

/** An empty draft is removed, so that it does not count as unsent work. */
export function saveEntries(date: string, entries: DraftEntry[]): AppThunk<Promise<void>> {
  const key = DRAFT_KEY_PREFIX + date;
  return entries.length > 0 ? draftValues.saveValue(key, entries) : draftValues.removeValue(key);
}

export function appendEntries(date: string, entries: DraftEntry[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const savedEntries = (getState().drafts[DRAFT_KEY_PREFIX + date] as DraftEntry[] | undefined) ?? [];
    return dispatch(saveEntries(date, [...savedEntries, ...entries]));
  };
}

/** The draft is removed only once the queue has stored the worksheet. */
export function queueWorksheet({ date, entries }: WorksheetDay): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const id = randomUUID();
    const newWorksheet = {
      id,
      date,
      entries: entries.map(({ activity, hours, taskId }) => ({ activity, hours, taskId })),
    };
    await dispatch(
      enqueueItem({
        id,
        name: 'submitWorksheet',
        args: { newWorksheet },
        recordKey: DRAFT_KEY_PREFIX + date,
        context: entries,
      }),
    );
    await dispatch(saveEntries(date, []));
  };
}

export type BlockedDay = Extract<WorksheetDay, { phase: 'blocked' }>;

export function discardBlockedDay({ date, queueItemId }: BlockedDay): AppThunk<Promise<void>> {
  return queueItemId ? discardItem(queueItemId) : saveEntries(date, []);
}

/** Moves a blocked day's entries into the draft of `targetDate`. */
export function recoverBlockedDay(day: BlockedDay, targetDate: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(appendEntries(targetDate, day.entries));
    await dispatch(discardBlockedDay(day));
  };
}
