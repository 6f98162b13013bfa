import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { AppText } from '../base/AppText';
import { useHasLargeText } from '../layout/useHasLargeText';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { ChartTooltip } from './ChartTooltip';
import { NoChartData } from './NoChartData';
import { type Axis, type ChartPoint, createPlot, findNearestIndex, type Plot, summarizePoints } from './geometry';

const PLOT_HEIGHT = 112;
/** Room above and below the plot for a marker, and for half of a tick label at the default text size. */
const PLOT_INSET = 8;
const MAX_LABELLED_POINTS = 5;
const MAX_LARGE_TEXT_LABELLED_POINTS = 3;

export type ChartProps<Point extends ChartPoint> = {
  /** Names the chart for screen readers. */
  title: string;
  points: Point[];
  formatValue: (value: number) => string;
  /** A shorter form for the axis. */
  formatTick?: (value: number) => string;
  /** Makes the selected point's value a link. */
  onOpenPoint?: (point: Point) => void;
};

type Props<Point extends ChartPoint> = ChartProps<Point> & {
  axis: Axis;
  children: (plot: Plot, selectedIndex: number) => ReactNode;
};

function AxisLabel({ text, align, grow }: { text: string; align?: 'center' | 'right'; grow?: boolean }) {
  return (
    <AppText variant="small" color="muted" align={align} style={grow && { flex: 1 }}>
      {text}
    </AppText>
  );
}

function PointLabels({ points }: { points: ChartPoint[] }) {
  const showsAll = points.length <= (useHasLargeText() ? MAX_LARGE_TEXT_LABELLED_POINTS : MAX_LABELLED_POINTS);
  const labelled = showsAll
    ? points
    : [0, Math.floor((points.length - 1) / 2), -1].flatMap((index) => points.at(index) ?? []);
  const alignments = [undefined, 'center', 'right'] as const;
  return (
    <View aria-hidden style={styles.row}>
      {labelled.map((point, index) => (
        <AxisLabel key={point.key} grow text={point.label} align={showsAll ? 'center' : alignments[index]} />
      ))}
    </View>
  );
}

/** Axes, grid, selection by touch or screen reader, and the empty state. `children` draws the series. */
export function ChartFrame<Point extends ChartPoint>(props: Props<Point>) {
  const { title, points, axis, formatValue, formatTick = formatValue, onOpenPoint, children } = props;
  const colors = useColors();
  const inset = PLOT_INSET * Math.max(useWindowDimensions().fontScale, 1);
  const height = PLOT_HEIGHT + 2 * inset;
  const [width, setWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState<string>();

  const filledPoints = points.filter((point): point is Point & { value: number } => point.value !== null);
  const selected = filledPoints.find((point) => point.key === selectedKey) ?? filledPoints.at(-1);
  if (!selected) return <NoChartData />;

  const selectedIndex = points.indexOf(selected);
  const selectedText = `${selected.label} · ${formatValue(selected.value)}`;
  const plot = createPlot(width, PLOT_HEIGHT, points.length, axis);
  const ticks = [axis.maximum, (axis.minimum + axis.maximum) / 2, axis.minimum];

  const selectNearest = ({ nativeEvent }: GestureResponderEvent) =>
    setSelectedKey(points[findNearestIndex(points, plot, nativeEvent.locationX)]?.key);
  const selectNeighbour = (offset: number) =>
    setSelectedKey((filledPoints[filledPoints.indexOf(selected) + offset] ?? selected).key);

  return (
    <View style={styles.chart}>
      <ChartTooltip
        text={selectedText}
        rightOffset={width - plot.getX(selectedIndex)}
        onPress={onOpenPoint && (() => onOpenPoint(selected))}
      />
      <View style={styles.row}>
        <View aria-hidden style={[styles.ticks, { height }]}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={formatTick(tick)} />
          ))}
        </View>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View style={{ height }}>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <G transform={`translate(0 ${inset})`}>
                {ticks.map((tick) => (
                  <Line key={tick} x1={0} x2={width} y1={plot.getY(tick)} y2={plot.getY(tick)} stroke={colors.border} />
                ))}
                {children(plot, selectedIndex)}
              </G>
            </Svg>
            <View
              accessible
              role="slider"
              aria-label={`${title}. ${summarizePoints(points, formatValue)}`}
              aria-valuetext={selectedText}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent }) =>
                selectNeighbour(nativeEvent.actionName === 'increment' ? 1 : -1)
              }
              onStartShouldSetResponder={() => true}
              onResponderGrant={selectNearest}
              onResponderMove={selectNearest}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <PointLabels points={points} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: -spacing.sm },
  row: { flexDirection: 'row' },
  ticks: { justifyContent: 'space-between', paddingRight: spacing.sm },
  plot: { flex: 1 },
});
