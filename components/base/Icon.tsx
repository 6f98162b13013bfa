import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/tokens/colors';
import { useColors } from '@/tokens/theme';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
