import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/Header';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { useToast } from '@/components/overlays/Toast';
import { type Enquiry, useUpdateEnquiryMutation } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { useAppForm } from '@/core/forms/useAppForm';

import { EnquiryFields } from './EnquiryFields';
import { enquirySchema } from './enquirySchemas';

const TITLE = 'Edit enquiry';

export function EditEnquiryScreen({ enquiryId }: { enquiryId: string }) {
  const enquiry = useResource('getEnquiry', { id: enquiryId });
  if (enquiry.data) return <EditEnquiryForm enquiry={enquiry.data} resource={enquiry} />;
  return <PendingScreen title={TITLE} resource={enquiry} subject="this enquiry" />;
}

function EditEnquiryForm({ enquiry, resource }: { enquiry: Enquiry; resource: Resource<Enquiry> }) {
  const { id, name, phone, email, course, source, notes, version } = enquiry;
  const showToast = useToast();
  const [updateEnquiry] = useUpdateEnquiryMutation();
  const form = useAppForm({
    schema: enquirySchema,
    // The version is part of the draft, so a restored draft cannot overwrite a later edit.
    defaultValues: { name, phone, email, course, source, notes, version },
    draftKey: `enquiry:${id}`,
    async onSubmit(enquiryEdit) {
      await updateEnquiry({ id, enquiryEdit }).unwrap();
      showToast({ message: 'Changes saved' });
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={name} submitLabel="Save changes">
      <OfflineNotice resource={resource} />
      <EnquiryFields form={form} enquiryId={id} />
    </FormScreen>
  );
}
