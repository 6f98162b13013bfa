import { FormSheet } from '@/components/forms/FormSheet';
import { useToast } from '@/components/overlays/Toast';
import { type FeeCollection, useUpdateFeeCollectionMutation } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';

import { AmountField } from './AmountField';
import { PaymentFields } from './PaymentFields';
import { createPaymentSchema } from './feeSchemas';
import { feeErrorMessages } from './wording';

export function EditReceiptSheet({ receipt, onClose }: { receipt: FeeCollection; onClose: () => void }) {
  const { id, amount, academicYear, mode, date, reference, version } = receipt;
  const showToast = useToast();
  const { formatNumber } = useFormat();
  const accounts = useResource('getStudentFees', { id: receipt.studentId }).data?.accounts ?? [];
  const [updateFeeCollection] = useUpdateFeeCollectionMutation();
  const form = useAppForm({
    schema: createPaymentSchema(useMe().institution.numberLocale),
    defaultValues: { amount: formatNumber(amount), academicYear, mode, date, reference, version },
    draftKey: `receipt:${id}`,
    errorMessages: feeErrorMessages,
    async onSubmit(feeCollectionEdit) {
      await updateFeeCollection({ id, feeCollectionEdit }).unwrap();
      showToast({ message: 'Saved. The audit log keeps the old values.' });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={`Edit ${receipt.receiptNo}`} submitLabel="Save changes" onClose={onClose}>
      <AmountField form={form} name="amount" label="Amount" />
      <PaymentFields form={form} accounts={accounts} />
    </FormSheet>
  );
}
