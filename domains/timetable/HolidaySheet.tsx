import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/useAction';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useToast } from '@/components/overlays/Toast';
import {
  type Holiday,
  useCreateHolidayMutation,
  useDeleteHolidayMutation,
  useUpdateHolidayMutation,
} from '@/core/api/generated/endpoints';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';

const schema = z
  .object({
    name: createRequiredText('Enter the holiday’s name'),
    fromDate: createRequiredText('Choose a date'),
    toDate: z.string(),
    version: z.number().optional(),
  })
  .refine(({ fromDate, toDate }) => !toDate || toDate >= fromDate, {
    path: ['toDate'],
    message: 'The last day can’t be before the first',
  })
  .transform((holiday) => ({ ...holiday, toDate: holiday.toDate || holiday.fromDate }));

type Props = { holiday?: Holiday; onSaved: (holiday: Holiday) => void; onClose: () => void };

/** Adds a holiday, or edits `holiday`. */
export function HolidaySheet({ holiday, onSaved, onClose }: Props) {
  const showToast = useToast();
  const showCreatedToast = useCreatedToast();
  const [createHoliday] = useCreateHolidayMutation();
  const [updateHoliday] = useUpdateHolidayMutation();
  const [deleteHoliday] = useDeleteHolidayMutation();
  const form = useAppForm({
    schema,
    defaultValues: {
      name: holiday?.name ?? '',
      fromDate: holiday?.fromDate ?? '',
      toDate: holiday && holiday.toDate !== holiday.fromDate ? holiday.toDate : '',
      version: holiday?.version,
    },
    draftKey: `holiday.${holiday?.id ?? 'new'}`,
    errorMessages: { holiday_too_long: 'A holiday can last a year at most' },
    errorFields: { holiday_too_long: 'toDate' },
    async onSubmit(values, id) {
      if (holiday) {
        onSaved(await updateHoliday({ id: holiday.id, holidayEdit: values }).unwrap());
      } else {
        const newHoliday = { ...values, id };
        const stored = await createHoliday({ newHoliday }).unwrap();
        showCreatedToast('Holiday added', newHoliday, stored);
        onSaved(stored);
      }
      onClose();
    },
  });
  const fromDate = useWatch({ control: form.control, name: 'fromDate' });

  const restoration = useAction(({ id, name, fromDate, toDate }: Holiday) =>
    createHoliday({ newHoliday: { id, name, fromDate, toDate } }).unwrap(),
  );
  const deletion = useAction(async (deleted: Holiday) => {
    form.discardChanges();
    onClose();
    await deleteHoliday({ id: deleted.id }).unwrap();
    showToast({
      message: `${deleted.name} was deleted`,
      action: { label: 'Undo', onPress: () => restoration.run(deleted) },
    });
  });

  return (
    <FormSheet
      form={form}
      title={holiday ? 'Edit holiday' : 'New holiday'}
      submitLabel="Save holiday"
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" kind="name" />
      <DateField form={form} name="fromDate" label="First day" />
      <DateField
        form={form}
        name="toDate"
        label="Last day (optional)"
        hint="Leave it empty for a single day."
        minimum={fromDate || undefined}
        initialValue={fromDate}
        clearable
      />
      {holiday && (
        <Button compact variant="danger" icon={Trash} label="Delete holiday" onPress={() => deletion.run(holiday)} />
      )}
    </FormSheet>
  );
}
