import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  /** `hero` is the filled card for the one thing that is happening now. Its text is `onPrimary`. */
  variant?: 'plain' | 'hero';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, variant = 'plain', onPress, style }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.card, padding: spacing.card, gap: spacing.gap },
  plain: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  hero: { backgroundColor: colors.primaryFill, padding: 18, boxShadow: `0 10px 24px ${colors.primaryShadow}` },
}));
