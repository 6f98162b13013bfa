import { z } from 'zod';

import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import {
  type Department,
  useCreateDepartmentMutation,
  useUpdateDepartmentMutation,
} from '@/core/api/generated/endpoints';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';

import { departmentErrorMessages } from './wording';

const schema = z.object({ name: createRequiredText('Enter the department’s name'), version: z.number().optional() });

/** Adds a department, or renames `department`. */
export function DepartmentSheet({ department, onClose }: { department?: Department; onClose: () => void }) {
  const showCreatedToast = useCreatedToast();
  const [createDepartment] = useCreateDepartmentMutation();
  const [updateDepartment] = useUpdateDepartmentMutation();
  const form = useAppForm({
    schema,
    defaultValues: { name: department?.name ?? '', version: department?.version },
    draftKey: `department.${department?.id ?? 'new'}`,
    errorMessages: departmentErrorMessages,
    errorFields: { department_name_taken: 'name' },
    async onSubmit(values, id) {
      if (department) {
        await updateDepartment({ id: department.id, departmentEdit: values }).unwrap();
      } else {
        const newDepartment = { ...values, id };
        showCreatedToast('Department added', newDepartment, await createDepartment({ newDepartment }).unwrap());
      }
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={department ? 'Rename department' : 'New department'}
      submitLabel="Save department"
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" kind="name" autoFocus submits />
    </FormSheet>
  );
}
