import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import type { Tone } from '@/tokens/colors';

export type Fact = { icon: LucideIcon; title: string; text: string };

/** A row of a ListGroup whose text is never truncated. */
export function FactRow({ icon, title, text, tone }: Fact & { tone?: Tone }) {
  return (
    <Row accessible align="flex-start" style={{ padding: 14 }}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" grow>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
