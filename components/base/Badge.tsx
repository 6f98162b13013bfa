import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/tokens/colors';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { label: string; tone?: Tone | 'onPrimary'; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  const backgroundColor = tone === 'onPrimary' ? colors.onPrimaryTrack : colors[`${tone}Tint`];
  return (
    // The outer row keeps the pill at its content's width in both a row and a column.
    <View style={{ flexDirection: 'row', maxWidth: '100%' }}>
      <View style={[pillStyle, { backgroundColor }]}>
        {icon && <Icon icon={icon} color={tone} size={13} />}
        <AppText variant="badge" color={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const pillStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  flexShrink: 1,
  gap: spacing.xs,
  paddingHorizontal: 10,
  paddingVertical: spacing.xs,
  borderRadius: radii.pill,
} as const;
