import { z } from 'zod';

import type { ImportField, ImportReport } from '@/core/api/generated/endpoints';

/** The query parameters of an import. An empty one is not sent. */
export const optionsSchema = z.object({
  sheet: z.string(),
  /** One ImportField per column, separated by commas. */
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

/** Returns the columns' fields with `field` at `columnIndex`, and taken from any other column that had it. */
export function assignColumn(columnFields: ImportField[], columnIndex: number, field: ImportField): ImportField[] {
  return columnFields.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field ? 'ignored' : current;
  });
}

/** Whether rows name a course, year or section that the college has not set up. */
export function hasUnknownSection({ errors }: ImportReport) {
  return errors.some((error) => ['unknown_course', 'unknown_year', 'unknown_section'].includes(error.code));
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
