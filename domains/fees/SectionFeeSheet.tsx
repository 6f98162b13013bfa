import { AppText } from '@/components/base/AppText';
import { FormSheet } from '@/components/forms/FormSheet';
import { type SectionFee, useSetSectionFeeMutation } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';

import { AmountField } from './AmountField';
import { createSectionFeeSchema } from './feeSchemas';
import { feeErrorMessages } from './wording';

type Props = { fee: SectionFee; academicYear: string; onClose: () => void };

export function SectionFeeSheet({ fee, academicYear, onClose }: Props) {
  const { formatNumber } = useFormat();
  const [setSectionFee] = useSetSectionFeeMutation();
  const form = useAppForm({
    schema: createSectionFeeSchema(useMe().institution.numberLocale),
    defaultValues: { amount: fee.amount === null ? '' : formatNumber(fee.amount), version: fee.version },
    draftKey: `section-fee:${fee.sectionId}:${academicYear}`,
    errorMessages: feeErrorMessages,
    async onSubmit(values) {
      await setSectionFee({ id: fee.sectionId, sectionFeeEdit: { academicYear, ...values } }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={fee.label} submitLabel="Save fee" onClose={onClose}>
      <AppText color="muted">This changes the balance of every student in the section.</AppText>
      <AmountField form={form} name="amount" label={`Fee for ${academicYear}`} />
    </FormSheet>
  );
}
