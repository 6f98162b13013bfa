import type {
  AttendanceChange,
  AttendanceMark,
  AttendanceSession,
  AttendanceStatus,
  RosterStudent,
} from '@/core/api/generated/endpoints';

/** Statuses by student id. */
export type Marks = Record<string, AttendanceStatus>;
export type StatusCounts = Record<AttendanceStatus, number>;

export const STATUSES: AttendanceStatus[] = ['present', 'absent', 'late'];

const NEXT_STATUS = { present: 'absent', absent: 'late', late: 'present' } as const;

/** `status` is undefined for a student whom a saved session has no entry for. */
export function getNextStatus(status: AttendanceStatus | undefined): AttendanceStatus {
  return status ? NEXT_STATUS[status] : 'present';
}

export function countStatuses(marks: Marks): StatusCounts {
  const counts = { present: 0, absent: 0, late: 0 };
  for (const status of Object.values(marks)) counts[status]++;
  return counts;
}

export function convertToMarks(entries: AttendanceMark[]): Marks {
  return Object.fromEntries(entries.map(({ studentId, status }) => [studentId, status]));
}

export function convertToEntries(marks: Marks): AttendanceMark[] {
  return Object.entries(marks).map(([studentId, status]) => ({ studentId, status }));
}

export function markAll(students: { id: string }[], status: AttendanceStatus): Marks {
  return Object.fromEntries(students.map(({ id }) => [id, status]));
}

/** Returns the marks of `students` only. */
export function pickMarks(marks: Marks, students: { id: string }[]): Marks {
  const studentIds = new Set(students.map(({ id }) => id));
  return Object.fromEntries(Object.entries(marks).filter(([studentId]) => studentIds.has(studentId)));
}

/** Lists the `students` whose mark in `ownMarks` is not the one in `saved`. */
export function listChanges(saved: AttendanceSession, ownMarks: Marks, students: RosterStudent[]): AttendanceChange[] {
  const savedMarks = convertToMarks(saved.entries);
  return students.flatMap(({ id, name }) => {
    const [before, after] = [savedMarks[id] ?? null, ownMarks[id]];
    return after && after !== before ? [{ studentId: id, studentName: name, before, after }] : [];
  });
}
