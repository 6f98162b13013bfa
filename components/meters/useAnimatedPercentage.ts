import { Easing, useDerivedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 350;

/** Starts at `percentage` and eases to each new value. Reanimated skips the easing when the system reduces motion. */
export function useAnimatedPercentage(percentage: number) {
  return useDerivedValue(() => withTiming(percentage, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
}
