import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import type { AuditEntry } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import type { useFormat } from '@/core/format/useFormat';
import { spacing } from '@/tokens/layout';

import { ChangePreview } from './ChangePreview';
import { describeChange, describeIdentifier, describeRecord } from './describeEntry';
import { type AuditedTopic, topicStyles } from './topics';

const MAX_PREVIEW_COUNT = 2;

type Props = { entry: AuditEntry; format: ReturnType<typeof useFormat>; onPress: () => void };

export function AuditEntryRow({ entry, format, onPress }: Props) {
  const { icon, tone } = topicStyles[entry.topic as AuditedTopic];
  // The row previews replaced values; a new record's fields are in the entry's sheet.
  const edits = entry.changes.filter(({ before }) => before !== '');
  const initialAmount = entry.changes.find(({ field, before }) => field === 'amount' && before === '');
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" style={{ padding: 14 }}>
        <IconTile icon={icon} tone={tone} />
        <Column gap="xs" grow>
          <Column gap="none">
            <Row spread wrap gap="none" style={{ columnGap: spacing.sm }}>
              <AppText variant="bodyStrong">{describeIdentifier(entry.action)}</AppText>
              {initialAmount && (
                <AppText variant="bodyStrong">{describeChange(initialAmount, format.formatMoney).after}</AppText>
              )}
            </Row>
            <AppText variant="caption" numberOfLines={2}>
              {describeRecord(entry)}
            </AppText>
          </Column>
          {edits.slice(0, MAX_PREVIEW_COUNT).map((change) => (
            <ChangePreview key={change.field} {...describeChange(change, format.formatMoney)} />
          ))}
          <AppText variant="caption" color="muted">
            {joinDetails(
              entry.actorName,
              format.formatInstant(entry.createdAt),
              edits.length > MAX_PREVIEW_COUNT && `${edits.length - MAX_PREVIEW_COUNT} more`,
            )}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}
