// A class has at most one queue item. Editing a pending submit replaces that item under the same
// submitId with a higher revision, which the server applies whether or not an earlier attempt arrived.
import { createSelector } from '@reduxjs/toolkit';

import type { AttendanceSession } from '@/core/api/generated/endpoints';
import type { Position } from '@/core/device/services';
import { enqueueItem, releaseItem } from '@/core/offline/queue/queueItems';
import { type QueueItem, selectQueueItems } from '@/core/offline/queue/queueSlice';
import type { AppThunk, RootState } from '@/core/store/store';

import { type ClassSlot, formatSlotKey } from './classSlot';
import { convertToEntries, type Marks, type StatusCounts } from './marks';

export type Draft = {
  /** The id of the session to create, or the editId. */
  submitId: string;
  revision: number;
  /** The saved session that `marks` change; null for a class that was unmarked when the draft began. */
  base: { sessionId: string; version: number } | null;
  marks: Marks;
};

export type Submit = { slot: ClassSlot; sectionLabel: string; subject: string; counts: StatusCounts; draft: Draft };

type CreateItem = QueueItem<'createAttendanceSession', Submit>;
export type SubmitItem = CreateItem | QueueItem<'updateAttendanceSession', Submit>;

function isSubmitItem(item: QueueItem): item is SubmitItem {
  return item.name === 'createAttendanceSession' || item.name === 'updateAttendanceSession';
}

export const selectSubmitItems = createSelector([selectQueueItems], (items) => items.filter(isSubmitItem));

export function selectSubmitItem(state: RootState, slotKey: string) {
  return state.queue.items[slotKey] as SubmitItem | undefined;
}

/** The server's answer to the class's latest submit. Reads can lag behind it, above all on a poor connection. */
export function selectSubmitResponse(state: { queue: Pick<RootState['queue'], 'responses'> }, slotKey: string) {
  return state.queue.responses[slotKey] as AttendanceSession | undefined;
}

export function isConflict(item: SubmitItem | undefined) {
  return item?.refusal?.code === 'session_exists' || item?.refusal?.code === 'version_outdated';
}

/**
 * Stores `submit` on the phone. It resolves with true when the item is held for a position, and the
 * caller must then dispatch `releaseSubmit`.
 */
export function enqueueSubmit(submit: Submit): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const slotKey = formatSlotKey(submit.slot);
    const { submitId, revision, base, marks } = submit.draft;
    const item = { id: slotKey, recordKey: slotKey, context: submit };
    const entries = convertToEntries(marks);
    if (base) {
      const attendanceSessionEdit = { editId: submitId, revision, version: base.version, entries };
      await dispatch(
        enqueueItem({ ...item, name: 'updateAttendanceSession', args: { id: base.sessionId, attendanceSessionEdit } }),
      );
      return false;
    }
    // A revision keeps the position of the first submit, which is where the class was held.
    const replaced = selectSubmitItem(getState(), slotKey);
    const replacedBody = replaced?.name === 'createAttendanceSession' ? replaced.args.newAttendanceSession : undefined;
    const newAttendanceSession = { ...replacedBody, ...submit.slot, id: submitId, revision, entries };
    const isHeld = revision === 0;
    await dispatch(
      enqueueItem({ ...item, name: 'createAttendanceSession', args: { newAttendanceSession } }, { isHeld }),
    );
    return isHeld;
  };
}

export function releaseSubmit(slotKey: string, position: Position | null): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const item = selectSubmitItem(getState(), slotKey);
    if (!position || item?.name !== 'createAttendanceSession') return dispatch(releaseItem(slotKey));
    return dispatch(releaseItem(slotKey, { newAttendanceSession: { ...item.args.newAttendanceSession, ...position } }));
  };
}
