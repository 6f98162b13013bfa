import { randomUUID } from 'expo-crypto';

import type { AttendanceSession, RosterStudent } from '@/core/api/generated/endpoints';
import { discardItem } from '@/core/offline/queue/queueItems';
import { draftValues } from '@/core/offline/storedValues';
import type { AppThunk, RootState } from '@/core/store/store';

import type { ClassSlot } from './classSlot';
import { countStatuses, getNextStatus, type Marks, pickMarks } from './marks';
import { type Draft, enqueueSubmit, selectSubmitItem } from './submits';

/** A class as its screen shows it. It does not change when a mark does. */
export type OpenClass = {
  slot: ClassSlot;
  slotKey: string;
  sectionLabel: string;
  subject: string;
  students: RosterStudent[];
  saved: AttendanceSession | undefined;
  /** What a student shows until the member changes it: the saved entry, or Present in a new class. */
  baseMarks: Marks;
  canMark: boolean;
  /** Whether a change needs a correction request. */
  isLocked: boolean;
};

export function selectDraft(state: RootState, slotKey: string) {
  return state.drafts[slotKey] as Draft | undefined;
}

/** The member's marks that the server does not have: the draft, or else the queued submit. */
export function selectUnsentDraft(state: RootState, slotKey: string) {
  return selectDraft(state, slotKey) ?? selectSubmitItem(state, slotKey)?.context.draft;
}

export function selectStatus(state: RootState, { slotKey, baseMarks }: OpenClass, studentId: string) {
  return selectUnsentDraft(state, slotKey)?.marks[studentId] ?? baseMarks[studentId];
}

export function selectMarks(state: RootState, { slotKey, baseMarks, students }: OpenClass): Marks {
  return pickMarks({ ...baseMarks, ...selectUnsentDraft(state, slotKey)?.marks }, students);
}

function createDraft(saved: AttendanceSession | undefined): Draft {
  const base = saved ? { sessionId: saved.id, version: saved.version } : null;
  return { submitId: randomUUID(), revision: 0, base, marks: {} };
}

function resumeDraft(state: RootState, { slotKey, saved }: OpenClass): Draft {
  const queued = selectSubmitItem(state, slotKey)?.context.draft;
  return selectDraft(state, slotKey) ?? (queued ? { ...queued, revision: queued.revision + 1 } : createDraft(saved));
}

export function changeMarks(openClass: OpenClass, changedMarks: Marks): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const draft = resumeDraft(getState(), openClass);
    const marks = { ...draft.marks, ...changedMarks };
    // A revision keeps its unchanged marks, because an earlier revision may have saved other ones.
    const isUnchanged =
      draft.revision === 0 && Object.entries(marks).every(([id, status]) => openClass.baseMarks[id] === status);
    return dispatch(
      isUnchanged
        ? draftValues.removeValue(openClass.slotKey)
        : draftValues.saveValue(openClass.slotKey, { ...draft, marks }),
    );
  };
}

export function cycleMark(openClass: OpenClass, studentId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(changeMarks(openClass, { [studentId]: getNextStatus(selectStatus(getState(), openClass, studentId)) }));
}

/** Moves the draft to the queue and resolves like `enqueueSubmit`. A new class sends every mark, an edit its changes. */
export function submitDraft(openClass: OpenClass): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { slot, slotKey, sectionLabel, subject, students } = openClass;
    const draft = resumeDraft(getState(), openClass);
    const allMarks = selectMarks(getState(), openClass);
    const changedMarks = pickMarks(draft.marks, students);
    const marks = draft.base && Object.keys(changedMarks).length > 0 ? changedMarks : allMarks;
    const submittedDraft = selectDraft(getState(), slotKey);
    const isHeld = await dispatch(
      enqueueSubmit({ slot, sectionLabel, subject, counts: countStatuses(allMarks), draft: { ...draft, marks } }),
    );
    // A mark changed during the write belongs to the next revision.
    const currentDraft = selectDraft(getState(), slotKey);
    void dispatch(
      currentDraft && currentDraft !== submittedDraft
        ? draftValues.saveValue(slotKey, {
            ...draft,
            revision: draft.revision + 1,
            marks: { ...marks, ...currentDraft.marks },
          })
        : draftValues.removeValue(slotKey),
    );
    return isHeld;
  };
}

/** Replaces a refused submit with a draft that applies `marks` to the saved session. */
export function rebaseDraft(slotKey: string, saved: AttendanceSession, marks: Marks): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(draftValues.saveValue(slotKey, { ...createDraft(saved), marks }));
    await dispatch(discardItem(slotKey));
  };
}

export function discardMarks(slotKey: string): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all([dispatch(draftValues.removeValue(slotKey)), dispatch(discardItem(slotKey))]);
}
