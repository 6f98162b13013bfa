import type { Student, StudentAttendanceSummary } from '@/core/api/generated/endpoints';
import { type DateRange, shiftDays, shiftMonths } from '@/core/format/dates';
import { pluralize } from '@/core/format/text';
import type { Tone } from '@/tokens/colors';

type Counts = { attendedCount: number; entryCount: number };

export const NO_SUBJECT_LABEL = 'Outside the timetable';

export function getStandingTone(percentage: number | null, target: number): Tone {
  if (percentage === null) return 'neutral';
  return percentage < target ? 'danger' : 'success';
}

/** The tone of one student's day: all classes attended, some, or none. */
export function getDayTone({ attendedCount, entryCount }: Counts) {
  if (attendedCount === entryCount) return 'success';
  return attendedCount === 0 ? 'danger' : 'warning';
}

/** "150 of 210 classes" */
export function formatAttendedClasses({ attendedCount, entryCount }: Counts) {
  return `${attendedCount} of ${pluralize(entryCount, 'class', 'classes')}`;
}

/** What a student must do to reach `target`, or how many classes they can miss and keep it. */
export function describeOutlook(summary: Omit<StudentAttendanceSummary, 'subjects'>, target: number) {
  const { attendedCount, entryCount, isBelowTarget, classesNeeded } = summary;
  if (classesNeeded === null) return `Can no longer reach ${target}%`;
  if (isBelowTarget) return `Needs the next ${pluralize(classesNeeded, 'class', 'classes')} to reach ${target}%`;
  const spareCount = Math.floor((100 * attendedCount) / target) - entryCount;
  if (spareCount <= 0) return `One more absence would be below ${target}%`;
  return `Stays at ${target}% or more after ${pluralize(spareCount, 'absence')}`;
}

function getTwelveMonthsBefore(date: string): DateRange {
  return { from: shiftMonths(date, -12), to: shiftDays(date, -1) };
}

/**
 * The running academic year, or the last twelve months of a student who left before it began.
 * An early rollover puts `academicYear` in the future: the year before it is still running.
 */
export function getSummaryRange({ leftOn }: Pick<Student, 'leftOn'>, academicYear: DateRange, today: string) {
  const runningYear = academicYear.from > today ? getTwelveMonthsBefore(academicYear.from) : academicYear;
  return leftOn === null || leftOn > runningYear.from ? runningYear : getTwelveMonthsBefore(leftOn);
}
