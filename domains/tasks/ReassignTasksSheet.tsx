import { AppText } from '@/components/base/AppText';
import { FormSheet } from '@/components/forms/FormSheet';
import { useToast } from '@/components/overlays/Toast';
import { useReassignTasksMutation } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';
import { useAppForm } from '@/core/forms/useAppForm';
import { StaffField } from '@/domains/staff/StaffField';

import { taskSchema } from './taskRules';
import { taskErrorMessages } from './wording';

export function ReassignTasksSheet({ staffId, onClose }: { staffId: string; onClose: () => void }) {
  const [reassignTasks] = useReassignTasksMutation();
  const showToast = useToast();
  const form = useAppForm({
    schema: taskSchema.pick({ assigneeId: true }),
    defaultValues: { assigneeId: '' },
    draftKey: `taskReassignment/${staffId}`,
    errorMessages: taskErrorMessages,
    async onSubmit(taskReassignment) {
      const { taskCount } = await reassignTasks({ id: staffId, taskReassignment }).unwrap();
      showToast({ message: `${pluralize(taskCount, 'task')} reassigned` });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Reassign open tasks" submitLabel="Reassign tasks" onClose={onClose}>
      <AppText color="muted">Each task keeps its progress, due date and history.</AppText>
      <StaffField form={form} name="assigneeId" label="New assignee" />
    </FormSheet>
  );
}
