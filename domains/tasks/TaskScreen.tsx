import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ProfileSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import type { Task } from '@/core/api/generated/endpoints';
import { combineRefresh, type Resource } from '@/core/api/resource';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useMe } from '@/core/session/MeContext';

import { ProgressSlider } from './ProgressSlider';
import { TaskHistory } from './TaskHistory';
import { TaskNoteSheet } from './TaskNoteSheet';
import { TaskDetails, TaskSummary } from './TaskSummary';
import {
  canEditTask,
  canReportProgress,
  COMPLETE_PROGRESS,
  deriveProgress,
  deriveStatus,
  isUnfinished,
} from './taskRules';
import { useProgressEditor } from './useProgressEditor';
import { statusLabels } from './wording';

const statusOptions = (['open', 'in_progress', 'done'] as const).map((value) => ({
  value,
  label: statusLabels[value],
}));

function LoadedTaskScreen({ task, resource }: { task: Task; resource: Resource<Task> }) {
  const staffId = useMe().staff.id;
  const [sheetPurpose, setSheetPurpose] = useState<'note' | 'cancellation'>();
  const { progress, setProgress, save } = useProgressEditor(task);
  const events = usePagedResource('listTaskEvents', { id: task.id });
  const canReport = canReportProgress(task, staffId);
  const canEdit = canEditTask(task, staffId);

  function renderFooter() {
    if (!canReport) return null;
    if (progress !== task.progress)
      return <Button label="Save progress" isBusy={save.isBusy} onPress={() => save.run(progress)} />;
    return (
      isUnfinished(task) && (
        <Button
          variant="tinted"
          icon={Check}
          label="Mark as done"
          isBusy={save.isBusy}
          onPress={() => save.run(COMPLETE_PROGRESS)}
        />
      )
    );
  }

  const menu = (
    <ActionMenu
      title="Task"
      actions={[
        canEdit && { label: 'Edit or reassign', icon: Pencil, onPress: () => router.push(`/tasks/${task.id}/edit`) },
        canEdit &&
          isUnfinished(task) && {
            label: 'Cancel task',
            icon: Ban,
            isDestructive: true,
            onPress: () => setSheetPurpose('cancellation'),
          },
      ]}
    />
  );

  return (
    <ScrollScreen
      header={<NavigationHeader title="Task" actions={menu} />}
      refreshes={combineRefresh(resource, events)}
      footer={renderFooter()}
    >
      <OfflineNotice resource={resource} />
      <TaskSummary task={task} progress={progress} />
      {canReport && (
        <Card>
          <AppText variant="label" color="muted">
            Your progress
          </AppText>
          <ProgressSlider value={progress} onChange={setProgress} />
          <SegmentedControl
            options={statusOptions}
            value={deriveStatus(progress)}
            onChange={(status) => setProgress(deriveProgress(status, task.progress))}
          />
        </Card>
      )}
      <TaskDetails task={task} />
      <SectionHeader
        title="History"
        action={canReport || canEdit ? { label: 'Add note', onPress: () => setSheetPurpose('note') } : undefined}
      />
      <TaskHistory events={events} />
      {sheetPurpose && (
        <TaskNoteSheet taskId={task.id} purpose={sheetPurpose} onClose={() => setSheetPurpose(undefined)} />
      )}
    </ScrollScreen>
  );
}

export function TaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const task = useResource('getTask', { id });
  if (task.data) return <LoadedTaskScreen task={task.data} resource={task} />;
  return (
    <ScrollScreen header={<NavigationHeader title="Task" />} refreshes={task}>
      <ResourcePlaceholder resource={task} subject="the task" skeleton={<ProfileSkeleton />} />
    </ScrollScreen>
  );
}
