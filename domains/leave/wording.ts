import type { ErrorMessages } from '@/core/api/errors';
import type { LeaveCharge, LeaveRequest, LeaveReview, LeaveStatus, LeaveType } from '@/core/api/generated/endpoints';
import { formatDateRange } from '@/core/format/dates';
import { joinDetails, pluralize } from '@/core/format/text';
import type { Tone } from '@/tokens/colors';

import type { LeaveDates } from './leaveRules';

export const typeLabels: Record<LeaveType, string> = { casual: 'Casual', sick: 'Sick', unpaid: 'Unpaid' };
export const typeTones: Record<LeaveType, Tone> = { casual: 'primary', sick: 'warning', unpaid: 'neutral' };

export const statusLabels: Record<LeaveStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};
export const statusTones: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export const leaveErrorMessages: ErrorMessages = {
  leave_overlap: 'These dates overlap leave that you already have or have asked for.',
  leave_not_pending: 'This request has already been decided or cancelled.',
  own_leave: 'Someone else in HR or Management decides your own leave.',
  leave_balance_insufficient: ({ members }) =>
    `The ${members.year} balance is ${pluralize(Number(members.balance), 'day')}, so this leave has to be unpaid.`,
};

export function formatLeaveDates({ fromDate, toDate }: LeaveDates, today: string) {
  return formatDateRange({ from: fromDate, to: toDate }, today);
}

/** "19–21 Oct · 3 days" */
export function summarizeRequest(request: LeaveRequest, today: string) {
  return joinDetails(formatLeaveDates(request, today), request.halfDay ? 'half day' : pluralize(request.days, 'day'));
}

/** "Balance 12 → 9". The year is named unless it is the only and current one. */
export function describeCharges(charges: LeaveCharge[], today: string) {
  if (charges.length === 0) return 'No change to the balance';
  const namesYear = charges.some(({ year }) => !today.startsWith(String(year)));
  return charges
    .map(({ year, days, balance }) => `${namesYear ? `${year} balance` : 'Balance'} ${balance} → ${balance - days}`)
    .join(' · ');
}

export function describeShortfall({ year, days, balance }: LeaveCharge) {
  return `Needs ${pluralize(days, 'day')} in ${year}, and the balance is ${balance}`;
}

export function describeAffectedClasses({ affectedSlots }: LeaveReview) {
  const classCount = affectedSlots.reduce((total, slot) => total + slot.classCount, 0);
  return classCount > 0 && `${pluralize(classCount, 'class', 'classes')} affected`;
}

export function describeColleagues({ colleaguesAway, colleagueCount }: LeaveReview, today: string) {
  const [first] = colleaguesAway;
  if (!first) return undefined;
  const otherCount = (colleagueCount ?? colleaguesAway.length) - 1;
  if (otherCount > 0) return `${first.staffName} and ${pluralize(otherCount, 'other')} are away or have asked to be`;
  return `${first.staffName} ${first.status === 'approved' ? 'is away' : 'has asked for'} ${formatLeaveDates(first, today)}`;
}
