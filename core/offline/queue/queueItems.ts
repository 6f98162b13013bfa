import { removeValues, writeValue } from '../accountStorage';
import type { MutationName } from '@/core/api/operations';
import { selectAccountId } from '@/core/session/sessionSlice';
import type { AppThunk } from '@/core/store/store';

import { type QueueItem, queueSlice, selectQueueItems } from './queueSlice';
import { sendQueue } from './sendQueue';

const { itemHeld, itemReleased, itemRemoved, itemSaved } = queueSlice.actions;

type NewItem<Name extends MutationName> = Pick<QueueItem<Name>, 'id' | 'name' | 'args' | 'recordKey' | 'context'>;

/**
 * Stores a write on the phone and starts sending it, or with `isHeld` keeps it until `releaseItem`.
 * It replaces an item that has the same id. It rejects, and changes nothing, when the phone cannot store it.
 */
export function enqueueItem<Name extends MutationName>(
  newItem: NewItem<Name>,
  { isHeld = false } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    if (!accountId) throw new Error(`cannot enqueue ${newItem.name} without a session`);
    const sequence = (selectQueueItems(getState()).at(-1)?.sequence ?? 0) + 1;
    const item = { ...newItem, sequence, attemptCount: 0, refusal: null } as QueueItem;
    const replacedItem = getState().queue.items[item.id];

    // The item is held while it is written, which reserves its sequence without sending it unstored.
    dispatch(itemHeld(item.id));
    dispatch(itemSaved(item));
    try {
      await writeValue('queue', accountId, item.id, item);
    } catch (error) {
      dispatch(replacedItem ? itemSaved(replacedItem) : itemRemoved({ id: item.id }));
      dispatch(itemReleased(item.id));
      throw error;
    }
    if (!isHeld) await dispatch(releaseItem(item.id));
  };
}

/** Lets a held item be sent, after replacing its arguments when `args` is given. */
export function releaseItem(id: string, args?: QueueItem['args']): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const item = getState().queue.items[id];
    if (!accountId || !item) return;
    try {
      if (args === undefined) return;
      dispatch(itemSaved({ ...item, args }));
      await writeValue('queue', accountId, id, { ...item, args });
    } finally {
      dispatch(itemReleased(id));
      void dispatch(sendQueue());
    }
  };
}

export function discardItem(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    if (!accountId) return;
    dispatch(itemRemoved({ id }));
    await removeValues('queue', accountId, [id]);
  };
}
