import { describeClassProgress, describeEarliestLeave } from './descriptions';

test.each([
  [{ markedCount: 0, waitingCount: 0, upcomingCount: 0 }, 'No classes today.'],
  [{ markedCount: 0, waitingCount: 0, upcomingCount: 6 }, '6 classes to come.'],
  [{ markedCount: 38, waitingCount: 4, upcomingCount: 6 }, '38 of 42 classes so far marked. 4 waiting.'],
])('class progress %o reads "%s"', (summary, expected) => {
  expect(describeClassProgress(summary)).toBe(expected);
});

test.each([
  ['2026-06-08', 'Earliest began 8 Jun'],
  ['2026-06-11', 'Earliest starts tomorrow'],
  ['2026-06-15', 'Earliest starts Monday'],
  ['2026-06-17', 'Earliest starts 17 Jun'],
])('on 10 June, leave from %s reads "%s"', (date, expected) => {
  expect(describeEarliestLeave(date, '2026-06-10')).toBe(expected);
});
