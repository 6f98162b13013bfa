// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This component is the wrapper.
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/tokens/colors';
import { useColors } from '@/tokens/theme';
import { type TextVariant, typography } from '@/tokens/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

const MAX_FONT_SCALE = 2;
/** As on iOS, a large title grows less than other text with the system text size. */
const LARGE_TITLE_MAX_FONT_SCALE = 1.5;

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'largeTitle' ? LARGE_TITLE_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
      {...textProps}
    />
  );
}
