// Calendar dates are YYYY-MM-DD strings, which sort and compare correctly and belong to no time zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export type DateRange = { from: string; to: string };

/** Formats a calendar date with a date-fns pattern. */
export function formatDate(date: string, pattern = 'd MMM yyyy') {
  return format(parseISO(date), pattern);
}

function serializeDate(date: Date) {
  return format(date, 'yyyy-MM-dd');
}

export function shiftDays(date: string, dayCount: number) {
  return serializeDate(addDays(parseISO(date), dayCount));
}

export function shiftMonths(date: string, monthCount: number) {
  return serializeDate(addMonths(parseISO(date), monthCount));
}

/** The signed number of days from `from` to `to`. */
export function countDaysBetween(from: string, to: string) {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string) {
  return getISODay(parseISO(date));
}

export function getMonthRange(date: string): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: serializeDate(endOfMonth(parseISO(date))) };
}

export function listDates({ from, to }: DateRange) {
  return Array.from({ length: Math.max(countDaysBetween(from, to) + 1, 0) }, (_, index) => shiftDays(from, index));
}

/** "12 Oct", with the year when it is not the current one. */
export function formatShortDate(date: string, today: string) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or a short date. */
export function formatRelativeDate(date: string, today: string) {
  return ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1] ?? formatShortDate(date, today);
}

/** "19–21 Oct", "30 Sep – 2 Oct" or one short date. */
export function formatDateRange({ from, to }: DateRange, today: string) {
  const end = formatShortDate(to, today);
  if (from === to) return end;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatDate(from, 'd')}–${end}`;
  return from.slice(0, 4) === to.slice(0, 4)
    ? `${formatDate(from, 'd MMM')} – ${end}`
    : `${formatDate(from)} – ${formatDate(to)}`;
}

/** The date and HH:mm time at a UTC offset. Hermes cannot be relied on to know zone names. */
export function convertToWallClock(instant: string | number, utcOffsetMinutes: number) {
  const shifted = new Date(new Date(instant).getTime() + utcOffsetMinutes * 60_000).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}
