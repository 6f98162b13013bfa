import { AppText } from '@/components/base/AppText';
import { FormSheet } from '@/components/forms/FormSheet';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { type FeeCollection, useVoidFeeCollectionMutation } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';

import { voidSchema } from './feeSchemas';

const suggestedReasons = ['Wrong student', 'Entered twice', 'Payment failed'];

export function VoidReceiptSheet({ receipt, onClose }: { receipt: FeeCollection; onClose: () => void }) {
  const { formatMoney } = useFormat();
  const [voidFeeCollection] = useVoidFeeCollectionMutation();
  const form = useAppForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    draftKey: `void-receipt:${receipt.id}`,
    async onSubmit(feeCollectionVoid) {
      await voidFeeCollection({ id: receipt.id, feeCollectionVoid }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Void ${receipt.receiptNo}?`}
      submitLabel="Void receipt"
      isDestructive
      onClose={onClose}
    >
      <AppText color="muted">
        {formatMoney(receipt.amount)} goes back on {receipt.studentName}’s balance. This can’t be undone.
      </AppText>
      <SuggestionField form={form} name="reason" label="Reason" suggestions={suggestedReasons} />
    </FormSheet>
  );
}
