import { View } from 'react-native';

import type { ColorName } from '@/tokens/colors';
import { createStyles, useColors } from '@/tokens/theme';

type Props = {
  /** 0 to 100, as is `target`. */
  percentage: number;
  color?: ColorName;
  target?: number;
};

/** Decorative: show the value as text beside it. */
export function ProgressBar({ percentage, color = 'primaryFill', target }: Props) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${Math.min(Math.max(percentage, 0), 100)}%`, backgroundColor }]} />
      {target !== undefined && <View style={[styles.target, { left: `${target}%` }]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: 3 },
  target: { position: 'absolute', top: -3, width: 2, height: 12, borderRadius: 1, backgroundColor: colors.muted },
}));
