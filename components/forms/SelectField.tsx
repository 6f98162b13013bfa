import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { Option } from '../controls/options';
import { PickerSheet } from '../overlays/PickerSheet';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

type Value = string | number;

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & {
  options: Option<Value>[];
  placeholder?: string;
  /** Shown in the sheet when there are no options: an empty state, or a ResourcePlaceholder while they load. */
  emptyContent?: ReactNode;
  /** The field's value is then an array. */
  multiple?: boolean;
  clearable?: boolean;
};

/** Opens a searchable picker. A single value is '' when empty. */
export function SelectField<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, name, label, hint, options, placeholder = 'Choose', emptyContent, multiple, clearable } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: focusRef } = field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: Value[] = multiple ? field.value : [field.value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  function toggleValue(value: Value) {
    field.onChange(
      selectedValues.includes(value) ? selectedValues.filter((other) => other !== value) : [...selectedValues, value],
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerBox
        label={label}
        text={selectedLabels.join(', ')}
        placeholder={placeholder}
        icon={ChevronDown}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => field.onChange(multiple ? [] : '') : undefined}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          multiple={multiple}
          placeholder={emptyContent}
          onSelect={multiple ? toggleValue : field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
