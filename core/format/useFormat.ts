import { use, useMemo } from 'react';

import { useMe } from '@/core/session/MeContext';
import { ClockContext, useToday } from '@/core/session/clock';

import { convertToWallClock, formatRelativeDate } from './dates';

function createNumberFormatters(locale: string, currency: string) {
  const createMoneyFormat = (digitCount: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const [wholeFormat, fractionFormat] = [createMoneyFormat(0), createMoneyFormat(2)];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  return {
    formatMoney: (amount: number) => (Number.isInteger(amount) ? wholeFormat : fractionFormat).format(amount),
    formatNumber: (value: number) => numberFormat.format(value),
    /** Like `pluralize`, with digit grouping, for a count that can reach the thousands. */
    formatCount: (count: number, singular: string, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
  };
}

/** Formatters bound to the institution's currency, number format and time zone. Call it once per list, not per row. */
export function useFormat() {
  const { numberLocale, currency } = useMe().institution;
  const { utcOffsetMinutes } = use(ClockContext);
  const today = useToday();
  return useMemo(
    () => ({
      ...createNumberFormatters(numberLocale, currency),
      /** "10:24" */
      formatTime: (instant: string) => convertToWallClock(instant, utcOffsetMinutes).time,
      /** "Today, 10:24" or "12 Oct, 10:24" */
      formatInstant(instant: string) {
        const { date, time } = convertToWallClock(instant, utcOffsetMinutes);
        return `${formatRelativeDate(date, today)}, ${time}`;
      },
    }),
    [numberLocale, currency, utcOffsetMinutes, today],
  );
}
