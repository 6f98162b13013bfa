import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useUpdateTaskMutation } from '@/core/api/generated/endpoints';
import { noteSchema } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';

import { taskErrorMessages } from './wording';

const noteFormSchema = z.object({ note: noteSchema.min(1, 'Write a note') });
const cancellationSchema = z.object({ note: noteSchema });

type Props = { taskId: string; purpose: 'note' | 'cancellation'; onClose: () => void };

/** Adds a note to a task's history, by itself or as the reason for cancelling the task. */
export function TaskNoteSheet({ taskId, purpose, onClose }: Props) {
  const isCancellation = purpose === 'cancellation';
  const [updateTask] = useUpdateTaskMutation();
  const form = useAppForm({
    schema: isCancellation ? cancellationSchema : noteFormSchema,
    defaultValues: { note: '' },
    draftKey: `task/${taskId}/${purpose}`,
    errorMessages: taskErrorMessages,
    async onSubmit({ note }) {
      await updateTask({ id: taskId, taskEdit: { note, status: isCancellation ? 'cancelled' : undefined } }).unwrap();
      onClose();
    },
  });
  if (!isCancellation) {
    return (
      <FormSheet form={form} title="Add a note" submitLabel="Save note" onClose={onClose}>
        <TextField autoFocus form={form} name="note" label="Note" kind="multiline" />
      </FormSheet>
    );
  }
  return (
    <FormSheet isDestructive form={form} title="Cancel this task?" submitLabel="Cancel task" onClose={onClose}>
      <AppText color="muted">A cancelled task can’t be reopened.</AppText>
      <TextField form={form} name="note" label="Reason (optional)" kind="multiline" />
    </FormSheet>
  );
}
