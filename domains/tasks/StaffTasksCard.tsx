import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useResource } from '@/core/api/useResource';
import { pluralize } from '@/core/format/text';
import { useCan, useMe } from '@/core/session/MeContext';

import { ReassignTasksSheet } from './ReassignTasksSheet';
import { TaskRow } from './TaskRow';

const PREVIEW_COUNT = 3;

/** A member's next tasks, for their profile. It renders nothing for a viewer who may not read them. */
export function StaffTasksCard({ staffId }: { staffId: string }) {
  const canManage = useCan('reassignTasks');
  const canRead = useMe().staff.id === staffId || canManage;
  const tasks = useResource('listTasks', { assigneeId: staffId, limit: PREVIEW_COUNT }, { skip: !canRead });
  const isActive = useResource('getStaff', { id: staffId }, { skip: !canManage }).data?.active;
  const [isReassigning, setIsReassigning] = useState(false);
  if (!canRead) return null;

  const openCount = tasks.data ? tasks.data.counts.open + tasks.data.counts.inProgress : 0;
  return (
    <>
      <SectionHeader
        title="Tasks"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all tasks',
          onPress: () => router.push(`/tasks?assigneeId=${staffId}`),
        }}
      />
      {isActive === false && openCount > 0 && (
        <Notice
          tone="warning"
          message={`${pluralize(openCount, 'open task needs', 'open tasks need')} a new assignee`}
          action={{ label: 'Reassign', onPress: () => setIsReassigning(true) }}
        />
      )}
      <ResourceView resource={tasks} subject="the tasks" skeleton={<ListSkeleton rowCount={2} />} hideOfflineNotice>
        {({ items }) => (
          <ListGroup>
            {items.length === 0 && (
              <ListRow title="No tasks yet" leading={<IconTile icon={ListChecks} tone="neutral" />} />
            )}
            {items.map((task) => (
              <TaskRow key={task.id} task={task} counterpart="assigner" />
            ))}
            {isActive && (
              <ListRow
                title="Assign a task"
                leading={<IconTile icon={ListPlus} />}
                onPress={() => router.push(`/tasks/new?assigneeId=${staffId}`)}
              />
            )}
            {canManage && (
              <ListRow
                title="Worksheets"
                leading={<IconTile icon={NotebookPen} />}
                onPress={() => router.push(`/worksheets?staffId=${staffId}`)}
              />
            )}
          </ListGroup>
        )}
      </ResourceView>
      {isReassigning && <ReassignTasksSheet staffId={staffId} onClose={() => setIsReassigning(false)} />}
    </>
  );
}
