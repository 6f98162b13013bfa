import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { formatDate, getIsoWeekday, getMonthRange, listDates, shiftMonths } from '@/core/format/dates';
import type { Tone } from '@/tokens/colors';
import { radii, sizes } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

import { IconButton } from './IconButton';

const weekdayInitials = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** `description` is read to screen readers; `mark` is a short text under the number, so colour is not the only cue. */
export type DayState = { tone: Tone; description: string; mark?: string };

type Props = {
  /** Any date of the month to show. */
  month: string;
  onMonthChange: (month: string) => void;
  getDayState: (date: string) => DayState | undefined;
  selectedDate?: string;
  onSelectDate: (date: string) => void;
  /** The last date that the arrows can reach. */
  maximum?: string;
};

export function MonthCalendar({ month, onMonthChange, getDayState, selectedDate, onSelectDate, maximum }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const range = getMonthRange(month);
  return (
    <View>
      <Row gap="none" style={styles.header}>
        <AppText variant="heading" role="heading" style={{ flex: 1 }}>
          {formatDate(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          plain
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onMonthChange(shiftMonths(range.from, -1))}
        />
        <IconButton
          plain
          icon={ChevronRight}
          label="Next month"
          disabled={maximum !== undefined && range.to >= maximum}
          onPress={() => onMonthChange(shiftMonths(range.from, 1))}
        />
      </Row>
      <View testID="weekday-columns" style={styles.grid}>
        {weekdayInitials.map((initial, index) => (
          <AppText
            key={index}
            aria-hidden
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {initial}
          </AppText>
        ))}
        <View style={{ width: `${(getIsoWeekday(range.from) - 1) * COLUMN_PERCENTAGE}%` }} />
        {listDates(range).map((date) => {
          const { tone = 'neutral', description = '', mark } = getDayState(date) ?? {};
          return (
            <Touchable
              key={date}
              aria-label={`${formatDate(date, 'd MMMM')} ${description}`.trim()}
              aria-selected={date === selectedDate}
              onPress={() => onSelectDate(date)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.day,
                  { backgroundColor: colors[`${tone}Tint`] },
                  date === selectedDate && styles.selected,
                ]}
              >
                <AppText variant="badge" color={tone} maxFontSizeMultiplier={1.3}>
                  {formatDate(date, 'd')}
                </AppText>
                {mark && (
                  <AppText variant="small" color={tone} allowFontScaling={false} style={styles.mark}>
                    {mark}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

// Slightly under 100 / 7, so rounding never wraps the seventh column.
const COLUMN_PERCENTAGE = 14.28;

const useStyles = createStyles((colors) => ({
  header: { marginTop: -8, marginRight: -10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  weekday: { width: `${COLUMN_PERCENTAGE}%`, marginBottom: 4 },
  cell: { width: `${COLUMN_PERCENTAGE}%`, height: sizes.touchTarget, padding: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
  mark: { lineHeight: 12 },
}));
