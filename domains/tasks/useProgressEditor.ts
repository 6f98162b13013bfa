import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useAction } from '@/components/feedback/useAction';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import { type Task, useUpdateTaskMutation } from '@/core/api/generated/endpoints';

import { COMPLETE_PROGRESS } from './taskRules';
import { taskErrorMessages } from './wording';

/** The progress that the assignee has chosen. It is separate from the task's, and leaving it unsaved asks first. */
export function useProgressEditor(task: Task) {
  const [updateTask, { data: savedTask }] = useUpdateTaskMutation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  // A choice applies to one version of the task, so it stays on screen until the saved task arrives.
  const [choice, setChoice] = useState<{ progress: number; version: number }>();
  const progress = choice?.version === task.version ? choice.progress : task.progress;
  const save = useAction(async (newProgress: number) => {
    await updateTask({ id: task.id, taskEdit: { progress: newProgress } }).unwrap();
    showToast({ message: newProgress === COMPLETE_PROGRESS ? 'Task done' : `Progress saved at ${newProgress}%` });
  }, taskErrorMessages);

  const isUnsaved = progress !== task.progress && progress !== savedTask?.progress && !save.isBusy;
  usePreventRemove(isUnsaved, async ({ data }) => {
    const isDiscarded = await confirm({
      title: 'Leave without saving?',
      message: `The task stays at ${task.progress}% until you save your progress.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isDiscarded) navigation.dispatch(data.action);
  });

  return {
    progress,
    setProgress: (newProgress: number) => setChoice({ progress: newProgress, version: task.version }),
    save,
  };
}
