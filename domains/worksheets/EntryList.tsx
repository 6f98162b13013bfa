import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Presentation from 'lucide-react-native/icons/presentation';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { IconButton } from '@/components/controls/IconButton';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { ListGroup } from '@/components/lists/ListGroup';
import { joinDetails } from '@/core/format/text';
import { spacing } from '@/tokens/layout';

import { type DraftEntry, formatHours } from './worksheetRules';

type Props = { entries: DraftEntry[]; onEdit?: (index: number) => void; onRemove?: (index: number) => void };

/** The hours move from the badge to the caption where a remove button or large text needs the width. */
function EntryContent({ entry, isEditable }: { entry: DraftEntry; isEditable?: boolean }) {
  const hasBadge = !useHasLargeText() && !isEditable;
  const caption = joinDetails(!hasBadge && formatHours(entry.hours), entry.taskTitle);
  return (
    <>
      <IconTile
        icon={entry.taskId ? ListChecks : entry.sessionId ? Presentation : Clock}
        tone={entry.taskId ? 'success' : 'primary'}
      />
      <Column gap="none" grow>
        <AppText variant="bodyStrong">{entry.activity}</AppText>
        {!!caption && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </Column>
      {hasBadge && <Badge label={formatHours(entry.hours)} />}
    </>
  );
}

/** Shows each activity in full, since a submitted entry opens nothing. */
export function EntryList({ entries, onEdit, onRemove }: Props) {
  return (
    <ListGroup>
      {entries.map((entry, index) => (
        <Row key={index} gap="none">
          {onEdit ? (
            <Touchable style={[styles.entry, styles.editable]} onPress={() => onEdit(index)}>
              <EntryContent isEditable entry={entry} />
            </Touchable>
          ) : (
            <View accessible style={styles.entry}>
              <EntryContent entry={entry} />
            </View>
          )}
          {onRemove && <IconButton plain icon={X} label={`Remove ${entry.activity}`} onPress={() => onRemove(index)} />}
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
  },
  editable: { paddingRight: 0 },
});
