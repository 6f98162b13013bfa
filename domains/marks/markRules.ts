import { z } from 'zod';

import type { ExamTotal } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import type { ColorName } from '@/tokens/colors';

const MAX_MARKS = 10_000;
/** Below this percentage a mark is shown as low. It is the results report's lowest band. */
export const LOW_PERCENTAGE = 40;

/** Reads a mark with at most two decimals. Either separator is a decimal one, since keypads differ. */
export function parseMarks(text: string) {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(normalized) ? Number(normalized) : undefined;
}

export function selectMarkColor(percentage: number | null): ColorName {
  return percentage !== null && percentage < LOW_PERCENTAGE ? 'dangerFill' : 'primary';
}

export const maxMarksSchema = z
  .string()
  .transform((text) => parseMarks(text) ?? 0)
  .refine((maxMarks) => maxMarks > 0 && maxMarks <= MAX_MARKS, 'Enter a maximum, such as 100');

export const examLabelsSchema = z.object({
  academicYear: z.string(),
  term: createRequiredText('Enter the term, such as Semester 1', 60),
  exam: createRequiredText('Enter the exam, such as Midterm', 60),
  subject: createRequiredText('Enter the subject'),
});

export const markSchema = examLabelsSchema
  .extend({
    marks: z.string().transform(parseMarks).pipe(z.number('Enter a number, such as 42.5')),
    maxMarks: maxMarksSchema,
    version: z.number().optional(),
  })
  .refine(({ marks, maxMarks }) => maxMarks === 0 || marks <= maxMarks, {
    path: ['marks'],
    message: 'Can’t be above the maximum',
  });

type TermGroup = { title: string; exams: ExamTotal[] };

/** Groups exams, given oldest first, by year and term. Terms and their exams are returned newest first. */
export function groupExamsByTerm(exams: ExamTotal[]): TermGroup[] {
  const groupsByKey = new Map<string, TermGroup>();
  for (const exam of [...exams].reverse()) {
    const title = joinDetails(exam.term, exam.academicYear);
    const group = groupsByKey.get(title.toLowerCase()) ?? { title, exams: [] };
    group.exams.push(exam);
    groupsByKey.set(title.toLowerCase(), group);
  }
  return [...groupsByKey.values()];
}
