import { View } from 'react-native';

import { AppText } from '../base/AppText';
import type { Tone } from '@/tokens/colors';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

type Props = { label: string; value: string | number; tone: Tone };

/** A tinted count. Put two or three in a `<Row align="stretch">`. */
export function CountTile({ label, value, tone }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      accessible
      aria-label={`${value} ${label}`}
      style={{
        flex: 1,
        paddingHorizontal: spacing.gap,
        paddingVertical: 10,
        borderRadius: radii.button,
        backgroundColor,
      }}
    >
      <AppText variant="figure" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="badge" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
