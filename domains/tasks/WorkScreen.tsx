import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LargeHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useSearchText } from '@/core/forms/useSearchText';
import { useCan, useMe } from '@/core/session/MeContext';
import { TodayWorksheetCard } from '@/domains/worksheets/TodayWorksheetCard';

import { NoMatchingTasks, TaskFilterChips, TaskList } from './TaskList';
import { buildFilterArgs, parseTaskFilter } from './taskFilters';
import { summarizeCounts } from './wording';

const viewLabels = { mine: 'My tasks', assigned: 'Assigned by me' };

function openNewTask() {
  router.push('/tasks/new');
}

function NoTasks({ isAssignedView }: { isAssignedView: boolean }) {
  if (!isAssignedView) {
    return <EmptyState compact icon={ListChecks} title="No tasks yet" message="You’ll be notified when you get one." />;
  }
  return (
    <EmptyState
      compact
      icon={ListPlus}
      title="You haven’t assigned a task"
      message="Give a colleague a task and follow its progress here."
      action={{ label: 'New task', icon: Plus, onPress: openNewTask }}
    />
  );
}

export function WorkScreen() {
  const params = useLocalSearchParams<{ view?: string; filter?: string }>();
  const staffId = useMe().staff.id;
  const canAssign = useCan('createTask');
  const canReadTeam = useCan('listWorksheetStatuses');
  const isNarrow = useIsNarrow();
  const search = useSearchText();
  const [isSearching, setIsSearching] = useState(false);
  const isAssignedView = canAssign && params.view === 'assigned';
  const filter = parseTaskFilter(params.filter);
  const tasks = usePagedResource('listTasks', {
    ...(isAssignedView ? { assignerId: staffId } : { assigneeId: staffId }),
    ...buildFilterArgs(filter),
    q: search.query,
  });
  const hasNoTasks = filter === 'all' && !search.query && tasks.data?.items.length === 0;

  function clearFilters() {
    search.setText('');
    router.setParams({ filter: 'all' });
  }

  function toggleSearch() {
    search.setText('');
    setIsSearching(!isSearching);
  }

  function renderEmptyState() {
    if (search.query) return <NoResults criteria={filter === 'all' ? 'search' : 'both'} onClear={clearFilters} />;
    return filter === 'all' ? (
      <NoTasks isAssignedView={isAssignedView} />
    ) : (
      <NoMatchingTasks filter={filter} onClear={clearFilters} />
    );
  }

  return (
    <Screen
      header={
        <LargeHeader
          title="Work"
          subtitle={tasks.data ? summarizeCounts(tasks.data.counts) : 'Tasks and worksheets'}
          actions={
            <>
              {isAssignedView && !hasNoTasks && !isNarrow && (
                <IconButton icon={Plus} label="New task" onPress={openNewTask} />
              )}
              {canReadTeam && (
                <IconButton icon={Users} label="Team worksheets" onPress={() => router.push('/worksheets/team')} />
              )}
              <IconButton
                icon={isSearching ? X : Search}
                label={isSearching ? 'Close search' : 'Search tasks'}
                onPress={toggleSearch}
              />
            </>
          }
        />
      }
      toolbar={
        isSearching && (
          <SearchField autoFocus placeholder="Search by title" value={search.text} onChange={search.setText} />
        )
      }
    >
      <TaskList
        resource={tasks}
        counterpart={isAssignedView ? 'assignee' : 'assigner'}
        empty={renderEmptyState()}
        header={
          <>
            {!isSearching && <TodayWorksheetCard />}
            {canAssign ? (
              <SegmentedControl
                options={listOptions(viewLabels)}
                value={isAssignedView ? 'assigned' : 'mine'}
                onChange={(view) => router.setParams({ view })}
              />
            ) : (
              <SectionHeader title={viewLabels.mine} />
            )}
            {!hasNoTasks && (
              <TaskFilterChips
                value={filter}
                counts={tasks.data?.counts}
                onChange={(value) => router.setParams({ filter: value })}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
