import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/tokens/theme';

export function Logo({ size = 64 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" role="img" aria-label="Rostra">
      <Rect width={64} height={64} rx={19} fill={colors.primaryOnWhite} />
      <G strokeWidth={5} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M16 20h32M16 32h17M16 44h9" stroke={colors.onPrimary} />
        <Path d="m34 42 6 6 10-14" stroke={colors.logoCheck} />
      </G>
    </Svg>
  );
}
