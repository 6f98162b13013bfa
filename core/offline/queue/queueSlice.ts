import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/core/api/errors';
import type { ArgsOf, MutationName } from '@/core/api/operations';
import { sessionEnded, sessionStarted } from '@/core/session/sessionSlice';

/** A write to send until the server accepts or refuses it. Its `args` carry the id that makes a retry safe. */
export type QueueItem<Name extends MutationName = MutationName, Context = unknown> = {
  id: string;
  name: Name;
  args: ArgsOf<Name>;
  /** Items with the same key are sent in the order they were added. */
  recordKey: string;
  /** What the owning screen needs to describe the item. */
  context: Context;
  sequence: number;
  /** Above 0, the server may have saved the item although no response arrived. */
  attemptCount: number;
  /** Set when the server refused the item. It is then kept and never retried. */
  refusal: ApiError | null;
};

type QueueState = {
  items: Record<string, QueueItem>;
  /** Items that are stored but wait for `releaseItem`. A restart releases them. */
  heldIds: Record<string, true>;
  /** The responses to the items that were sent in this run, by item id. */
  responses: Record<string, unknown>;
  isSending: boolean;
};

const initialState: QueueState = { items: {}, heldIds: {}, responses: {}, isSending: false };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    itemSaved(state, { payload: item }: PayloadAction<QueueItem>) {
      state.items[item.id] = item;
    },
    itemHeld(state, { payload: id }: PayloadAction<string>) {
      state.heldIds[id] = true;
    },
    itemReleased(state, { payload: id }: PayloadAction<string>) {
      delete state.heldIds[id];
    },
    itemRemoved(state, { payload: { id, response } }: PayloadAction<{ id: string; response?: unknown }>) {
      delete state.items[id];
      if (response !== undefined) state.responses[id] = response;
    },
    sendingChanged(state, { payload: isSending }: PayloadAction<boolean>) {
      state.isSending = isSending;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        items: payload.data.queue as QueueState['items'],
      }))
      .addCase(sessionEnded, () => initialState),
});

/** All items, oldest first. */
export const selectQueueItems = createSelector([(state: { queue: QueueState }) => state.queue.items], (items) =>
  Object.values(items).sort((first, second) => first.sequence - second.sequence),
);
