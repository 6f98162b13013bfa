import { type DateRange, getMonthRange, shiftDays, shiftMonths } from '@/core/format/dates';

/** The server's limit: five years. */
export const MAX_RANGE_DAYS = 1827;

type RangePreset = { label: string; range: DateRange };

export function getMonthToDate(today: string): DateRange {
  return { from: getMonthRange(today).from, to: today };
}

/** The academic year up to today. One that has not begun is only today. */
function getYearToDate(today: string, academicYearStart: string): DateRange {
  return { from: academicYearStart < today ? academicYearStart : today, to: today };
}

export function listRangePresets(today: string, academicYearStart: string): RangePreset[] {
  return [
    { label: 'Today', range: { from: today, to: today } },
    { label: '7 days', range: { from: shiftDays(today, -6), to: today } },
    { label: 'This month', range: getMonthToDate(today) },
    { label: 'Year', range: getYearToDate(today, academicYearStart) },
    { label: 'Last month', range: getMonthRange(shiftMonths(today, -1)) },
  ];
}
