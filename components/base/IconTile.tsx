import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/tokens/colors';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows an icon, or a short text such as "P2". */
type Props = { icon?: LucideIcon; text?: string; tone?: Tone; size?: number };

export function IconTile({ icon, text, tone = 'primary', size = 40 }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={{
        // A text can outgrow the tile at a large system text size.
        ...(icon ? { width: size, height: size } : { minWidth: size, minHeight: size, padding: spacing.xs }),
        borderRadius: size * 0.32,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {icon ? (
        <Icon icon={icon} color={tone} size={Math.round(size * 0.46)} />
      ) : (
        <AppText variant="captionStrong" color={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}
