import { type FieldValues, useController } from 'react-hook-form';

import { Column } from '../base/Stack';
import { Chip, ChipRow } from '../controls/Chip';

import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & { suggestions: string[] };

/** Free text, with its usual values as chips that fill it in. */
export function SuggestionField<Input extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: Props<Input, Output>) {
  const { field } = useController({ control: fieldProps.form.control, name: fieldProps.name });
  return (
    <Column gap="sm">
      <TextField placeholder={suggestions.length > 0 ? 'Choose or type' : undefined} {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
