import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { type FeeAccount, useSetConcessionMutation } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';

import { AmountField } from './AmountField';
import { createConcessionSchema } from './feeSchemas';
import { feeErrorMessages } from './wording';

type Props = { studentId: string; account: FeeAccount; onClose: () => void };

export function ConcessionSheet({ studentId, account, onClose }: Props) {
  const { academicYear, fee, concession, concessionReason, version } = account;
  const { formatMoney, formatNumber } = useFormat();
  const [setConcession] = useSetConcessionMutation();
  const form = useAppForm({
    schema: createConcessionSchema(useMe().institution.numberLocale),
    defaultValues: {
      amount: concession > 0 ? formatNumber(concession) : '',
      reason: concessionReason,
      version,
    },
    draftKey: `concession:${studentId}:${academicYear}`,
    errorMessages: feeErrorMessages,
    async onSubmit(values) {
      await setConcession({ id: studentId, concessionEdit: { academicYear, ...values } }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={`Concession for ${academicYear}`} submitLabel="Save concession" onClose={onClose}>
      <AmountField
        form={form}
        name="amount"
        label={`Amount off ${formatMoney(fee)}`}
        hint={concession > 0 ? 'Enter 0 to remove it' : undefined}
      />
      <TextField form={form} name="reason" label="Reason (optional)" placeholder="Merit scholarship" submits />
    </FormSheet>
  );
}
