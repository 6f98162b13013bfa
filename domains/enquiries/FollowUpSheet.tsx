import { useWatch } from 'react-hook-form';

import { Column } from '@/components/base/Stack';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useCreateFollowUpMutation } from '@/core/api/generated/endpoints';
import { shiftDays } from '@/core/format/dates';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import { followUpSchema } from './enquirySchemas';
import { enquiryErrorMessages } from './wording';

const nextDatePresets = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

export function FollowUpSheet({ enquiryId, onClose }: { enquiryId: string; onClose: () => void }) {
  const today = useToday();
  const showCreatedToast = useCreatedToast();
  const [createFollowUp] = useCreateFollowUpMutation();
  const form = useAppForm({
    schema: followUpSchema,
    defaultValues: { outcome: '', date: today, nextDate: '' },
    draftKey: `follow-up:${enquiryId}`,
    errorMessages: enquiryErrorMessages,
    async onSubmit(values, id) {
      const newFollowUp = { id, ...values };
      showCreatedToast('Follow-up added', newFollowUp, await createFollowUp({ id: enquiryId, newFollowUp }).unwrap());
      onClose();
    },
  });
  const [date, nextDate] = useWatch({ control: form.control, name: ['date', 'nextDate'] });
  return (
    <FormSheet form={form} title="Add follow-up" submitLabel="Save follow-up" onClose={onClose}>
      <TextField form={form} name="outcome" label="Outcome" kind="multiline" placeholder="What was said or agreed?" />
      <DateField form={form} name="date" label="Date" maximum={today} />
      <Column gap="sm">
        <DateField form={form} name="nextDate" label="Next follow-up (optional)" minimum={date} clearable />
        <ChipRow>
          {nextDatePresets.map(({ label, dayCount }) => {
            const presetDate = shiftDays(today, dayCount);
            return (
              <Chip
                key={label}
                label={label}
                isSelected={presetDate === nextDate}
                onPress={() => form.setValue('nextDate', presetDate, { shouldDirty: true, shouldValidate: true })}
              />
            );
          })}
        </ChipRow>
      </Column>
    </FormSheet>
  );
}
