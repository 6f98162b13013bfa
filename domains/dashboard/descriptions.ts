import type { AttendanceDaySummary, DashboardOwnFigures } from '@/core/api/generated/endpoints';
import { countDaysBetween, formatDate, formatShortDate } from '@/core/format/dates';
import { pluralize } from '@/core/format/text';

export function describeClassProgress({ markedCount, waitingCount, upcomingCount }: AttendanceDaySummary) {
  const startedCount = markedCount + waitingCount;
  if (startedCount === 0)
    return upcomingCount > 0 ? `${pluralize(upcomingCount, 'class', 'classes')} to come.` : 'No classes today.';
  const progress = `${markedCount} of ${pluralize(startedCount, 'class', 'classes')} so far marked.`;
  return waitingCount > 0 ? `${progress} ${waitingCount} waiting.` : progress;
}

export function describeEarliestLeave(date: string | null, today: string) {
  if (!date) return 'Nothing to decide';
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return `Earliest began ${formatShortDate(date, today)}`;
  const nearDay = ['today', 'tomorrow'][dayCount];
  return `Earliest starts ${nearDay ?? (dayCount < 7 ? formatDate(date, 'EEEE') : formatShortDate(date, today))}`;
}

export function describeFirstDueTask({ firstDueTaskTitle, overdueTaskCount }: DashboardOwnFigures) {
  if (!firstDueTaskTitle) return 'Nothing due today';
  return `${firstDueTaskTitle} is ${overdueTaskCount > 0 ? 'overdue' : 'due today'}`;
}
