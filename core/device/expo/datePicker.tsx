import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { memo } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps, DeviceServices } from '../services';
import { useColors } from '@/tokens/theme';

const patternsByMode = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const iosDisplaysByMode = { date: 'inline', time: 'spinner' } as const;

function NativeDatePicker({ mode, value, minimum, maximum, onChange, onCancel }: DatePickerProps) {
  const colors = useColors();
  const parseValue = (text: string) => parse(text, patternsByMode[mode], new Date());
  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplaysByMode[mode] : 'default'}
      accentColor={colors.primary}
      value={parseValue(value)}
      minimumDate={minimum ? parseValue(minimum) : undefined}
      maximumDate={maximum ? parseValue(maximum) : undefined}
      onValueChange={(_event, picked) => onChange(format(picked, patternsByMode[mode]))}
      onDismiss={onCancel}
    />
  );
}

export const datePicker: DeviceServices['datePicker'] =
  Platform.OS === 'android'
    ? // Each render reopens Android's dialog at `value`, which would undo the user's navigation in it.
      { presentation: 'dialog', Picker: memo(NativeDatePicker, () => true) }
    : { presentation: 'inline', Picker: NativeDatePicker };
