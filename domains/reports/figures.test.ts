import { listRangePresets } from '@/components/controls/rangePresets';

import { compareAmounts, comparePercentages, describeComparedRanges } from './comparison';
import { formatFileName } from './csvSources';
import { abbreviateNumber, createMonthPoints, sumCountsByMonth } from './timeSeries';

test('the previous range has the same length and ends the day before', () => {
  expect(describeComparedRanges({ from: '2026-10-01', to: '2026-10-15' }, '2026-10-15')).toBe('1–15 Oct vs 16–30 Sep');
});

test('percentages differ in points', () => {
  expect(comparePercentages(87.6, 88.8)).toEqual({ direction: -1, label: '−1.2 pts' });
});

test('a missing percentage has no comparison', () => {
  expect(comparePercentages(87.6, null)).toBeUndefined();
});

test('amounts differ in percent', () => {
  expect(compareAmounts(2000, 1600)).toEqual({ direction: 1, label: '+25.0%' });
});

test('an amount has no comparison with zero', () => {
  expect(compareAmounts(2000, 0)).toBeUndefined();
});

test('the first and last month stay within the report', () => {
  const months = [
    { date: '2026-09-20', value: 1 },
    { date: '2026-10-01', value: 2 },
  ];

  expect(createMonthPoints(months, '2026-10-15').map((point) => point.range)).toEqual([
    { from: '2026-09-20', to: '2026-09-30' },
    { from: '2026-10-01', to: '2026-10-15' },
  ]);
});

test('a month with no counts stays on the axis', () => {
  const days = [
    { date: '2026-09-29', value: 2 },
    { date: '2026-09-30', value: 3 },
    { date: '2026-10-01', value: null },
  ];

  expect(sumCountsByMonth(days)).toEqual([
    { date: '2026-09-29', value: 5 },
    { date: '2026-10-01', value: null },
  ]);
});

test.each([
  ['en-IN', '1.5L'],
  ['en-US', '150K'],
])('150000 is abbreviated in %s as %s', (locale, expectedText) => {
  expect(abbreviateNumber(150_000, locale, String)).toBe(expectedText);
});

test('a file name has no characters that a file system refuses', () => {
  expect(formatFileName('Register B.Sc 1/A', { from: '2026-10-15', to: '2026-10-15' })).toBe(
    'register-b-sc-1-a-2026-10-15',
  );
});

test('last month is the whole of February on 31 March', () => {
  const preset = listRangePresets('2027-03-31', '2026-06-01').find(({ label }) => label === 'Last month');

  expect(preset?.range).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});
