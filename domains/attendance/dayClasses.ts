import type { AttendanceClass, AttendanceSession } from '@/core/api/generated/endpoints';

import { type ClassSlot, formatSlotKey } from './classSlot';
import type { SubmitItem } from './submits';

export type ClassState = 'unmarked' | 'marked' | 'pending' | 'refused';

/** A class with what the phone knows beyond the server's list. */
export type DayClass = AttendanceClass & { state: ClassState };

export type Highlight = { dayClass: DayClass; timing: 'now' | 'overdue' | 'next' | 'anytime' };

export function convertItemToClass({ context, refusal }: SubmitItem): DayClass {
  const { slot, sectionLabel, subject, counts, draft } = context;
  return {
    ...slot,
    sectionLabel,
    subject,
    startTime: null,
    endTime: null,
    sessionId: draft.base?.sessionId ?? null,
    studentCount: counts.present + counts.absent + counts.late,
    presentCount: counts.present,
    absentCount: counts.absent,
    lateCount: counts.late,
    state: refusal ? 'refused' : 'pending',
  };
}

/** A class with a null period stands for any period of its section. */
function isSameClass(listed: AttendanceClass, other: AttendanceClass) {
  return listed.sectionId === other.sectionId && (listed.period === null || listed.period === other.period);
}

/** Overlays `classes` with the queued submits of their date and with responses that the list predates. */
export function mergeClasses(
  classes: AttendanceClass[],
  items: SubmitItem[],
  findResponse: (slotKey: string) => AttendanceSession | undefined,
): DayClass[] {
  const queuedClasses = items.map(convertItemToClass);
  const listedClasses = classes
    .filter((listed) => !queuedClasses.some((queued) => isSameClass(listed, queued)))
    .map((listed): DayClass => {
      if (listed.sessionId) return { ...listed, state: 'marked' };
      const response = findResponse(formatSlotKey(getClassSlot(listed)));
      if (!response) return { ...listed, state: 'unmarked' };
      const { id: sessionId, presentCount, absentCount, lateCount } = response;
      return { ...listed, sessionId, presentCount, absentCount, lateCount, state: 'marked' };
    });
  const getSortPeriod = ({ period }: DayClass) => period ?? Number.MAX_SAFE_INTEGER;
  return [...listedClasses, ...queuedClasses].sort(
    (first, second) =>
      getSortPeriod(first) - getSortPeriod(second) || first.sectionLabel.localeCompare(second.sectionLabel),
  );
}

/** A section without a timetable opens at period 1. */
export function getClassSlot({ sectionId, date, period }: AttendanceClass): ClassSlot {
  return { sectionId, date, period: period ?? 1 };
}

/** Picks the unmarked class that matters most at `time`, which is HH:mm. */
export function findHighlight(classes: DayClass[], time: string): Highlight | undefined {
  const unmarked = classes.filter(({ state }) => state === 'unmarked');
  const started = unmarked.filter(({ startTime }) => startTime !== null && startTime <= time).at(-1);
  if (started) return { dayClass: started, timing: time < (started.endTime ?? '') ? 'now' : 'overdue' };
  const [next] = unmarked;
  return next && { dayClass: next, timing: next.startTime === null ? 'anytime' : 'next' };
}
