import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import type { PeriodTime, TimetableSlot } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import type { ColorName } from '@/tokens/colors';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

import type { GetSlotColor } from './slotColors';
import { findSlot } from './week';

type Props = {
  weekday: number;
  periods: PeriodTime[];
  slots: TimetableSlot[];
  getSlotColor: GetSlotColor;
  describeSlot: (slot: TimetableSlot) => string;
  /** HH:mm, when the day is today. */
  currentTime?: string;
  onPressSlot?: (slot: TimetableSlot) => void;
  onPressFreePeriod?: (period: number) => void;
};

/** One day's periods from top to bottom, each beside its times. */
export function DayTimeline({
  weekday,
  periods,
  slots,
  getSlotColor,
  describeSlot,
  currentTime,
  onPressSlot,
  onPressFreePeriod,
}: Props) {
  // With large text the times are above their period, which then has the full width.
  const hasLargeText = useHasLargeText();
  const Period = hasLargeText ? Column : Row;
  const Times = hasLargeText ? Row : Column;
  return (
    <Column gap="sm">
      {periods.map(({ period, startTime, endTime }) => {
        const slot = findSlot(slots, weekday, period);
        const isNow = currentTime !== undefined && startTime <= currentTime && currentTime < endTime;
        return (
          <Period key={period} gap={hasLargeText ? 'xs' : 'gap'}>
            <Times gap={hasLargeText ? 'gap' : 'none'} accessible aria-label={`${startTime} to ${endTime}`}>
              <AppText variant="mono" color={isNow ? 'primary' : 'text'}>
                {startTime}
              </AppText>
              <AppText variant="mono" color="muted">
                {hasLargeText ? `– ${endTime}` : endTime}
              </AppText>
            </Times>
            {slot ? (
              <ClassBlock
                slot={slot}
                detail={describeSlot(slot)}
                color={getSlotColor(slot)}
                isNow={isNow}
                onPress={onPressSlot && (() => onPressSlot(slot))}
              />
            ) : (
              <FreeBlock period={period} onPress={onPressFreePeriod && (() => onPressFreePeriod(period))} />
            )}
          </Period>
        );
      })}
    </Column>
  );
}

type ClassProps = { slot: TimetableSlot; detail: string; color: ColorName; isNow: boolean; onPress?: () => void };

function ClassBlock({ slot, detail, color, isNow, onPress }: ClassProps) {
  const styles = useStyles();
  const fillColor = useColors()[color];
  const isNarrow = useIsNarrow();
  const nowBadge = isNow && <Badge tone="primary" label="Now" />;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.block, styles.classBlock, isNow && { borderColor: fillColor }]}
    >
      <View style={[styles.tint, { backgroundColor: fillColor }]} />
      <View style={[styles.accent, { backgroundColor: fillColor }]} />
      <Column gap="none" grow>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {slot.subject}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(`Period ${slot.period}`, detail)}
        </AppText>
        {!slot.facultyCanTeach && <Badge tone="warning" icon={TriangleAlert} label="Needs a teacher" />}
        {isNarrow && nowBadge}
      </Column>
      {!isNarrow && nowBadge}
    </Container>
  );
}

function FreeBlock({ period, onPress }: { period: number; onPress?: () => void }) {
  const styles = useStyles();
  if (!onPress)
    return (
      <View style={[styles.block, styles.freeBlock]}>
        <AppText variant="caption" color="muted">
          {joinDetails(`Period ${period}`, 'Free')}
        </AppText>
      </View>
    );
  return (
    <Touchable onPress={onPress} style={[styles.block, styles.freeBlock]}>
      <Icon icon={Plus} color="primary" size={16} />
      <AppText variant="captionStrong" color="primary">
        Add period {period}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  block: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  classBlock: { paddingVertical: 10, borderColor: colors.card, backgroundColor: colors.card, overflow: 'hidden' },
  freeBlock: { borderStyle: 'dashed', borderColor: colors.border },
  tint: { position: 'absolute', inset: 0, opacity: 0.1 },
  accent: { alignSelf: 'stretch', width: 4, borderRadius: 2 },
}));
