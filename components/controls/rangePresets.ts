import { type DateRange, getMonthRange, shiftDays, shiftMonths } from '@/core/format/dates';

/** The server's limit: five years. */
export const MAX_RANGE_DAYS = 1827;

type RangePreset = { label: string; range: DateRange };

export function getMonthToDate(today: string): DateRange {
  return { from: getMonthRange(today).from, to: today };
}

/** The academic year up to today. An early rollover puts `academicYearStart` in the future: the year before applies. */
export function getYearToDate(today: string, academicYearStart: string): DateRange {
  const from = [academicYearStart, shiftMonths(academicYearStart, -12)].find((start) => start <= today);
  return { from: from ?? today, to: today };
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
