import { useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';

import { buildFilterArgs, NoMatchingTasks, type TaskFilter, TaskFilterChips, TaskList } from './TaskList';

export function StaffTasksScreen() {
  const { assigneeId } = useLocalSearchParams<{ assigneeId?: string }>();
  const [filter, setFilter] = useState<TaskFilter>('all');
  const member = useResource('getStaff', { id: assigneeId ?? '' }, { skip: !assigneeId });
  const tasks = usePagedResource('listTasks', { assigneeId, ...buildFilterArgs(filter) });
  return (
    <Screen
      header={<NavigationHeader title="Tasks" subtitle={member.data?.name} />}
      toolbar={<TaskFilterChips value={filter} counts={tasks.data?.counts} onChange={setFilter} />}
    >
      <TaskList
        resource={tasks}
        counterpart={assigneeId ? 'assigner' : 'assignee'}
        empty={
          filter === 'all' ? (
            <EmptyState icon={ListChecks} title="No tasks yet" message="Assigned tasks appear here." />
          ) : (
            <NoMatchingTasks filter={filter} onClear={() => setFilter('all')} />
          )
        }
      />
    </Screen>
  );
}
