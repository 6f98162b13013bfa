import { listRangePresets } from './rangePresets';

function getYearRange(today: string, academicYearStart: string) {
  return listRangePresets(today, academicYearStart).find(({ label }) => label === 'Year')?.range;
}

test('the year preset runs from the academic year’s first day to today', () => {
  expect(getYearRange('2026-10-15', '2026-06-01')).toEqual({ from: '2026-06-01', to: '2026-10-15' });
});

test('after an early rollover the year preset covers the year that is still running', () => {
  expect(getYearRange('2027-05-20', '2027-06-01')).toEqual({ from: '2026-06-01', to: '2027-05-20' });
});
