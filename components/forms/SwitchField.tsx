import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../controls/SwitchRow';

import type { FieldProps } from './FieldFrame';

export function SwitchField<Input extends FieldValues, Output>({ form, name, label, hint }: FieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <SwitchRow label={label} detail={fieldState.error?.message ?? hint} value={field.value} onChange={field.onChange} />
  );
}
