import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ComponentProps, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedStyle, useScrollOffset } from 'react-native-reanimated';

import { AppText } from '@/components/base/AppText';
import { Touchable } from '@/components/base/Touchable';
import { type Refreshable, useRefreshControl } from '@/components/layout/useRefreshControl';
import type { AttendanceRegister, RegisterRow } from '@/core/api/generated/endpoints';
import { formatDate, listDates } from '@/core/format/dates';
import { formatPercentage } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';
import { radii, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';

import { formatAttendedClasses, getDayTone, getStandingTone } from './standing';

const NAME_WIDTH = 132;
const DAY_WIDTH = 38;
/** The columns have fixed widths, so their text grows less than elsewhere. */
const MAX_TEXT_SCALE = 1.2;

type PinnedStyle = ComponentProps<typeof Animated.View>['style'];

function DayCell({
  attendedCount = 0,
  entryCount = 0,
  date,
}: {
  attendedCount?: number;
  entryCount?: number;
  date: string;
}) {
  const styles = useStyles();
  const colors = useColors();
  if (entryCount === 0) return <View style={styles.cell} />;
  const tone = getDayTone({ attendedCount, entryCount });
  return (
    <View style={[styles.cell, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText
        variant="badge"
        color={tone}
        aria-label={`${date}: ${attendedCount} of ${entryCount}`}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {attendedCount}/{entryCount}
      </AppText>
    </View>
  );
}

function StudentRow({
  row,
  dateLabels,
  pinnedStyle,
}: {
  row: RegisterRow;
  dateLabels: string[];
  pinnedStyle: PinnedStyle;
}) {
  const styles = useStyles();
  const { attendanceTarget } = useMe().institution;
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.name, pinnedStyle]}>
        <Touchable
          aria-label={`${row.name}, ${formatAttendedClasses(row)}`}
          onPress={() => router.push(`/students/${row.studentId}?tab=attendance`)}
          style={styles.nameTarget}
        >
          <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {row.name}
          </AppText>
          <AppText
            variant="badge"
            color={getStandingTone(row.percentage, attendanceTarget)}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {formatPercentage(row.percentage)}
          </AppText>
        </Touchable>
      </Animated.View>
      {dateLabels.map((date, index) => (
        <DayCell
          key={index}
          date={date}
          attendedCount={row.attendedCounts[index]}
          entryCount={row.entryCounts[index]}
        />
      ))}
    </View>
  );
}

/** Students × days. The names and the dates stay in view while the other direction scrolls. */
export function RegisterGrid({ register, refreshes }: { register: AttendanceRegister; refreshes: Refreshable }) {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.value }] }));
  const dates = useMemo(() => listDates(register), [register]);
  const dateLabels = useMemo(() => dates.map((date) => formatDate(date, 'd MMMM')), [dates]);
  return (
    <View style={styles.frame}>
      <Animated.ScrollView ref={scrollRef} horizontal bounces={false} scrollEventThrottle={1}>
        <View style={{ width: NAME_WIDTH + dates.length * DAY_WIDTH + spacing.sm }}>
          <View aria-hidden style={[styles.row, styles.header]}>
            <Animated.View style={[styles.name, pinnedStyle]}>
              <AppText variant="label" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                Student
              </AppText>
            </Animated.View>
            {dates.map((date) => (
              <View key={date} style={styles.cell}>
                <AppText variant="small" color="muted" allowFontScaling={false}>
                  {formatDate(date, 'EEEEE')}
                </AppText>
                <AppText variant="badge" allowFontScaling={false}>
                  {formatDate(date, 'd')}
                </AppText>
              </View>
            ))}
          </View>
          <FlashList
            data={register.students}
            keyExtractor={(row) => row.studentId}
            renderItem={({ item }) => <StudentRow row={item} dateLabels={dateLabels} pinnedStyle={pinnedStyle} />}
            refreshControl={useRefreshControl(refreshes)}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { height: 48, flexDirection: 'row', alignItems: 'center' },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  name: {
    zIndex: 1,
    width: NAME_WIDTH - 2,
    marginRight: 2,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  nameTarget: { flex: 1, justifyContent: 'center' },
  cell: {
    width: DAY_WIDTH - 4,
    height: 36,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
}));
