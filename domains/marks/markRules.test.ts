import type { ExamTotal } from '@/core/api/generated/endpoints';

import { groupExamsByTerm, parseMarks } from './markRules';

test.each([
  ['42', 42],
  [' 42.5 ', 42.5],
  ['42,25', 42.25],
  ['.5', 0.5],
  ['', undefined],
  ['-1', undefined],
  ['1,000', undefined],
  ['1e2', undefined],
])('"%s" reads as %s', (text, expected) => {
  expect(parseMarks(text)).toBe(expected);
});

test('exams are grouped by year and term, newest first', () => {
  const exams = [
    ['2025-26', 'Semester 1', 'Final'],
    ['2026-27', 'semester 1', 'Midterm'],
    ['2026-27', 'Semester 1', 'Final'],
  ].map(([academicYear, term, exam]) => ({ academicYear, term, exam }) as ExamTotal);

  expect(groupExamsByTerm(exams).map((group) => [group.title, ...group.exams.map((total) => total.exam)])).toEqual([
    ['Semester 1 · 2026-27', 'Final', 'Midterm'],
    ['Semester 1 · 2025-26', 'Final'],
  ]);
});
