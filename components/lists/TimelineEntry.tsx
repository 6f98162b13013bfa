import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '../base/AppText';
import { IconTile } from '../base/IconTile';
import { Column, Row } from '../base/Stack';
import type { Tone } from '@/tokens/colors';

type Props = {
  icon: LucideIcon;
  tone: Tone;
  /** When it happened, and who did it. */
  caption: string;
  title?: string;
  note?: string;
};

/** One event of a record's history. Put these in a Card, latest first. */
export function TimelineEntry({ icon, tone, caption, title, note }: Props) {
  return (
    <Row accessible align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" grow>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
        {!!title && <AppText variant="bodyStrong">{title}</AppText>}
        {!!note && <AppText>{note}</AppText>}
      </Column>
    </Row>
  );
}
