import { router } from 'expo-router';

import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCreateEnquiryMutation } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import { EnquiryFields } from './EnquiryFields';
import { enquirySchema } from './enquirySchemas';

export function NewEnquiryScreen() {
  const today = useToday();
  const showCreatedToast = useCreatedToast();
  const [createEnquiry] = useCreateEnquiryMutation();
  const form = useAppForm({
    schema: enquirySchema,
    defaultValues: { name: '', phone: '', email: '', course: '', source: 'walk_in', notes: '', nextFollowUp: '' },
    draftKey: 'enquiry:new',
    async onSubmit(values, id) {
      const newEnquiry = { id, ...values };
      showCreatedToast('Enquiry saved', newEnquiry, await createEnquiry({ newEnquiry }).unwrap());
      router.replace(`/enquiries/${id}`);
    },
  });
  return (
    <FormScreen form={form} title="New enquiry" submitLabel="Save enquiry">
      <EnquiryFields form={form} />
      <DateField form={form} name="nextFollowUp" label="Follow up on (optional)" minimum={today} clearable />
    </FormScreen>
  );
}
