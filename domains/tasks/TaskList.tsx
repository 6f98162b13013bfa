import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import { PagedList } from '@/components/lists/PagedList';
import type { Task, TaskCounts } from '@/core/api/generated/endpoints';
import type { PagedResource } from '@/core/api/usePagedResource';

import { TaskRow } from './TaskRow';
import { filterOptions, type TaskFilter } from './taskFilters';

type ChipsProps = { value: TaskFilter; counts: TaskCounts | undefined; onChange: (filter: TaskFilter) => void };

export function TaskFilterChips({ value, counts, onChange }: ChipsProps) {
  const countsByFilter: Partial<Record<TaskFilter, number>> = {
    due: counts?.due,
    open: counts?.open,
    in_progress: counts?.inProgress,
  };
  return (
    <ChipRow>
      {filterOptions.map((option) => (
        <Chip
          key={option.value}
          label={`${option.label} ${countsByFilter[option.value] || ''}`.trim()}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

type Props = {
  resource: PagedResource<Task>;
  counterpart: 'assigner' | 'assignee';
  header?: ReactNode;
  empty: ReactNode;
};

export function TaskList({ counterpart, ...listProps }: Props) {
  return (
    <PagedList
      {...listProps}
      subject="the tasks"
      layout="cards"
      getKey={(task) => task.id}
      renderItem={(task) => (
        <ListGroup>
          <TaskRow task={task} counterpart={counterpart} />
        </ListGroup>
      )}
    />
  );
}

export function NoMatchingTasks({ filter, onClear }: { filter: TaskFilter; onClear: () => void }) {
  return (
    <EmptyState
      compact
      icon={ListChecks}
      title={filter === 'due' ? 'Nothing is due' : 'No tasks here'}
      message={filter === 'due' ? 'No task is due today or overdue.' : 'No task has this status.'}
      action={{ label: 'Show all tasks', onPress: onClear }}
    />
  );
}
