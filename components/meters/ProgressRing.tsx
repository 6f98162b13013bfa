import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { AppText } from '../base/AppText';
import type { ColorName } from '@/tokens/colors';
import { useColors } from '@/tokens/theme';

type Props = {
  /** 0 to 100, as is `target`. */
  percentage: number | null;
  label: string;
  size?: number;
  /** `onPrimary` draws the ring for a hero card. */
  color?: ColorName;
  target?: number;
};

export function ProgressRing({ percentage, label, size = 104, color = 'primary', target }: Props) {
  const colors = useColors();
  const isOnHero = color === 'onPrimary';
  const strokeWidth = Math.round(size / 10.5);
  const center = size / 2;
  const radius = center - strokeWidth / 2 - 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${center} ${center})`}>
          <Circle {...circle} stroke={isOnHero ? colors.onPrimaryTrack : colors.fill} />
          {!!percentage && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percentage) / 100, circumference]}
            />
          )}
          {target !== undefined && (
            <Line
              x1={size - strokeWidth - 4}
              x2={size}
              y1={center}
              y2={center}
              stroke={colors.muted}
              strokeWidth={2}
              transform={`rotate(${target * 3.6} ${center} ${center})`}
            />
          )}
        </G>
      </Svg>
      <AppText
        variant={size >= 100 ? 'title' : size >= 80 ? 'heading' : 'badge'}
        color={isOnHero ? 'onPrimary' : 'text'}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </View>
  );
}
