import { convertToWallClock, formatDate, formatDateRange, formatRelativeDate, shiftDays } from './dates';
import { formatPercentage, getInitials, matchesQuery } from './text';

const TODAY = '2026-06-10';

test('a calendar date keeps its day west of UTC', () => {
  expect(formatDate('2026-06-10')).toBe('10 Jun 2026');
});

test('shifting across a daylight saving change moves whole days', () => {
  expect(shiftDays('2026-11-01', 1)).toBe('2026-11-02');
});

test('the wall clock passes midnight at the institution’s offset', () => {
  expect(convertToWallClock('2026-06-10T18:31:00Z', 330)).toEqual({ date: '2026-06-11', time: '00:01' });
});

test.each([
  ['2026-06-09', 'Yesterday'],
  ['2026-06-08', '8 Jun'],
  ['2025-06-10', '10 Jun 2025'],
])('%s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2026-10-19', '2026-10-21', '19–21 Oct'],
  ['2026-09-30', '2026-10-02', '30 Sep – 2 Oct'],
  ['2026-12-30', '2027-01-04', '30 Dec 2026 – 4 Jan 2027'],
])('%s to %s reads "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to }, TODAY)).toBe(expected);
});

test('a missing percentage is a dash and zero is a number', () => {
  expect([formatPercentage(null), formatPercentage(0)]).toEqual(['–', '0.0%']);
});

test('initials come from the first and last word', () => {
  expect(getInitials(' zoë maria Núñez ')).toBe('ZN');
});

test.each(['MUÑ', 'mun', 'o’neill ana'])('"%s" matches Ana Muñoz O\'Neill', (query) => {
  expect(matchesQuery("Ana Muñoz O'Neill", query)).toBe(true);
});
