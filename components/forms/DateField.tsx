import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DatePickerSheet } from '../overlays/DatePickerSheet';
import { formatDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & {
  mode?: 'date' | 'time';
  minimum?: string;
  maximum?: string;
  /** Where the picker opens while the field is empty. */
  initialValue?: string;
  clearable?: boolean;
};

/** The value is YYYY-MM-DD, or HH:mm for a time, and '' when empty. */
export function DateField<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, name, label, hint, mode = 'date', initialValue, clearable, ...limits } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: focusRef } = field;
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const isDate = mode === 'date';
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerBox
        label={label}
        text={isDate && field.value ? formatDate(field.value, 'd MMMM yyyy') : field.value}
        placeholder={`Choose a ${mode}`}
        icon={isDate ? Calendar : Clock}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => field.onChange('') : undefined}
      />
      {isOpen && (
        <DatePickerSheet
          title={label}
          mode={mode}
          value={field.value || initialValue || (isDate ? today : '09:00')}
          {...limits}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
