import { Path } from 'react-native-svg';

import { useColors } from '@/tokens/theme';

import { ChartFrame, type ChartProps } from './ChartFrame';
import { type ChartPoint, fitZeroBasedAxis, type Plot } from './geometry';

const MAX_BAR_WIDTH = 36;
const MIN_BAR_SIZE = 2;
/** Narrower bands leave no gap between bars, because it would be under a pixel. */
const MIN_GAPPED_BAND = 3;

function traceBar(plot: Plot, index: number, value: number | null, minimumWidth = 0) {
  if (value === null) return '';
  const naturalWidth = plot.bandWidth < MIN_GAPPED_BAND ? plot.bandWidth : plot.bandWidth * 0.7;
  const width = Math.max(Math.min(naturalWidth, MAX_BAR_WIDTH), minimumWidth);
  const height = Math.max(plot.height - plot.getY(value), MIN_BAR_SIZE);
  const radius = Math.min(4, width / 2, height);
  return (
    `M${plot.getX(index) - width / 2} ${plot.height}v${radius - height}q0 ${-radius} ${radius} ${-radius}` +
    `h${width - 2 * radius}q${radius} 0 ${radius} ${radius}v${height - radius}z`
  );
}

/** Vertical bars from zero. All but the selected one share a path, so 365 cost no more than 7. */
export function BarChart<Point extends ChartPoint>(props: ChartProps<Point>) {
  const colors = useColors();
  const { points } = props;
  return (
    <ChartFrame {...props} axis={fitZeroBasedAxis(points)}>
      {(plot, selectedIndex) => (
        <>
          <Path
            d={points.map(({ value }, index) => traceBar(plot, index, value)).join('')}
            fill={colors.primary}
            fillOpacity={plot.bandWidth < MIN_GAPPED_BAND ? 0.75 : 0.48}
          />
          <Path
            d={traceBar(plot, selectedIndex, points[selectedIndex]?.value ?? null, MIN_BAR_SIZE)}
            fill={colors.primary}
          />
        </>
      )}
    </ChartFrame>
  );
}
