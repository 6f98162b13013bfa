import { router } from 'expo-router';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useToast } from '@/components/overlays/Toast';
import { useCreateEnquiryMutation } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import { EnquiryFields } from './EnquiryFields';
import { enquirySchema } from './enquirySchemas';

export function NewEnquiryScreen() {
  const today = useToday();
  const showToast = useToast();
  const [createEnquiry] = useCreateEnquiryMutation();
  const form = useAppForm({
    schema: enquirySchema,
    defaultValues: { name: '', phone: '', email: '', course: '', source: 'walk_in', notes: '', nextFollowUp: '' },
    draftKey: 'enquiry:new',
    async onSubmit(values, id) {
      await createEnquiry({ newEnquiry: { id, ...values } }).unwrap();
      showToast({ message: 'Enquiry saved' });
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
