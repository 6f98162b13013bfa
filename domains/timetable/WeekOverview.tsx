import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import type { PeriodTime, TimetableSlot } from '@/core/api/generated/endpoints';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

import type { GetSlotColor } from './slotColors';
import { describeClassCount, findSlot, getWeekdayName } from './week';

/** The screen width at which seven touch targets fit a card with its padding and border. */
const MIN_INSET_WIDTH = 7 * sizes.touchTarget + 2 * (spacing.screen + spacing.xs + 1);

/** `dayOfMonth` and `holidayName` belong to a dated week. */
type WeekDay = { weekday: number; isToday: boolean; dayOfMonth?: string; holidayName?: string };

type Props = {
  days: WeekDay[];
  periods: PeriodTime[];
  slots: TimetableSlot[];
  getSlotColor: GetSlotColor;
  selectedWeekday: number;
  onSelectWeekday: (weekday: number) => void;
};

/** The week as one column of coloured periods per day. Each column selects its day. */
export function WeekOverview({ days, periods, slots, getSlotColor, selectedWeekday, onSelectWeekday }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isEdgeToEdge = useWindowDimensions().width < MIN_INSET_WIDTH;
  const hasLargeText = useHasLargeText();
  return (
    <Card style={[styles.card, isEdgeToEdge && styles.edgeToEdge]}>
      <Row role="tablist" gap="none" align="stretch">
        {days.map(({ weekday, isToday, dayOfMonth, holidayName }) => {
          const isSelected = weekday === selectedWeekday;
          const classCount = slots.filter((slot) => slot.weekday === weekday).length;
          return (
            <Touchable
              key={weekday}
              role="tab"
              aria-selected={isSelected}
              aria-label={`${getWeekdayName(weekday)}, ${holidayName ?? describeClassCount(classCount)}`}
              onPress={() => onSelectWeekday(weekday)}
              style={[styles.day, isSelected && styles.selected]}
            >
              <AppText
                variant="badge"
                color={isSelected || isToday ? 'primary' : 'muted'}
                align="center"
                numberOfLines={1}
                style={styles.name}
              >
                {getWeekdayName(weekday).slice(0, hasLargeText ? 1 : 3)}
              </AppText>
              {dayOfMonth && (
                <AppText
                  variant={hasLargeText ? 'captionStrong' : 'heading'}
                  color={isSelected ? 'primary' : 'text'}
                  align="center"
                  style={styles.name}
                >
                  {dayOfMonth}
                </AppText>
              )}
              {holidayName ? (
                <View style={styles.holiday}>
                  <Icon icon={PartyPopper} color="warning" size={15} />
                </View>
              ) : (
                periods.map(({ period }) => {
                  const slot = findSlot(slots, weekday, period);
                  return (
                    <View key={period} style={[styles.cell, slot && { backgroundColor: colors[getSlotColor(slot)] }]} />
                  );
                })
              )}
              <View style={[styles.todayDot, isToday && { backgroundColor: colors.primary }]} />
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  edgeToEdge: { marginHorizontal: -spacing.screen, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  day: { flex: 1, gap: 3, paddingTop: spacing.sm, paddingBottom: 6, borderRadius: radii.button },
  selected: { backgroundColor: colors.primaryTint },
  name: { marginBottom: 2 },
  cell: { height: 10, marginHorizontal: 6, borderRadius: 4, backgroundColor: colors.border },
  holiday: {
    flexGrow: 1,
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.warningTint,
  },
  todayDot: { alignSelf: 'center', width: 5, height: 5, marginTop: 2, borderRadius: radii.pill },
}));
