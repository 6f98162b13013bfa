import { findOfferedCourse, getEffectiveDateLimits, getLeavingDateLimits, listMissingDetails } from './rules';

const TODAY = '2026-06-10';

test('an empty email is not a missing detail', () => {
  const student = {
    dob: null,
    gender: 'male',
    phone: '9000000101',
    email: '',
    address: 'Pune',
    guardianName: 'Uma',
    guardianPhone: '',
  };

  expect(listMissingDetails(student)).toEqual(['date of birth', 'guardian’s phone']);
});

test.each([
  ['an open membership', { fromDate: '2026-06-01', untilDate: null }, '2026-06-01', TODAY],
  ['a withdrawal', { fromDate: '2026-06-01', untilDate: '2026-06-05' }, '2026-06-05', TODAY],
  ['an advance admission', { fromDate: '2026-07-01', untilDate: null }, '2026-07-01', '2026-07-01'],
])('the dates for a change after %s', (_name, membership, minimum, maximum) => {
  expect(getEffectiveDateLimits([membership], TODAY)).toEqual({ minimum, maximum });
});

test('a student can leave before a promotion that is still ahead', () => {
  const memberships = [
    { fromDate: '2026-07-01', untilDate: null },
    { fromDate: '2025-07-01', untilDate: '2026-07-01' },
  ];

  expect(getLeavingDateLimits(memberships, TODAY)).toEqual({ minimum: '2025-07-01', maximum: '2026-07-01' });
});

test.each([
  ['bsc physics', 'B.Sc Physics'],
  ['Law', ''],
])('the enquiry course %s selects "%s"', (enquiryCourse, expected) => {
  expect(findOfferedCourse([{ name: 'B.Com' }, { name: 'B.Sc Physics' }], enquiryCourse)).toBe(expected);
});
