import { Circle, Line, Path } from 'react-native-svg';

import { formatPercentage } from '@/core/format/text';
import { useColors } from '@/tokens/theme';

import { ChartFrame, type ChartProps } from './ChartFrame';
import { type ChartPoint, fitPercentageAxis, type Plot } from './geometry';

const MARKER_RADIUS = 5;
const DENSE_POINT_COUNT = 90;

type Props<Point extends ChartPoint> = Omit<ChartProps<Point>, 'formatValue' | 'formatTick'> & { target?: number };
type SeriesProps = { points: ChartPoint[]; plot: Plot; selectedIndex: number; target?: number };

function Series({ points, plot, selectedIndex, target }: SeriesProps) {
  const colors = useColors();
  const positions = points.flatMap(({ value }, index) =>
    value === null ? [] : { index, x: plot.getX(index), y: plot.getY(value) },
  );
  const selected = positions.find(({ index }) => index === selectedIndex);
  // The only point of a one-point chart is drawn as a level across the plot.
  const vertices =
    points.length === 1 ? positions.flatMap(({ y }) => [0, plot.width].map((x) => ({ x, y }))) : positions;
  const line = `M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const markerInset = MARKER_RADIUS + 1;
  return (
    <>
      <Path d={`${line}V${plot.height}H${vertices[0]?.x}z`} fill={colors.primary} fillOpacity={0.13} />
      {target !== undefined && (
        <Line
          x1={0}
          x2={plot.width}
          y1={plot.getY(target)}
          y2={plot.getY(target)}
          stroke={colors.warningFill}
          strokeDasharray={[4, 4]}
        />
      )}
      <Path
        d={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={points.length > DENSE_POINT_COUNT ? 1.25 : 2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selected && (
        <Circle
          cx={Math.min(Math.max(selected.x, markerInset), plot.width - markerInset)}
          cy={selected.y}
          r={MARKER_RADIUS}
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      )}
    </>
  );
}

/** A line over a tinted area, with a dashed target. The line runs across points that have no value. */
export function PercentageChart<Point extends ChartPoint>({ target, ...chartProps }: Props<Point>) {
  const { points } = chartProps;
  return (
    <ChartFrame
      {...chartProps}
      axis={fitPercentageAxis(points, target)}
      formatValue={formatPercentage}
      formatTick={(tick) => `${tick}%`}
    >
      {(plot, selectedIndex) => <Series points={points} plot={plot} selectedIndex={selectedIndex} target={target} />}
    </ChartFrame>
  );
}
