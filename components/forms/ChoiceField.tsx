import { type FieldValues, useController } from 'react-hook-form';

import { Row } from '../base/Stack';
import { Chip } from '../controls/Chip';
import type { Option } from '../controls/options';
import { spacing } from '@/tokens/layout';

import { FieldFrame, type FieldProps } from './FieldFrame';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & { options: Option<string | number>[] };

/** One of a few options, all visible as chips. */
export function ChoiceField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: focusRef } = field;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <Row role="radiogroup" aria-label={label} wrap gap="none" style={{ columnGap: 6, marginVertical: -spacing.xs }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
