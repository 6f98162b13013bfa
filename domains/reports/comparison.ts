import { countDaysBetween, type DateRange, formatDateRange, shiftDays } from '@/core/format/dates';

/** `direction` is 1 for a rise, -1 for a fall and 0 for neither. */
export type Change = { direction: number; label: string };

/** The range of the same length that ends the day before `from`, as the server compares with. */
function getPreviousRange({ from, to }: DateRange): DateRange {
  return { from: shiftDays(from, -countDaysBetween(from, to) - 1), to: shiftDays(from, -1) };
}

/** "1–15 Oct vs 16–30 Sep". A long previous range is given by its length, which reads faster. */
export function describeComparedRanges(range: DateRange, today: string) {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const previous = dayCount > 31 ? `the ${dayCount} days before` : formatDateRange(getPreviousRange(range), today);
  return `${formatDateRange(range, today)} vs ${previous}`;
}

function describeDifference(difference: number, formatSize: (size: number) => string): Change {
  if (difference === 0) return { direction: 0, label: 'No change' };
  return {
    direction: Math.sign(difference),
    label: `${difference > 0 ? '+' : '−'}${formatSize(Math.abs(difference))}`,
  };
}

export function comparePercentages(current: number | null, previous: number | null) {
  if (current === null || previous === null) return undefined;
  return describeDifference(current - previous, (size) => `${size.toFixed(1)} pts`);
}

export function compareCounts(current: number, previous: number, formatNumber: (value: number) => string) {
  return describeDifference(current - previous, formatNumber);
}

/** A relative change, which does not exist when nothing was collected before. */
export function compareAmounts(current: number, previous: number) {
  if (previous === 0) return undefined;
  return describeDifference(Math.round((1000 * current) / previous) - 1000, (size) => `${(size / 10).toFixed(1)}%`);
}
