import type { ErrorMessages } from '@/core/api/errors';
import type { Task, TaskCounts, TaskPriority, TaskStatus } from '@/core/api/generated/endpoints';
import { countDaysBetween, formatDate, formatShortDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import type { Tone } from '@/tokens/colors';

import { isOverdue, isUnfinished } from './taskRules';

const NAMED_WEEKDAY_DAYS = 6;

export const statusLabels: Record<TaskStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const statusTones: Record<TaskStatus, Tone> = {
  open: 'neutral',
  in_progress: 'primary',
  done: 'success',
  cancelled: 'neutral',
};

export const priorityLabels: Record<TaskPriority, string> = { low: 'Low', normal: 'Normal', high: 'High' };

export const taskErrorMessages: ErrorMessages = {
  assignee_inactive: 'This member has been deactivated. Choose someone else.',
  assignee_required: 'This task is now assigned to someone else.',
  assigner_active: 'This task has an active assigner again.',
  assigner_required: 'Only the person who assigned this task can change it.',
  due_date_past: 'Choose today or a later date.',
  member_active: 'This member is active again, so their tasks stay with them.',
  task_cancelled: 'This task has been cancelled.',
  task_done: 'This task is already done.',
};

export function describeDueDate(task: Pick<Task, 'status' | 'dueDate'>, today: string) {
  const shortDate = formatShortDate(task.dueDate, today);
  if (!isUnfinished(task)) return `Due ${shortDate}`;
  if (isOverdue(task, today)) return `Overdue · was due ${shortDate}`;
  const daysLeft = countDaysBetween(today, task.dueDate);
  if (daysLeft <= 1) return daysLeft === 0 ? 'Due today' : 'Due tomorrow';
  return `Due ${daysLeft <= NAMED_WEEKDAY_DAYS ? formatDate(task.dueDate, 'EEE, d MMM') : shortDate}`;
}

export function summarizeCounts({ open, inProgress, overdue }: TaskCounts) {
  return joinDetails(
    open + inProgress === 0 ? 'Nothing open' : `${open + inProgress} open`,
    overdue > 0 && `${overdue} overdue`,
  );
}
