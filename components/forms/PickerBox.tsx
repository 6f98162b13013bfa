import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { IconButton } from '../controls/IconButton';
import { useInputStyles } from '../controls/InputBox';
import { spacing } from '@/tokens/layout';

type Props = {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like an input and opens a picker. */
export function PickerBox({ label, text, placeholder, icon, hasError, onPress, onClear }: Props) {
  const inputStyles = useInputStyles();
  const isClearable = !!text && onClear !== undefined;
  return (
    <View style={[inputStyles.box, hasError && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        style={styles.target}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <AppText color={text ? 'text' : 'muted'} numberOfLines={4} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!isClearable && <Icon icon={icon} color="muted" size={18} />}
      </Touchable>
      {isClearable && <IconButton plain icon={X} label={`Clear ${label}`} onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
});
