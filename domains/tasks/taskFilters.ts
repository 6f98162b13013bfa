import { listOptions } from '@/components/controls/options';
import type { ListTasksArgs, TaskStatus } from '@/core/api/generated/endpoints';

import { statusLabels } from './wording';

export type TaskFilter = 'all' | 'due' | TaskStatus;

export const filterOptions = listOptions<TaskFilter>({ all: 'All', due: 'Due', ...statusLabels });

export function parseTaskFilter(text: string | undefined): TaskFilter {
  return filterOptions.find((option) => option.value === text)?.value ?? 'all';
}

export function buildFilterArgs(filter: TaskFilter): ListTasksArgs {
  if (filter === 'all') return {};
  return filter === 'due' ? { due: true } : { status: filter };
}
