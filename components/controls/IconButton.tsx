import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Without the circle, for use inside a row or field. */
  plain?: boolean;
  count?: number;
  isBusy?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, plain, count = 0, isBusy, disabled }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, !plain && styles.circle]}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon icon={icon} color={plain ? 'muted' : 'text'} />}
      {count > 0 && (
        <View style={styles.count}>
          <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.pill, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
