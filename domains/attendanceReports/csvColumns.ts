import type {
  AttendanceDay,
  AttendanceGroup,
  FacultyUnmarked,
  MarkedClass,
  RegisterRow,
  StudentAttendanceRow,
  UnmarkedClass,
} from '@/core/api/generated/endpoints';
import type { Columns } from '@/core/csv/buildRows';
import { contactColumns, studentColumns } from '@/domains/reports/csvColumns';

import { NO_SUBJECT_LABEL } from './standing';

const countColumns: Columns<Omit<AttendanceDay, 'date'>> = {
  Attended: (row) => row.attendedCount,
  Marked: (row) => row.entryCount,
  'Attendance %': (row) => row.percentage,
};

const slotColumns: Columns<MarkedClass | UnmarkedClass> = {
  Date: (row) => row.date,
  Period: (row) => row.period,
  Section: (row) => row.sectionLabel,
  Subject: (row) => row.subject,
};

export const dayColumns: Columns<AttendanceDay> = { Date: (row) => row.date, ...countColumns };

export const studentAttendanceColumns: Columns<StudentAttendanceRow> = {
  ...studentColumns,
  ...contactColumns,
  ...countColumns,
  'Classes needed': (row) => row.classesNeeded,
};

export const markedClassColumns: Columns<MarkedClass> = {
  ...slotColumns,
  'Marked by': (row) => row.markedByName,
  ...countColumns,
};

export const unmarkedClassColumns: Columns<UnmarkedClass> = { ...slotColumns, Faculty: (row) => row.facultyName };

export const facultyColumns: Columns<FacultyUnmarked> = {
  Faculty: (row) => row.name,
  'Not marked': (row) => row.unmarkedCount,
  Scheduled: (row) => row.scheduledCount,
};

export function createGroupColumns(heading: string): Columns<AttendanceGroup> {
  return { [heading]: (row) => row.label || NO_SUBJECT_LABEL, ...countColumns };
}

/** A day reads "5 of 6", because a spreadsheet would turn "5/6" into a date. */
export function createRegisterColumns(dates: string[]): Columns<RegisterRow> {
  const dateColumns = dates.map((date, index) => [
    date,
    (row: RegisterRow) => (row.entryCounts[index] ? `${row.attendedCounts[index]} of ${row.entryCounts[index]}` : ''),
  ]);
  return { ...studentColumns, ...Object.fromEntries(dateColumns), ...countColumns };
}
