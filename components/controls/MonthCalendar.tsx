import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Row } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { formatDate, getIsoWeekday, getMonthRange, listDates, shiftMonths } from '@/core/format/dates';
import type { Tone } from '@/tokens/colors';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

import { IconButton } from './IconButton';

const weekdayInitials = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MIN_GRID_WIDTH = weekdayInitials.length * sizes.touchTarget;
/** Under this window width the grid does not fit a card inside the screen's inset. */
const MIN_INSET_WINDOW_WIDTH = MIN_GRID_WIDTH + 2 * (spacing.screen + spacing.xs);
// Slightly under 100 / 7, so rounding never wraps the seventh column.
const COLUMN_PERCENTAGE = 14.28;

/** `description` is read to screen readers; `mark` is a short text under the number, so colour is not the only cue. */
export type DayState = { tone: Tone; description: string; mark?: string };

type Props = {
  /** Any date of the month to show. */
  month: string;
  onMonthChange: (month: string) => void;
  getDayState: (date: string) => DayState | undefined;
  selectedDate?: string;
  onSelectDate: (date: string) => void;
  /** The last date that the arrows can reach. Later days have no tile. */
  maximum?: string;
  /** A legend or notice under the days. */
  children?: ReactNode;
};

/** A card with a month's days. On a narrow phone it reaches the screen's edges, so each day is a full touch target. */
export function MonthCalendar(props: Props) {
  const { month, onMonthChange, getDayState, selectedDate, onSelectDate, maximum, children } = props;
  const isEdgeToEdge = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const styles = useStyles();
  const colors = useColors();
  const range = getMonthRange(month);
  return (
    <Card style={isEdgeToEdge && styles.edgeToEdge}>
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
      <View style={styles.grid}>
        {weekdayInitials.map((initial, index) => (
          <AppText key={index} aria-hidden variant="caption" color="muted" align="center" style={styles.weekday}>
            {initial}
          </AppText>
        ))}
        <View style={{ width: `${(getIsoWeekday(range.from) - 1) * COLUMN_PERCENTAGE}%` }} />
        {listDates(range).map((date) => {
          const { tone = 'neutral', description = '', mark } = getDayState(date) ?? {};
          const isAfterMaximum = maximum !== undefined && date > maximum;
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
                  !isAfterMaximum && { backgroundColor: colors[`${tone}Tint`] },
                  date === selectedDate && styles.selected,
                ]}
              >
                <AppText variant="badge" color={tone}>
                  {formatDate(date, 'd')}
                </AppText>
                {mark && (
                  <AppText variant="small" color={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.mark}>
                    {mark}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  edgeToEdge: { marginHorizontal: -spacing.screen, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  header: { marginTop: -spacing.sm, marginBottom: -spacing.gap, marginRight: -10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', width: '100%', minWidth: MIN_GRID_WIDTH },
  weekday: { width: `${COLUMN_PERCENTAGE}%`, marginBottom: 4 },
  cell: { width: `${COLUMN_PERCENTAGE}%`, minHeight: sizes.touchTarget, padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
  mark: { lineHeight: 12, minWidth: sizes.touchTarget - 2, textAlign: 'center' },
}));
