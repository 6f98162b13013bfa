import { removeValues, writeValue } from '../accountStorage';
import { isApiError, isTransientError } from '@/core/api/errors';
import { sendMutation } from '@/core/api/requests';
import type { AppThunk, RootState } from '@/core/store/store';

import { type QueueItem, queueSlice, selectQueueItems } from './queueSlice';

const { itemRemoved, itemSaved, sendingChanged } = queueSlice.actions;

/** Returns the oldest item that is first in line for its record. Refused items hold up nothing. */
function findNextItem(state: RootState, failedRecordKeys: Set<string>) {
  const blockedKeys = new Set(failedRecordKeys);
  for (const item of selectQueueItems(state)) {
    if (item.refusal) continue;
    if (state.queue.heldIds[item.id]) blockedKeys.add(item.recordKey);
    if (!blockedKeys.has(item.recordKey)) return item;
  }
  return undefined;
}

/** Attempts each pending item once. Only one pass runs at a time, and it picks up items added meanwhile. */
export function sendQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { credentials, generation } = getState().session;
    if (!credentials || getState().queue.isSending) return;
    dispatch(sendingChanged(true));
    const failedRecordKeys = new Set<string>();
    while (getState().session.generation === generation) {
      const item = findNextItem(getState(), failedRecordKeys);
      if (!item) {
        dispatch(sendingChanged(false));
        return;
      }
      await dispatch(sendItem(item, credentials.accountId)).catch(() => failedRecordKeys.add(item.recordKey));
    }
  };
}

/** Resolves when the item is accepted or refused, and rejects when it has to be retried. */
function sendItem(pendingItem: QueueItem, accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { generation } = getState().session;
    const isSameSession = () => getState().session.generation === generation;
    const item = { ...pendingItem, attemptCount: pendingItem.attemptCount + 1 };
    // An item that was replaced or discarded during its request is not affected by the outcome.
    const isCurrent = () => getState().queue.items[item.id]?.args === item.args;
    const saveItem = (changed: QueueItem) => {
      dispatch(itemSaved(changed));
      return writeValue('queue', accountId, item.id, changed);
    };

    await saveItem(item);
    // Another account may have signed in during the write, and it must not send this item.
    if (!isSameSession()) return;
    try {
      const response = await dispatch(sendMutation(item.name, item.args));
      if (!isCurrent()) return;
      dispatch(itemRemoved({ id: item.id, response }));
      await removeValues('queue', accountId, [item.id]);
    } catch (error) {
      // A 401 has ended the session, so the item waits for the next sign-in.
      if (!isSameSession() || !isApiError(error) || isTransientError(error)) throw error;
      if (isCurrent()) await saveItem({ ...item, refusal: error });
    }
  };
}
