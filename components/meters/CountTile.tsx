import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { useRowShareStyle } from '../layout/useRowShareStyle';
import type { Tone } from '@/tokens/colors';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

type Props = { label: string; value: string | number; tone: Tone };

/** A tinted count. Put two or three in a `<Row wrap align="stretch">`. */
export function CountTile({ label, value, tone }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const shareStyle = useRowShareStyle();
  return (
    <View
      accessible
      aria-label={`${value} ${label}`}
      style={{
        ...shareStyle,
        paddingHorizontal: spacing.gap,
        paddingVertical: 10,
        borderRadius: radii.button,
        backgroundColor,
      }}
    >
      <AppText variant="figure" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}
