import PartyPopper from 'lucide-react-native/icons/party-popper';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import type { PeriodTime, TimetableSlot } from '@/core/api/generated/endpoints';
import { radii, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

import type { GetSlotColor } from './slotColors';
import { describeClassCount, findSlot, getWeekdayName } from './week';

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
  return (
    <Card style={styles.card}>
      <Row testID="weekday-columns" role="tablist" gap="none" align="stretch">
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
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                style={styles.name}
              >
                {getWeekdayName(weekday).slice(0, 3)}
              </AppText>
              {dayOfMonth && (
                <AppText
                  variant="heading"
                  color={isSelected ? 'primary' : 'text'}
                  align="center"
                  maxFontSizeMultiplier={1.2}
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
  card: { padding: spacing.sm },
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
