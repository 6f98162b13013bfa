import { router, useLocalSearchParams } from 'expo-router';

import { listOptions } from '@/components/controls/options';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/Header';
import { NoAccessScreen } from '@/components/layout/NoAccessScreen';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { useToast } from '@/components/overlays/Toast';
import { type Task, useCreateTaskMutation, useUpdateTaskMutation } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { type AppForm, useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { StaffField } from '@/domains/staff/StaffField';

import { canEditTask, taskSchema, type TaskValues } from './taskRules';
import { priorityLabels, taskErrorMessages } from './wording';

function TaskFields({ form }: { form: AppForm<TaskValues, TaskValues> }) {
  const today = useToday();
  return (
    <>
      <TextField form={form} name="title" label="Title" placeholder="What needs doing?" next="description" />
      <TextField form={form} name="description" label="Description (optional)" kind="multiline" />
      <StaffField form={form} name="assigneeId" label="Assignee" />
      <DateField form={form} name="dueDate" label="Due date" minimum={today} />
      <ChoiceField form={form} name="priority" label="Priority" options={listOptions(priorityLabels)} />
    </>
  );
}

export function NewTaskScreen() {
  const { assigneeId = '' } = useLocalSearchParams<{ assigneeId?: string }>();
  const [createTask] = useCreateTaskMutation();
  const showCreatedToast = useCreatedToast();
  const form = useAppForm({
    schema: taskSchema,
    defaultValues: { title: '', description: '', assigneeId, dueDate: '', priority: 'normal' },
    draftKey: `task/new/${assigneeId}`,
    errorMessages: taskErrorMessages,
    async onSubmit(values, id) {
      const newTask = { id, ...values };
      const task = await createTask({ newTask }).unwrap();
      showCreatedToast(`Assigned to ${task.assigneeName}`, newTask, task);
      router.replace(`/tasks/${task.id}`);
    },
  });
  return (
    <FormScreen form={form} title="New task" submitLabel="Assign task">
      <TaskFields form={form} />
    </FormScreen>
  );
}

function EditTaskForm({ task, resource }: { task: Task; resource: Resource<Task> }) {
  const { id, title, description, assigneeId, dueDate, priority, version } = task;
  const [updateTask] = useUpdateTaskMutation();
  const showToast = useToast();
  const form = useAppForm({
    schema: taskSchema,
    defaultValues: { title, description, assigneeId, dueDate, priority, version },
    draftKey: `task/${id}`,
    errorMessages: taskErrorMessages,
    async onSubmit(taskEdit) {
      await updateTask({ id, taskEdit }).unwrap();
      showToast({ message: 'Task saved' });
      goBack();
    },
  });
  return (
    <FormScreen form={form} title="Edit task" submitLabel="Save task">
      <OfflineNotice resource={resource} />
      <TaskFields form={form} />
    </FormScreen>
  );
}

export function EditTaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const task = useResource('getTask', { id });
  const { staff } = useMe();
  if (!task.data) return <PendingScreen title="Edit task" resource={task} subject="the task" />;
  if (!canEditTask(task.data, staff.id))
    return <NoAccessScreen message="Only the person who assigned a task can edit it, and not once it is cancelled." />;
  return <EditTaskForm task={task.data} resource={task} />;
}
