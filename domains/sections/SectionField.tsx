import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from '@/components/forms/FieldFrame';
import { PickerBox } from '@/components/forms/PickerBox';

import { SectionPicker } from './SectionPicker';
import { useSection } from './useSection';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & {
  /** A section that is not offered. */
  excludedId?: string;
};

/** The value is a section id, or '' when empty. */
export function SectionField<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, name, label, hint, excludedId } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: focusRef } = field;
  const [isOpen, setIsOpen] = useState(false);
  const selected = useSection(field.value).data;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerBox
        label={label}
        text={selected?.label}
        placeholder="Choose a section"
        icon={ChevronDown}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SectionPicker
          title={label}
          selectedId={field.value}
          excludedId={excludedId}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
