import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useCan } from '@/core/session/MeContext';

import { NoMatchingTasks, TaskFilterChips, TaskList } from './TaskList';
import { buildFilterArgs, type TaskFilter } from './taskFilters';

export function StaffTasksScreen() {
  const { assigneeId } = useLocalSearchParams<{ assigneeId?: string }>();
  const [filter, setFilter] = useState<TaskFilter>('all');
  const member = useResource('getStaff', { id: assigneeId ?? '' }, { skip: !assigneeId });
  const tasks = usePagedResource('listTasks', { assigneeId, ...buildFilterArgs(filter) });
  const hasNoTasks = filter === 'all' && tasks.data?.items.length === 0;
  const canAssign = useCan('createTask') && member.data?.active;
  const assignAction = {
    label: 'Assign a task',
    icon: Plus,
    onPress: () => router.push(`/tasks/new?assigneeId=${assigneeId}`),
  };
  return (
    <Screen
      header={<NavigationHeader title="Tasks" subtitle={member.data?.name} />}
      toolbar={!hasNoTasks && <TaskFilterChips value={filter} counts={tasks.data?.counts} onChange={setFilter} />}
    >
      <TaskList
        resource={tasks}
        counterpart={assigneeId ? 'assigner' : 'assignee'}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon={ListChecks}
              title="No tasks yet"
              message="Assigned tasks appear here."
              action={canAssign ? assignAction : undefined}
            />
          ) : (
            <NoMatchingTasks filter={filter} onClear={() => setFilter('all')} />
          )
        }
      />
    </Screen>
  );
}
