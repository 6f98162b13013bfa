import { describeOutlook, getDayTone, getSummaryRange } from './standing';

const TODAY = '2026-10-15';
const academicYear = { from: '2026-06-01', to: '2027-05-31' };
const onTarget = { percentage: 90, isBelowTarget: false, classesNeeded: 0 };

test.each([
  [6, 'success'],
  [5, 'warning'],
  [0, 'danger'],
])('a day with %d of 6 classes attended has the tone %s', (attendedCount, expectedTone) => {
  expect(getDayTone({ attendedCount, entryCount: 6 })).toBe(expectedTone);
});

test('a student below the target is told how many classes they need', () => {
  const summary = { attendedCount: 150, entryCount: 210, percentage: 71.4, isBelowTarget: true, classesNeeded: 30 };

  expect(describeOutlook(summary, 75)).toBe('Needs the next 30 classes to reach 75%');
});

test('a student above the target is told how many absences keep them there', () => {
  expect(describeOutlook({ ...onTarget, attendedCount: 90, entryCount: 100 }, 75)).toBe(
    'Stays at 75% or more after 20 absences',
  );
});

test('a student exactly on the target is warned', () => {
  expect(describeOutlook({ ...onTarget, attendedCount: 3, entryCount: 4 }, 75)).toBe(
    'One more absence would be below 75%',
  );
});

test('a student who left this year is summarized over this year', () => {
  expect(getSummaryRange({ leftOn: '2026-09-01' }, academicYear, TODAY)).toEqual(academicYear);
});

test('a student who left before this year is summarized over their last twelve months', () => {
  expect(getSummaryRange({ leftOn: '2026-06-01' }, academicYear, TODAY)).toEqual({
    from: '2025-06-01',
    to: '2026-05-31',
  });
});

test('after an early rollover a student is summarized over the year that is still running', () => {
  expect(getSummaryRange({ leftOn: null }, { from: '2027-06-01', to: '2028-05-31' }, TODAY)).toEqual(academicYear);
});
