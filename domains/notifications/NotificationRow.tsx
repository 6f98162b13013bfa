import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import type { Notification } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { spacing } from '@/tokens/layout';

import { appearancesByKind } from './appearances';

type Props = { notification: Notification; onPress: () => void };

/** Unlike a ListRow, it gives the message the full width and never truncates it. */
export function NotificationRow({ notification: { kind, title, body, createdAt, readAt }, onPress }: Props) {
  const { formatInstant } = useFormat();
  const { icon, tone } = appearancesByKind[kind];
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" style={{ paddingHorizontal: 14, paddingVertical: spacing.gap }}>
        <IconTile icon={icon} tone={readAt ? 'neutral' : tone} />
        <Column gap="none" grow>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={readAt ? 'muted' : 'text'}>
            {body}
          </AppText>
          <Row gap="sm" wrap style={{ marginTop: spacing.xs }}>
            {!readAt && <Badge tone="primary" label="New" />}
            <AppText variant="badge" color="muted">
              {formatInstant(createdAt)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
