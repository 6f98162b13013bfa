import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { useRowShareStyle } from '../layout/useRowShareStyle';
import type { ColorName } from '@/tokens/colors';
import { radii, sizes, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

const colorsByVariant = {
  primary: { background: 'primaryFill', content: 'onPrimary' },
  tinted: { background: 'primaryTint', content: 'primary' },
  neutral: { background: 'neutralTint', content: 'neutral' },
  danger: { background: 'dangerTint', content: 'danger' },
  onHero: { background: 'onPrimary', content: 'primaryOnWhite' },
  link: { background: null, content: 'primary' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof colorsByVariant;
  icon?: LucideIcon;
  /** The height of a touch target, for a button inside a card or row. */
  compact?: boolean;
  /** Shares a `<Row wrap>` equally with its siblings. */
  grow?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  isBusy,
  disabled,
  accessibilityLabel,
}: Props) {
  const colors = useColors();
  const shareStyle = useRowShareStyle();
  const { background, content } = colorsByVariant[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        grow && [shareStyle, styles.grow],
        background ? { backgroundColor: colors[background] } : styles.link,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : icon && <Icon icon={icon} color={content} size={18} />}
      <AppText variant={background ? 'bodyStrong' : 'captionStrong'} color={content} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input, paddingHorizontal: spacing.card },
  grow: { paddingHorizontal: spacing.sm },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
});
