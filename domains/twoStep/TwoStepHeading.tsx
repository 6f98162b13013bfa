import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Stack';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import type { Tone } from '@/tokens/colors';
import { spacing } from '@/tokens/layout';

type Props = { icon: LucideIcon; tone?: Tone; title: string; message: string };

export function TwoStepHeading({ icon, tone, title, message }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Column gap="sm" style={{ alignItems: 'center', paddingVertical: isNarrow ? 0 : spacing.gap }}>
      <IconTile icon={icon} tone={tone} size={isNarrow ? 48 : 72} />
      <AppText role="heading" variant={isNarrow ? 'title' : 'figure'} align="center">
        {title}
      </AppText>
      <AppText variant={isNarrow ? 'caption' : 'body'} color="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}
