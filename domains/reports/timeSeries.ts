import type { ChartPoint } from '@/components/charts/geometry';
import { type DateRange, formatDate, getMonthRange } from '@/core/format/dates';

export type DatedValue = { date: string; value: number | null };
export type PeriodPoint = ChartPoint & { range: DateRange };

const compactUnits = {
  indian: [
    { size: 1e7, suffix: 'Cr' },
    { size: 1e5, suffix: 'L' },
    { size: 1e3, suffix: 'K' },
  ],
  international: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
};

function spansYears(values: DatedValue[]) {
  return values[0]?.date.slice(0, 4) !== values.at(-1)?.date.slice(0, 4);
}

export function createDayPoints(days: DatedValue[]): PeriodPoint[] {
  const pattern = spansYears(days) ? 'd MMM yyyy' : 'd MMM';
  return days.map(({ date, value }) => ({
    key: date,
    label: formatDate(date, pattern),
    value,
    range: { from: date, to: date },
  }));
}

/** Each month is dated by its first day within the report, and ends no later than `lastDate`. */
export function createMonthPoints(months: DatedValue[], lastDate: string): PeriodPoint[] {
  const pattern = spansYears(months) ? 'MMM yyyy' : 'MMM';
  return months.map(({ date, value }) => {
    const monthEnd = getMonthRange(date).to;
    const range = { from: date, to: monthEnd < lastDate ? monthEnd : lastDate };
    return { key: date, label: formatDate(date, pattern), value, range };
  });
}

/** For counts only: the server sums amounts. */
export function sumCountsByMonth(days: DatedValue[]): DatedValue[] {
  const months = new Map<string, DatedValue>();
  for (const { date, value } of days) {
    const month = months.get(date.slice(0, 7)) ?? { date, value: null };
    months.set(date.slice(0, 7), { ...month, value: value === null ? month.value : (month.value ?? 0) + value });
  }
  return [...months.values()];
}

/** "1.5L" or "150K". Hermes on iOS has no compact notation. */
export function abbreviateNumber(value: number, locale: string, formatNumber: (value: number) => string) {
  const unit = compactUnits[locale.endsWith('-IN') ? 'indian' : 'international'].find(({ size }) => value >= size);
  return unit ? formatNumber(value / unit.size) + unit.suffix : formatNumber(value);
}
