import fc from 'fast-check';

import { shiftDays } from '@/core/format/dates';

import { countLeaveDays, findShortfall, leaveSchema, listCharges } from './leaveRules';

const fullBalances = { allowance: 12, items: [] };

function buildDates(fromDate: string, toDate: string) {
  return { fromDate, toDate, halfDay: false };
}

const startDates = fc.integer({ min: 0, max: 3000 }).map((dayCount) => shiftDays('2024-01-01', dayCount));
const ranges = fc
  .tuple(startDates, fc.integer({ min: 0, max: 365 }))
  .map(([fromDate, spanDays]) => buildDates(fromDate, shiftDays(fromDate, spanDays)));

test('Friday to Tuesday is three days', () => {
  expect(countLeaveDays(buildDates('2026-06-12', '2026-06-16'))).toBe(3);
});

test('the day count equals a count of UTC weekdays', () => {
  fc.assert(
    fc.property(ranges, (dates) => {
      let expected = 0;
      for (const day = new Date(dates.fromDate); day <= new Date(dates.toDate); day.setUTCDate(day.getUTCDate() + 1)) {
        if (day.getUTCDay() % 6 !== 0) expected += 1;
      }
      expect(countLeaveDays(dates)).toBe(expected);
    }),
  );
});

test('the charges of all years add up to the day count', () => {
  fc.assert(
    fc.property(ranges, (dates) => {
      expect(listCharges(dates, fullBalances).reduce((total, charge) => total + charge.days, 0)).toBe(
        countLeaveDays(dates),
      );
    }),
  );
});

test('leave across New Year draws on each year’s own balance', () => {
  const balances = { allowance: 12, items: [{ year: 2026, balance: 1.5, pendingDays: 0 }] };

  expect(listCharges(buildDates('2026-12-30', '2027-01-04'), balances)).toEqual([
    { year: 2026, days: 2, balance: 1.5 },
    { year: 2027, days: 2, balance: 12 },
  ]);
});

test('a request may use the whole balance', () => {
  expect(findShortfall([{ year: 2026, days: 3, balance: 3 }])).toBeUndefined();
});

test('a half day is sent as one date', () => {
  const values = { type: 'sick', fromDate: '2026-06-15', toDate: '2026-06-19', halfDay: true, reason: 'Dentist' };

  expect(leaveSchema.parse(values).toDate).toBe('2026-06-15');
});

test('a half day on a Saturday is refused', () => {
  const values = { type: 'sick', fromDate: '2026-06-13', toDate: '2026-06-15', halfDay: true, reason: 'Dentist' };

  expect(leaveSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['fromDate'] }]);
});
