import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { discardMarks, type OpenClass, rebaseDraft, selectUnsentDraft, submitDraft } from '../drafts';
import { convertToMarks, listChanges } from '../marks';
import { describeRefusal } from '../refusals';
import { getStatusStyle } from '../statusStyles';
import type { SubmitItem } from '../submits';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/useAction';
import { ScrollScreen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import type { AttendanceSession, AttendanceStatus } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { radii, sizes, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

type ChoiceProps = { source: string; status: AttendanceStatus | null; isSelected: boolean; onPress: () => void };

function MarkChoice({ source, status, isSelected, onPress }: ChoiceProps) {
  const colors = useColors();
  const { label, tone, icon } = getStatusStyle(status);
  const color = isSelected ? tone : 'muted';
  const selectedStyle = { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${source}: ${label}`}
      onPress={onPress}
      style={[styles.choice, isSelected ? selectedStyle : { borderColor: colors.border }]}
    >
      <AppText variant="small" color={color}>
        {source}
      </AppText>
      <Row gap="xs">
        <Icon icon={icon} color={color} size={16} />
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

type Props = {
  openClass: OpenClass;
  saved: AttendanceSession;
  item: SubmitItem;
  header: ReactNode;
  onSubmitted: () => void;
};

/** Lets the member choose, per student, between a colleague's saved mark and their own refused one. */
export function CompareView({ openClass, saved, item, header, onSubmitted }: Props) {
  const { slotKey, students, isLocked } = openClass;
  const dispatch = useAppDispatch();
  const ownMarks = useAppSelector((state) => selectUnsentDraft(state, slotKey)?.marks);
  const changes = listChanges(saved, ownMarks ?? {}, students);
  // The saved mark is the default, so a colleague's mark changes only where the member chooses their own.
  const [ownIds, setOwnIds] = useState<string[]>([]);
  const chosenChanges = changes.filter(({ studentId }) => ownIds.includes(studentId));

  const resolution = useAction(async () => {
    if (chosenChanges.length === 0) return dispatch(discardMarks(slotKey));
    const marks = convertToMarks(chosenChanges.map(({ studentId, after }) => ({ studentId, status: after })));
    await dispatch(rebaseDraft(slotKey, saved, marks));
    if (isLocked) return;
    await dispatch(submitDraft({ ...openClass, baseMarks: convertToMarks(saved.entries) }));
    onSubmitted();
  });

  const changeCount = pluralize(chosenChanges.length, 'change');
  const changeLabel = isLocked ? `Continue with ${changeCount}` : `Save ${changeCount}`;
  const footer = (
    <Button
      label={chosenChanges.length === 0 ? 'Keep the saved marks' : changeLabel}
      isBusy={resolution.isBusy}
      onPress={resolution.run}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <Notice tone="warning" message={describeRefusal(item, saved)} />
      {changes.length > 0 && (
        <>
          <Row spread wrap gap="none">
            <AppText role="heading" variant="heading">
              Choose a mark for each
            </AppText>
            <Button
              variant="link"
              label="Use all mine"
              onPress={() => setOwnIds(changes.map(({ studentId }) => studentId))}
            />
          </Row>
          <ListGroup>
            {changes.map(({ studentId, studentName, before, after }) => (
              <Column key={studentId} role="radiogroup" aria-label={studentName} gap="sm" style={styles.student}>
                <AppText variant="bodyStrong">{studentName}</AppText>
                <Row gap="sm" align="stretch">
                  <MarkChoice
                    source="Saved"
                    status={before}
                    isSelected={!ownIds.includes(studentId)}
                    onPress={() => setOwnIds(ownIds.filter((id) => id !== studentId))}
                  />
                  <MarkChoice
                    source="Yours"
                    status={after}
                    isSelected={ownIds.includes(studentId)}
                    onPress={() => setOwnIds([...ownIds, studentId])}
                  />
                </Row>
              </Column>
            ))}
          </ListGroup>
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  student: { padding: 14 },
  choice: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
});
