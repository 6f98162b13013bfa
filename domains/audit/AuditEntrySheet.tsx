import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { AppText } from '@/components/base/AppText';
import { Avatar } from '@/components/base/Avatar';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import type { AuditChange, AuditEntry } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { spacing } from '@/tokens/layout';

import { describeChange, describeIdentifier, describeRecord } from './describeEntry';

type Props = { entry: AuditEntry; linksToStudent: boolean; onClose: () => void };

export function AuditEntrySheet({ entry, linksToStudent, onClose }: Props) {
  const { formatInstant, formatMoney } = useFormat();

  function openStudent() {
    onClose();
    router.push(`/students/${entry.studentId}`);
  }

  return (
    <Sheet
      title={describeIdentifier(entry.action)}
      onClose={onClose}
      footer={
        linksToStudent &&
        entry.studentId !== null && <Button variant="tinted" label="Open student" onPress={openStudent} />
      }
    >
      <AppText selectable>{describeRecord(entry)}</AppText>
      <Row>
        <Avatar name={entry.actorName} />
        <Column gap="none" grow>
          <AppText variant="bodyStrong">{entry.actorName}</AppText>
          <AppText variant="caption" color="muted">
            {formatInstant(entry.createdAt)}
          </AppText>
        </Column>
      </Row>
      {entry.changes.length > 0 && (
        <ListGroup>
          {entry.changes.map((change) => (
            <ChangeRow key={change.field} {...describeChange(change, formatMoney)} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

function ChangeRow({ field, before, after }: AuditChange) {
  return (
    <Column accessible gap="xs" style={{ paddingHorizontal: spacing.card, paddingVertical: spacing.gap }}>
      <AppText variant="label" color="muted">
        {field}
      </AppText>
      <Row wrap gap="sm">
        {!!before && (
          <>
            <AppText
              selectable
              color="muted"
              accessibilityLabel={`from ${before} to`}
              style={{ textDecorationLine: 'line-through' }}
            >
              {before}
            </AppText>
            <Icon icon={ArrowRight} color="muted" size={15} />
          </>
        )}
        <AppText selectable variant="bodyStrong">
          {after || 'Removed'}
        </AppText>
      </Row>
    </Column>
  );
}
