import { type FieldValues, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import type { FieldProps } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';
import { typography } from '@/tokens/typography';

import { parseAmount } from './parseAmount';

// The decimal pad of iOS has one separator key, and it follows the phone's locale, not the institution's.
const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';
const { fontFamily, fontSize } = typography.figure;

/** The amount that `text` reads as, or undefined while it is not a valid one. */
export function useParsedAmount(text: string) {
  const parsed = parseAmount(text, useMe().institution.numberLocale);
  return 'amount' in parsed ? parsed.amount : undefined;
}

/** An amount of money. The line under it shows how the typed text is read. */
export function AmountField<Input extends FieldValues, Output>({ hint, ...fieldProps }: FieldProps<Input, Output>) {
  const { formatMoney } = useFormat();
  const { currency } = useMe().institution;
  const amount = useParsedAmount(useWatch({ control: fieldProps.form.control, name: fieldProps.name }));
  return (
    <TextField
      {...fieldProps}
      hint={joinDetails(amount === undefined ? `In ${currency}` : formatMoney(amount), hint)}
      placeholder="0"
      keyboardType={keyboardType}
      autoCorrect={false}
      style={{ fontFamily, fontSize }}
    />
  );
}
