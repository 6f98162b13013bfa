import { z } from 'zod';

import type { LeaveBalance, LeaveBalanceList, LeaveCharge, LeaveRequest } from '@/core/api/generated/endpoints';
import { countDaysBetween, getIsoWeekday, listDates, shiftDays } from '@/core/format/dates';
import { createRequiredText } from '@/core/forms/fieldSchemas';

const FRIDAY = 5;
const SUNDAY = 7;
const MAX_SPAN_DAYS = 366;

export type LeaveDates = Pick<LeaveRequest, 'fromDate' | 'toDate' | 'halfDay'>;

export function isWeekday(date: string) {
  return getIsoWeekday(date) <= FRIDAY;
}

/** `date` itself, or the Monday after a weekend date. */
export function findNextWeekday(date: string) {
  return isWeekday(date) ? date : shiftDays(date, SUNDAY + 1 - getIsoWeekday(date));
}

function listWeekdays({ fromDate, toDate }: LeaveDates) {
  return listDates({ from: fromDate, to: toDate }).filter(isWeekday);
}

function getDayFraction({ halfDay }: LeaveDates) {
  return halfDay ? 0.5 : 1;
}

export function getYear(date: string) {
  return Number(date.slice(0, 4));
}

/** The server counts the same way; this copy gives the form its count at once. */
export function countLeaveDays(dates: LeaveDates) {
  return listWeekdays(dates).length * getDayFraction(dates);
}

export function findBalance({ allowance, items }: LeaveBalanceList, year: number): LeaveBalance {
  return items.find((item) => item.year === year) ?? { year, balance: allowance, pendingDays: 0 };
}

/** What paid leave on `dates` would deduct from each calendar year. */
export function listCharges(dates: LeaveDates, balances: LeaveBalanceList): LeaveCharge[] {
  const years = listWeekdays(dates).map(getYear);
  return [...new Set(years)].map((year) => ({
    year,
    days: years.filter((other) => other === year).length * getDayFraction(dates),
    balance: findBalance(balances, year).balance,
  }));
}

export function findShortfall(charges: LeaveCharge[]) {
  return charges.find(({ days, balance }) => days > balance);
}

export function findDatesError(dates: LeaveDates) {
  const spanDays = countDaysBetween(dates.fromDate, dates.toDate) + 1;
  if (spanDays < 1) return 'The last day can’t be before the first';
  if (spanDays > MAX_SPAN_DAYS) return 'Ask for a year or less at a time';
  return countLeaveDays(dates) === 0 ? 'Leave counts Monday to Friday. Choose a weekday.' : undefined;
}

/** A half day is one date, whatever the hidden `toDate` field holds. */
export function normalizeDates<Dates extends LeaveDates>(dates: Dates): Dates {
  return dates.halfDay ? { ...dates, toDate: dates.fromDate } : dates;
}

export const leaveSchema = z
  .object({
    type: z.enum(['casual', 'sick', 'unpaid']),
    fromDate: z.string(),
    toDate: z.string(),
    halfDay: z.boolean(),
    reason: createRequiredText('Give a reason', 500),
  })
  .superRefine((values, context) => {
    const message = findDatesError(normalizeDates(values));
    if (message) context.addIssue({ code: 'custom', message, path: [values.halfDay ? 'fromDate' : 'toDate'] });
  })
  .transform(normalizeDates);

export function listRequestsOn(date: string, requests: LeaveRequest[]) {
  return isWeekday(date) ? requests.filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate) : [];
}
