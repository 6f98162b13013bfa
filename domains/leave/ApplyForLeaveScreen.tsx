import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { listOptions } from '@/components/controls/options';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { useCreateLeaveRequestMutation } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import { LeavePreview } from './LeavePreview';
import { findNextWeekday, leaveSchema, normalizeDates } from './leaveRules';
import { leaveErrorMessages, typeLabels } from './wording';

export function ApplyForLeaveScreen() {
  const firstDate = findNextWeekday(useToday());
  const showCreatedToast = useCreatedToast();
  const [createLeaveRequest] = useCreateLeaveRequestMutation();
  const form = useAppForm({
    schema: leaveSchema,
    defaultValues: { type: 'casual', fromDate: firstDate, toDate: firstDate, halfDay: false, reason: '' },
    draftKey: 'leave/new',
    errorMessages: leaveErrorMessages,
    async onSubmit(values, id) {
      const newLeaveRequest = { id, ...values };
      showCreatedToast('Leave request sent', newLeaveRequest, await createLeaveRequest({ newLeaveRequest }).unwrap());
      router.replace(`/leave/${id}`);
    },
  });
  const { control, setValue } = form;
  const [type, fromDate, toDate, halfDay] = useWatch({ control, name: ['type', 'fromDate', 'toDate', 'halfDay'] });

  useEffect(() => {
    if (toDate < fromDate) setValue('toDate', fromDate);
  }, [fromDate, toDate, setValue]);

  return (
    <FormScreen form={form} title="Apply for leave" submitLabel="Send request">
      <ChoiceField form={form} name="type" label="Type" options={listOptions(typeLabels)} />
      <DateField form={form} name="fromDate" label={halfDay ? 'Date' : 'First day'} />
      {!halfDay && <DateField form={form} name="toDate" label="Last day" minimum={fromDate} />}
      <SwitchField form={form} name="halfDay" label="Half day" hint="One date, counted as 0.5" />
      <LeavePreview
        type={type}
        dates={normalizeDates({ fromDate, toDate, halfDay })}
        onMakeUnpaid={() => setValue('type', 'unpaid', { shouldDirty: true })}
      />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        kind="multiline"
        hint="Only you, HR and Management see this."
      />
    </FormScreen>
  );
}
