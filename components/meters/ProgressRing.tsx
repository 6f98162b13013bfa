import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps, G } from 'react-native-svg';

import { AppText } from '../base/AppText';
import { useIsNarrow } from '../layout/useIsNarrow';
import type { ColorName } from '@/tokens/colors';
import { useColors } from '@/tokens/theme';
import type { TextVariant } from '@/tokens/typography';

import { useAnimatedPercentage } from './useAnimatedPercentage';

const MAX_NARROW_SIZE = 84;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  /** 0 to 100, as is `target`. */
  percentage: number | null;
  label: string;
  size?: number;
  /** `onPrimary` draws the ring for a hero card. */
  color?: ColorName;
  target?: number;
  /** Off in a list row, which is recycled for other records. */
  isAnimated?: boolean;
  /** Scales the ring and its label with the system text size, up to 200%. */
  followsTextSize?: boolean;
};

type ArcProps = CircleProps & { percentage: number; circumference: number };

function StaticArc({ percentage, circumference, ...circleProps }: ArcProps) {
  return <Circle {...circleProps} strokeDashoffset={circumference * (1 - percentage / 100)} />;
}

function AnimatedArc({ percentage, circumference, ...circleProps }: ArcProps) {
  const animatedPercentage = useAnimatedPercentage(percentage);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercentage.get() / 100),
  }));
  return <AnimatedCircle {...circleProps} animatedProps={animatedProps} />;
}

function selectLabelVariant(size: number): TextVariant {
  if (size >= 100) return 'title';
  if (size >= 90) return 'heading';
  return size >= 80 ? 'bodyStrong' : 'badge';
}

export function ProgressRing({
  percentage,
  label,
  size: regularSize = 104,
  color = 'primary',
  target,
  isAnimated = true,
  followsTextSize = false,
}: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const baseSize = useIsNarrow() ? Math.min(regularSize, MAX_NARROW_SIZE) : regularSize;
  const size = followsTextSize ? baseSize * Math.min(fontScale, 2) : baseSize;
  const isOnHero = color === 'onPrimary';
  const strokeWidth = Math.round(size / 10.5);
  const center = size / 2;
  const radius = center - strokeWidth / 2 - 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const Arc = isAnimated ? AnimatedArc : StaticArc;
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${center} ${center})`}>
          <Circle {...circle} stroke={isOnHero ? colors.onPrimaryTrack : colors.fill} />
          {!!percentage && (
            <Arc
              {...circle}
              percentage={Math.min(percentage, 100)}
              circumference={circumference}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
            />
          )}
          {target !== undefined && (
            <Circle
              cx={center + radius}
              cy={center}
              r={strokeWidth / 3}
              fill={colors.muted}
              transform={`rotate(${target * 3.6} ${center} ${center})`}
            />
          )}
        </G>
      </Svg>
      <AppText
        variant={selectLabelVariant(baseSize)}
        color={isOnHero ? 'onPrimary' : 'text'}
        allowFontScaling={followsTextSize}
      >
        {label}
      </AppText>
    </View>
  );
}
