import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { useServices } from '@/core/device/ServicesContext';
import type { DatePickerProps } from '@/core/device/services';

import { Sheet } from './Sheet';

type Props = Pick<DatePickerProps, 'value' | 'minimum' | 'maximum'> & {
  title: string;
  mode?: DatePickerProps['mode'];
  onSelect: (value: string) => void;
  onClose: () => void;
};

function clampValue({ value, minimum, maximum }: Pick<Props, 'value' | 'minimum' | 'maximum'>) {
  if (minimum && value < minimum) return minimum;
  return maximum && value > maximum ? maximum : value;
}

/** The phone's own date or time picker. It is open while it is mounted. */
export function DatePickerSheet({ title, mode = 'date', onSelect, onClose, ...range }: Props) {
  const { Picker, presentation } = useServices().datePicker;
  const [value, setValue] = useState(clampValue(range));

  function confirmValue(picked: string) {
    onClose();
    onSelect(clampValue({ ...range, value: picked }));
  }

  const pickerProps = { ...range, mode, value, onCancel: onClose };
  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={() => confirmValue(value)} />}>
      <View style={{ alignItems: 'center' }}>
        <Picker {...pickerProps} onChange={setValue} />
      </View>
    </Sheet>
  );
}
