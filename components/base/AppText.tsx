// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This component is the wrapper.
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/tokens/colors';
import { useColors } from '@/tokens/theme';
import { type TextVariant, typography } from '@/tokens/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

/** Large type is already legible, so it grows less with the system text size. */
const maxScalesByVariant: Partial<Record<TextVariant, number>> = { largeTitle: 1.3, figure: 1.5, title: 1.6 };

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxScalesByVariant[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
      {...textProps}
    />
  );
}
