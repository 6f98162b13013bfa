import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type OpenClass, selectStatus } from '../drafts';
import { getStatusStyle } from '../statusStyles';
import { useIsNarrow } from '../useIsNarrow';
import { AppText } from '@/components/base/AppText';
import { Avatar } from '@/components/base/Avatar';
import { Icon } from '@/components/base/Icon';
import { Column } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import type { RosterStudent } from '@/core/api/generated/endpoints';
import { useAppSelector } from '@/core/store/hooks';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

type Props = { openClass: OpenClass; student: RosterStudent; onCycle: (studentId: string) => void };

/** Subscribes to its own student's status, so a tap re-renders no other row. */
export const RosterRow = memo(function RosterRow({ openClass, student, onCycle }: Props) {
  const { label, tone, icon } = getStatusStyle(useAppSelector((state) => selectStatus(state, openClass, student.id)));
  const backgroundColor = useColors()[`${tone}Tint`];
  const isNarrow = useIsNarrow();
  const Container = openClass.canMark ? Touchable : View;
  const pressProps = { onPress: () => onCycle(student.id), accessibilityHint: 'Cycles Present, Absent and Late' };
  return (
    <Container
      accessible
      aria-label={`${student.name}, ${label}`}
      {...(openClass.canMark && pressProps)}
      style={styles.row}
    >
      {!isNarrow && <Avatar name={student.name} tone="neutral" />}
      <Column gap="none" grow>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {student.name}
        </AppText>
        <AppText variant="mono" color="muted">
          {student.admissionNo}
        </AppText>
      </Column>
      <View style={[styles.status, { backgroundColor }]}>
        <Icon icon={icon} color={tone} size={16} />
        <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingHorizontal: 14, paddingVertical: 11 },
  status: {
    minWidth: 100,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.input,
  },
});
