import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { type OpenClass, selectStatus } from '../drafts';
import { getStatusStyle } from '../statusStyles';
import { AppText } from '@/components/base/AppText';
import { Avatar } from '@/components/base/Avatar';
import { Icon } from '@/components/base/Icon';
import { Column } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import type { RosterStudent } from '@/core/api/generated/endpoints';
import { useAppSelector } from '@/core/store/hooks';
import { radii, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

const PRESSED_SCALE = 0.88;

type Props = { openClass: OpenClass; student: RosterStudent; onCycle: (studentId: string) => void };

/** Subscribes to its own student's status, so a tap re-renders no other row. */
export const RosterRow = memo(function RosterRow({ openClass, student, onCycle }: Props) {
  const { label, tone, icon } = getStatusStyle(useAppSelector((state) => selectStatus(state, openClass, student.id)));
  const backgroundColor = useColors()[`${tone}Tint`];
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const Container = openClass.canMark ? Touchable : View;
  const statusScale = useSharedValue(1);
  const statusScaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: statusScale.get() }] }));

  // A press starts the animation, so a recycled row does not play it. Reanimated skips it when the system reduces motion.
  function cycleStatus() {
    onCycle(student.id);
    statusScale.set(withSequence(withTiming(PRESSED_SCALE, { duration: 60 }), withTiming(1, { duration: 140 })));
  }
  const pressProps = { onPress: cycleStatus, accessibilityHint: 'Cycles Present, Absent and Late' };
  return (
    <Container
      accessible
      aria-label={`${student.name}, ${label}`}
      {...(openClass.canMark && pressProps)}
      style={[styles.row, hasLargeText && styles.stackedRow]}
    >
      {!isNarrow && <Avatar name={student.name} tone="neutral" />}
      <Column gap="none" grow={!hasLargeText}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {student.name}
        </AppText>
        <AppText variant="mono" color="muted">
          {student.admissionNo}
        </AppText>
      </Column>
      <Animated.View style={[styles.status, { backgroundColor }, statusScaleStyle]}>
        <Icon icon={icon} color={tone} size={16} />
        <AppText variant="captionStrong" color={tone}>
          {label}
        </AppText>
      </Animated.View>
    </Container>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingHorizontal: 14, paddingVertical: 11 },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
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
