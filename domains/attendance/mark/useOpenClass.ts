import { useMemo } from 'react';

import { type ClassSlot, formatSlotKey } from '../classSlot';
import { type OpenClass, selectUnsentDraft } from '../drafts';
import { convertToMarks, markAll } from '../marks';
import { selectSubmitResponse } from '../submits';
import type { AttendanceSession, Roster, RosterStudent } from '@/core/api/generated/endpoints';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

/** A student who has an entry stays listed after leaving the section. */
function listStudents(roster: Roster, saved: AttendanceSession | undefined): RosterStudent[] {
  const rosterIds = new Set(roster.items.map(({ id }) => id));
  const formerStudents = (saved?.entries ?? [])
    .filter(({ studentId }) => !rosterIds.has(studentId))
    .map(({ studentId, studentName, admissionNo }) => ({ id: studentId, name: studentName, admissionNo }));
  return [...roster.items, ...formerStudents];
}

/** Combines a roster with the class's saved session. `slot` must keep its identity between renders. */
export function useOpenClass(slot: ClassSlot, roster: Roster, sessions: AttendanceSession[] | undefined): OpenClass {
  const slotKey = formatSlotKey(slot);
  const today = useToday();
  const isAdmin = useMe().staff.role === 'admin';
  const listed = sessions?.find(({ period }) => period === slot.period);
  const response = useAppSelector((state) => selectSubmitResponse(state, slotKey));
  const saved = response && response.version > (listed?.version ?? 0) ? response : listed;
  // A list that the member began before a colleague's submit stays as they see it.
  const predatesSaved = useAppSelector((state) => {
    const draft = selectUnsentDraft(state, slotKey);
    return saved !== undefined && draft?.base === null && draft.submitId !== saved.id;
  });

  return useMemo(() => {
    const shownSession = predatesSaved ? undefined : saved;
    const students = listStudents(roster, shownSession);
    const defaultMarks = roster.canMark ? markAll(students, 'present') : {};
    return {
      slot,
      slotKey,
      sectionLabel: roster.sectionLabel,
      subject: saved?.subject ?? roster.periods.find(({ period }) => period === slot.period)?.subject ?? '',
      students,
      saved,
      baseMarks: shownSession ? convertToMarks(shownSession.entries) : defaultMarks,
      canMark: roster.canMark && slot.date <= today,
      isLocked: saved !== undefined && !isAdmin && slot.date < today,
    };
  }, [isAdmin, predatesSaved, roster, saved, slot, slotKey, today]);
}
