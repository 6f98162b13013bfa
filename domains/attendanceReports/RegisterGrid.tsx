import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ComponentProps, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
const ROW_HEIGHT = 48;
const MAX_NAME_WIDTH_SHARE = 0.48;

/** The grid's sizes follow the system text size. The names leave about half of the window to the days. */
function useGridSizes() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), 2);
  return {
    nameWidth: Math.min(NAME_WIDTH * scale, MAX_NAME_WIDTH_SHARE * width),
    dayWidth: DAY_WIDTH * scale,
    rowHeight: ROW_HEIGHT * scale,
  };
}

type GridSizes = ReturnType<typeof useGridSizes>;

type PinnedStyle = ComponentProps<typeof Animated.View>['style'];

function DayCell({
  attendedCount = 0,
  entryCount = 0,
  date,
  width,
}: {
  attendedCount?: number;
  entryCount?: number;
  date: string;
  width: number;
}) {
  const styles = useStyles();
  const colors = useColors();
  if (entryCount === 0)
    return (
      <View style={[styles.column, { width }]}>
        <View style={styles.noClassDot} />
      </View>
    );
  const tone = getDayTone({ attendedCount, entryCount });
  return (
    <View style={[styles.column, { width }]}>
      <View style={[styles.cell, { backgroundColor: colors[`${tone}Tint`] }]}>
        <AppText variant="badge" color={tone} aria-label={`${date}: ${attendedCount} of ${entryCount}`}>
          {attendedCount}/{entryCount}
        </AppText>
      </View>
    </View>
  );
}

function StudentRow({
  row,
  dateLabels,
  pinnedStyle,
  sizes,
}: {
  row: RegisterRow;
  dateLabels: string[];
  pinnedStyle: PinnedStyle;
  sizes: GridSizes;
}) {
  const styles = useStyles();
  const { attendanceTarget } = useMe().institution;
  return (
    <View style={[styles.row, { height: sizes.rowHeight }]}>
      <Animated.View style={[styles.name, { width: sizes.nameWidth }, pinnedStyle]}>
        <Touchable
          aria-label={`${row.name}, ${formatAttendedClasses(row)}`}
          onPress={() => router.push(`/students/${row.studentId}?tab=attendance`)}
          style={styles.nameTarget}
        >
          <AppText variant="captionStrong" numberOfLines={1}>
            {row.name}
          </AppText>
          <AppText variant="badge" color={getStandingTone(row.percentage, attendanceTarget)}>
            {formatPercentage(row.percentage)}
          </AppText>
        </Touchable>
      </Animated.View>
      {dateLabels.map((date, index) => (
        <DayCell
          key={index}
          date={date}
          width={sizes.dayWidth}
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
  const sizes = useGridSizes();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.value }] }));
  const dates = useMemo(() => listDates(register), [register]);
  const dateLabels = useMemo(() => dates.map((date) => formatDate(date, 'd MMMM')), [dates]);
  return (
    <View style={styles.frame}>
      <Animated.ScrollView ref={scrollRef} horizontal bounces={false} scrollEventThrottle={1}>
        <View style={{ width: sizes.nameWidth + dates.length * sizes.dayWidth + spacing.sm }}>
          <View aria-hidden style={[styles.row, styles.header, { height: sizes.rowHeight }]}>
            <Animated.View style={[styles.name, { width: sizes.nameWidth }, pinnedStyle]}>
              <AppText variant="label" color="muted">
                Student
              </AppText>
            </Animated.View>
            {dates.map((date) => (
              <View key={date} style={[styles.column, { width: sizes.dayWidth }]}>
                <AppText variant="small" color="muted">
                  {formatDate(date, 'EEEEE')}
                </AppText>
                <AppText variant="badge">{formatDate(date, 'd')}</AppText>
              </View>
            ))}
          </View>
          <FlashList
            data={register.students}
            keyExtractor={(row) => row.studentId}
            renderItem={({ item }) => (
              <StudentRow row={item} dateLabels={dateLabels} pinnedStyle={pinnedStyle} sizes={sizes} />
            )}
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
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  name: {
    zIndex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  nameTarget: { flex: 1, justifyContent: 'center' },
  column: { alignItems: 'center', paddingHorizontal: 2 },
  noClassDot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.border },
  cell: {
    alignSelf: 'stretch',
    paddingVertical: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
}));
