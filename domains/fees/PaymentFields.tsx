import type { z } from 'zod';

import { listOptions } from '@/components/controls/options';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import type { FeeAccount } from '@/core/api/generated/endpoints';
import type { AppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import type { PaymentSchema } from './feeSchemas';
import { feeModeLabels } from './wording';

type Props = { form: AppForm<z.input<PaymentSchema>, z.output<PaymentSchema>>; accounts: FeeAccount[] };

/** The fields after the amount, shared by collecting a fee and editing its receipt. */
export function PaymentFields({ form, accounts }: Props) {
  const today = useToday();
  const yearOptions = accounts.map(({ academicYear }) => ({ value: academicYear, label: academicYear }));
  return (
    <>
      {accounts.length > 1 && (
        <ChoiceField form={form} name="academicYear" label="For the year" options={yearOptions} />
      )}
      <ChoiceField form={form} name="mode" label="Payment mode" options={listOptions(feeModeLabels)} />
      <DateField form={form} name="date" label="Date" maximum={today} />
      <TextField
        form={form}
        name="reference"
        label="Reference (optional)"
        placeholder="Cheque or transaction number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
