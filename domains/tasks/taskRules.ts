import { z } from 'zod';

import type { Task, TaskStatus } from '@/core/api/generated/endpoints';
import { createRequiredText, noteSchema } from '@/core/forms/fieldSchemas';

export const COMPLETE_PROGRESS = 100;
const STARTED_PROGRESS = 10;

type ProgressStatus = Exclude<TaskStatus, 'cancelled'>;

export function deriveStatus(progress: number): ProgressStatus {
  if (progress === 0) return 'open';
  return progress === COMPLETE_PROGRESS ? 'done' : 'in_progress';
}

/** The progress that choosing `status` implies. A task that is under way keeps `savedProgress`. */
export function deriveProgress(status: ProgressStatus, savedProgress: number) {
  if (status === deriveStatus(savedProgress)) return savedProgress;
  if (status === 'open') return 0;
  if (status === 'done') return COMPLETE_PROGRESS;
  return savedProgress === 0 ? STARTED_PROGRESS : COMPLETE_PROGRESS - STARTED_PROGRESS;
}

export function isUnfinished({ status }: Pick<Task, 'status'>) {
  return status === 'open' || status === 'in_progress';
}

export function canReportProgress({ status, assigneeId }: Task, staffId: string) {
  return status !== 'cancelled' && assigneeId === staffId;
}

export function canEditTask({ status, assignerId }: Task, staffId: string) {
  return status !== 'cancelled' && assignerId === staffId;
}

/** Derived from `today`, so a cached task turns overdue without a refetch. */
export function isOverdue(task: Pick<Task, 'status' | 'dueDate'>, today: string) {
  return isUnfinished(task) && task.dueDate < today;
}

export const taskSchema = z.object({
  title: createRequiredText('Enter a title', 200),
  description: noteSchema,
  assigneeId: createRequiredText('Choose who will do this'),
  dueDate: createRequiredText('Choose a due date'),
  priority: z.enum(['low', 'normal', 'high']),
  version: z.number().optional(),
});

export type TaskValues = z.infer<typeof taskSchema>;
