import { getCalendars, getLocales } from 'expo-localization';

import { addDepartment, deriveAcademicYear } from './institutionRules';
import { listNumberFormatOptions, listTimeZoneOptions, readPhoneRegion } from './region';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  [6, new Date(2026, 5, 1), { name: '2026-27', start: '2026-06-01' }],
  [6, new Date(2026, 4, 31), { name: '2025-26', start: '2025-06-01' }],
  [1, new Date(2026, 11, 31), { name: '2026', start: '2026-01-01' }],
])('the year that starts in month %i contains %s', (startMonth, today, expected) => {
  expect(deriveAcademicYear(startMonth, today)).toEqual(expected);
});

test.each(['', '  ', ' physics '])('the department "%s" is not added beside Physics', (name) => {
  expect(addDepartment(['Physics'], name)).toEqual(['Physics']);
});

test('the region comes from the phone, with the current name of its zone', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en', regionCode: 'IN', currencyCode: 'INR' }] as never);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Calcutta' }] as never);

  expect(readPhoneRegion()).toEqual({ timeZone: 'Asia/Kolkata', currency: 'INR', numberLocale: 'en-IN' });
});

test('a selected zone outside the list is still offered', () => {
  expect(listTimeZoneOptions('Etc/GMT+3')).toContainEqual({ value: 'Etc/GMT+3', label: 'Etc/GMT+3' });
});

test('the selected locale replaces the preset that writes numbers alike', () => {
  const matches = listNumberFormatOptions('en-GB').filter(({ label }) => label === '1,234,567.89');

  expect(matches).toEqual([{ value: 'en-GB', label: '1,234,567.89' }]);
});
