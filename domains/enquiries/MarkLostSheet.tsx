import { AppText } from '@/components/base/AppText';
import { FormSheet } from '@/components/forms/FormSheet';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { useUpdateEnquiryMutation } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';

import { lostSchema } from './enquirySchemas';
import { enquiryErrorMessages } from './wording';

/** The report groups lost enquiries by reason, so the usual ones are offered in one spelling. */
const suggestedReasons = ['Chose another college', 'Fees too high', 'No response', 'Too far from home', 'Not eligible'];

export function MarkLostSheet({ enquiryId, onClose }: { enquiryId: string; onClose: () => void }) {
  const [updateEnquiry] = useUpdateEnquiryMutation();
  const form = useAppForm({
    schema: lostSchema,
    defaultValues: { lostReason: '' },
    draftKey: `lost-enquiry:${enquiryId}`,
    errorMessages: enquiryErrorMessages,
    async onSubmit({ lostReason }) {
      await updateEnquiry({ id: enquiryId, enquiryEdit: { status: 'lost', lostReason } }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Mark this enquiry lost?" submitLabel="Mark lost" isDestructive onClose={onClose}>
      <AppText color="muted">A lost enquiry can’t be reopened or converted.</AppText>
      <SuggestionField form={form} name="lostReason" label="Reason" suggestions={suggestedReasons} />
    </FormSheet>
  );
}
