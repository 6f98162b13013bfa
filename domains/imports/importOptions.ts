import { z } from 'zod';

import type { ImportField, ImportReport } from '@/core/api/generated/endpoints';

/** The query parameters of an import. An empty one is not sent. */
export const optionsSchema = z.object({
  sheet: z.string(),
  columns: z.string(),
  dateOrder: z.string(),
  sectionId: z.string(),
  admissionDate: z.string(),
  role: z.string(),
});

export type ImportOptions = z.infer<typeof optionsSchema>;

export const emptyOptions: ImportOptions = {
  sheet: '',
  columns: '',
  dateOrder: '',
  sectionId: '',
  admissionDate: '',
  role: '',
};

/** The `columns` option with `field` on one column, and taken from any other column that had it. */
export function assignColumn({ columns }: ImportReport, columnIndex: number, field: ImportField) {
  return columns
    .map((column, index) => {
      if (index === columnIndex) return field;
      return column.field === field ? 'ignored' : column.field;
    })
    .join(',');
}

/** Whether the file, or some of its rows, would be helped by one value of `field` for all. */
export function needsFallback({ missingFields, errors }: ImportReport, field: ImportField) {
  return (
    missingFields.includes(field) ||
    errors.some((error) => error.field === field && ['value_required', 'section_ambiguous'].includes(error.code))
  );
}

/** Whether the import waits for an answer, in which case the report's counts say nothing yet. */
export function hasOpenQuestion({ missingFields, ambiguousDate, dateOrder }: ImportReport) {
  return missingFields.length > 0 || (ambiguousDate !== null && dateOrder === null);
}
