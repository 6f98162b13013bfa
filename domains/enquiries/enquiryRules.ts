import type { Enquiry } from '@/core/api/generated/endpoints';
import { formatShortDate, shiftDays } from '@/core/format/dates';

export const enquiryFilters = ['all', 'due', 'new', 'contacted', 'interested', 'converted', 'lost'] as const;

export type EnquiryFilter = (typeof enquiryFilters)[number];

export function parseEnquiryFilter(text: string | undefined): EnquiryFilter {
  return enquiryFilters.find((filter) => filter === text) ?? 'all';
}

export function buildFilterArgs(filter: EnquiryFilter) {
  if (filter === 'all') return {};
  return filter === 'due' ? { due: true } : { status: filter };
}

export function isEnquiryOpen({ status }: Enquiry) {
  return status !== 'converted' && status !== 'lost';
}

/** The wording and urgency of a follow-up that is scheduled for `date`. */
export function describeNextFollowUp(date: string, today: string) {
  if (date < today) return { text: `Overdue since ${formatShortDate(date, today)}`, tone: 'danger' } as const;
  if (date === today) return { text: 'Follow up today', tone: 'warning' } as const;
  const dateText = date === shiftDays(today, 1) ? 'tomorrow' : `on ${formatShortDate(date, today)}`;
  return { text: `Follow up ${dateText}`, tone: 'neutral' } as const;
}
