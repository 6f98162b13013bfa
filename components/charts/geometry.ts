/** A null value keeps its position on the axis and draws nothing. */
export type ChartPoint = { key: string; label: string; value: number | null };

/** The value axis has three grid lines: both ends and their midpoint. */
export type Axis = { minimum: number; maximum: number };

export type Plot = {
  width: number;
  height: number;
  /** The width that each point occupies. */
  bandWidth: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
};

const roundSteps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
/** On an axis from 50, a lower value would lie along the bottom and read as zero. */
const MIN_HALF_AXIS_VALUE = 60;

function listValues(points: ChartPoint[]) {
  return points.flatMap(({ value }) => value ?? []);
}

/** An axis from zero whose grid lines are round whole numbers. */
export function fitZeroBasedAxis(points: ChartPoint[]): Axis {
  const half = Math.max(...listValues(points), 2) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = roundSteps.map((step) => step * magnitude);
  return { minimum: 0, maximum: 2 * (steps.find((step) => step >= half && Number.isInteger(step)) ?? half) };
}

/** An axis up to 100 that starts at 50 when every value and the target stay well above it. */
export function fitPercentageAxis(points: ChartPoint[], target = 100): Axis {
  return { minimum: Math.min(...listValues(points), target) >= MIN_HALF_AXIS_VALUE ? 50 : 0, maximum: 100 };
}

export function createPlot(width: number, height: number, pointCount: number, { minimum, maximum }: Axis): Plot {
  const bandWidth = width / pointCount;
  return {
    width,
    height,
    bandWidth,
    getX: (index) => (index + 0.5) * bandWidth,
    getY: (value) => height * (1 - (value - minimum) / (maximum - minimum)),
  };
}

/** The index of the point with a value that is nearest to `x`, so that a thumb can select one of 365. */
export function findNearestIndex(points: ChartPoint[], plot: Plot, x: number) {
  const distances = points.map(({ value }, index) => (value === null ? Infinity : Math.abs(plot.getX(index) - x)));
  return distances.indexOf(Math.min(...distances));
}

/** The text that a screen reader gives in place of the drawing. */
export function summarizePoints(points: ChartPoint[], formatValue: (value: number) => string) {
  const values = listValues(points);
  const describe = (value: number) => `${formatValue(value)}, ${points.find((point) => point.value === value)?.label}`;
  const highest = describe(Math.max(...values));
  return values.length === 1 ? highest : `Highest ${highest}. Lowest ${describe(Math.min(...values))}`;
}
