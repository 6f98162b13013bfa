import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/tokens/colors';
import { createStyles, useColors } from '@/tokens/theme';

import { useAnimatedPercentage } from './useAnimatedPercentage';

type Props = {
  /** 0 to 100, as is `target`. */
  percentage: number;
  color?: ColorName;
  target?: number;
  /** Off for a bar that follows a finger, and in a list row, which is recycled for other records. */
  isAnimated?: boolean;
};

type FillProps = Pick<ViewProps, 'style'> & { percentage: number };

function StaticFill({ percentage, style }: FillProps) {
  return <View style={[style, { width: `${percentage}%` }]} />;
}

function AnimatedFill({ percentage, style }: FillProps) {
  const animatedPercentage = useAnimatedPercentage(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));
  return <Animated.View style={[style, widthStyle]} />;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({ percentage, color = 'primary', target, isAnimated = true }: Props) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const Fill = isAnimated ? AnimatedFill : StaticFill;
  return (
    <View aria-hidden style={styles.track}>
      <Fill percentage={Math.min(Math.max(percentage, 0), 100)} style={[styles.bar, { backgroundColor }]} />
      {target !== undefined && <View style={[styles.target, { left: `${target}%` }]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: 3 },
  target: { position: 'absolute', top: -3, width: 2, height: 12, borderRadius: 1, backgroundColor: colors.muted },
}));
