import { z } from 'zod';

import type { MarkSheetEntry, MarkSheetRow } from '@/core/api/generated/endpoints';
import { createRequiredText } from '@/core/forms/fieldSchemas';

import { examLabelsSchema, maxMarksSchema, parseMarks } from './markRules';

const DRAFT_KEY_PREFIX = 'markSheet.';
const DEFAULT_MAXIMUM = 100;

export const sheetSelectionSchema = examLabelsSchema.extend({ sectionId: createRequiredText('Choose a section') });

export type SheetSelection = z.output<typeof sheetSelectionSchema>;

/** What was typed for a student, and the version of their stored mark at that time. */
const rowEditSchema = z.object({ text: z.string(), version: z.number() });

/** `edits` holds only the rows that were typed in, so a draft never restores an outdated mark. */
const sheetValuesSchema = z.object({ maxMarks: maxMarksSchema, edits: z.record(z.string(), rowEditSchema.nullish()) });

export type SheetValues = z.input<typeof sheetValuesSchema>;
export type SheetChanges = { maxMarks: number; entries: MarkSheetEntry[] };

export function createSheetDraftKey({ sectionId, academicYear, term, exam, subject }: SheetSelection) {
  return DRAFT_KEY_PREFIX + JSON.stringify({ sectionId, academicYear, term, exam, subject });
}

export function listDraftSelections(draftKeys: string[]): SheetSelection[] {
  return draftKeys
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .map((key) => JSON.parse(key.slice(DRAFT_KEY_PREFIX.length)));
}

export function formatStoredMarks(row: MarkSheetRow) {
  return String(row.marks ?? '');
}

/** The maximum that most of the stored marks have. */
export function findUsualMaximum(rows: MarkSheetRow[]) {
  const maxima = rows.flatMap((row) => row.maxMarks ?? []);
  const countRows = (maximum: number) => maxima.filter((other) => other === maximum).length;
  return [...new Set(maxima)].sort((first, second) => countRows(second) - countRows(first))[0] ?? DEFAULT_MAXIMUM;
}

export function createSheetValues(rows: MarkSheetRow[]): SheetValues {
  return {
    maxMarks: String(findUsualMaximum(rows)),
    edits: Object.fromEntries(rows.map((row) => [row.studentId, null])),
  };
}

/** Outputs the edited rows, and with a new maximum also every row that has a mark. A blank becomes null. */
export function createSheetSchema(rows: MarkSheetRow[]) {
  return sheetValuesSchema.transform(({ maxMarks, edits }, context): SheetChanges => {
    const hasNewMaximum = maxMarks !== findUsualMaximum(rows);
    const entries = rows.flatMap((row) => {
      const { studentId } = row;
      const edit = edits[studentId];
      if (!edit && !(hasNewMaximum && row.marks !== null)) return [];
      const text = edit?.text.trim() ?? formatStoredMarks(row);
      const marks = text === '' ? null : parseMarks(text);
      if (marks !== undefined && (marks ?? 0) <= maxMarks)
        return { studentId, marks, version: edit?.version ?? row.version };
      context.addIssue({
        code: 'custom',
        path: ['edits', studentId],
        message: `Enter 0 to ${maxMarks}, or leave it blank`,
      });
      return [];
    });
    return { maxMarks, entries };
  });
}
