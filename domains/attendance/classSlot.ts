import { router } from 'expo-router';

/** The section, date and period that identify one class and its attendance session. */
export type ClassSlot = { sectionId: string; date: string; period: number };

export const PERIODS = [1, 2, 3, 4, 5, 6, 7, 8];

/** The key of the class's draft and the id of its queue item. */
export function formatSlotKey({ sectionId, date, period }: ClassSlot) {
  return `attendance/${sectionId}/${date}/${period}`;
}

export function openClassScreen({ sectionId, date, period }: ClassSlot) {
  router.push({ pathname: '/attendance/mark', params: { sectionId, date, period } });
}

/** "Period 2" or "Periods 1, 2". */
export function formatPeriods(periods: number[]) {
  return `${periods.length === 1 ? 'Period' : 'Periods'} ${periods.join(', ')}`;
}
