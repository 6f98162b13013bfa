import { type FieldPath, useWatch } from 'react-hook-form';

import { SelectField } from '@/components/forms/SelectField';
import type { AppForm } from '@/core/forms/useAppForm';

import { listCurrencyOptions, listNumberFormatOptions, listTimeZoneOptions, type Region } from './region';

type Props<Input extends Region, Output> = { form: AppForm<Input, Output>; currencyHint?: string };

export function RegionFields<Input extends Region, Output>({ form, currencyHint }: Props<Input, Output>) {
  const { timeZone, currency, numberLocale } = useWatch({ control: form.control }) as Region;
  const getFieldProps = (name: keyof Region) => ({ form, name: name as FieldPath<Input> });
  return (
    <>
      <SelectField
        {...getFieldProps('timeZone')}
        label="Time zone"
        hint="Decides when the day ends for everyone."
        options={listTimeZoneOptions(timeZone)}
      />
      <SelectField
        {...getFieldProps('currency')}
        label="Currency"
        hint={currencyHint}
        options={listCurrencyOptions(currency)}
      />
      <SelectField
        {...getFieldProps('numberLocale')}
        label="Number format"
        options={listNumberFormatOptions(numberLocale)}
      />
    </>
  );
}
