import { deriveProgress, deriveStatus } from './taskRules';
import { describeDueDate } from './wording';

test.each([
  [0, 'open'],
  [1, 'in_progress'],
  [99, 'in_progress'],
  [100, 'done'],
])('progress %d is %s', (progress, expectedStatus) => {
  expect(deriveStatus(progress)).toBe(expectedStatus);
});

test.each([0, 60, 100])('choosing a status from %d gives a progress that has that status', (savedProgress) => {
  for (const status of ['open', 'in_progress', 'done'] as const) {
    expect(deriveStatus(deriveProgress(status, savedProgress))).toBe(status);
  }
});

test.each([
  ['open', '2026-06-09', 'Overdue · was due 9 Jun'],
  ['open', '2026-06-10', 'Due today'],
  ['in_progress', '2026-06-15', 'Due Mon, 15 Jun'],
  ['done', '2026-06-09', 'Due 9 Jun'],
  ['cancelled', '2026-06-09', 'Due 9 Jun'],
] as const)('a task that is %s and due on %s reads "%s" on 10 June', (status, dueDate, expectedText) => {
  expect(describeDueDate({ status, dueDate }, '2026-06-10')).toBe(expectedText);
});
