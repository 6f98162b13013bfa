import type { ErrorMessages } from '@/core/api/errors';
import type { ImportError, ImportErrorCode, ImportField, ImportReport } from '@/core/api/generated/endpoints';
import type { CsvCell } from '@/core/csv/encodeCsv';

export const fieldLabels: Record<ImportField, string> = {
  ignored: 'Not imported',
  admissionNo: 'Admission number',
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  dob: 'Date of birth',
  gender: 'Gender',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  guardianName: 'Guardian name',
  guardianPhone: 'Guardian phone',
  department: 'Department',
  course: 'Course',
  year: 'Year',
  section: 'Section',
  admissionDate: 'Admission date',
  status: 'Status',
  leftOn: 'Leaving date',
  role: 'Role',
};

export const TOO_LARGE_MESSAGE = 'This file is too large. Split it into files of up to 10 MB.';

export const fileErrorMessages: ErrorMessages = {
  body_too_large: TOO_LARGE_MESSAGE,
  file_too_large: TOO_LARGE_MESSAGE,
  file_too_many_rows: ({ members }) =>
    `This file has more than ${members.maxRowCount} rows. Split it into smaller files.`,
  file_too_many_columns: 'This file has more than 200 columns. Remove the ones you don’t need.',
  file_empty: 'This file has no rows under its column headings.',
  file_unreadable: 'This isn’t a spreadsheet that Rostra can read. Save it as Excel (.xlsx) or CSV UTF-8.',
  file_legacy_workbook: 'This is an old or password-protected Excel file. Save it as .xlsx or CSV, with no password.',
  file_unclosed_quote: ({ members }) => `Line ${members.line} has a quotation mark that isn’t closed properly.`,
  admission_no_taken: 'Someone took one of these admission numbers just now. Nothing was saved. Try again.',
};

const causesByCode: Record<ImportErrorCode, (value: string, context: string) => string> = {
  value_required: () => 'This is needed, and the row has none',
  value_too_long: () => 'This is too long',
  extra_cells: () => 'The row has more cells than headings. A comma may have split a value',
  invalid_date: (value) => `${value} is not a date`,
  date_order_unknown: (value) => `${value} could be day first or month first`,
  dob_too_late: (value) => `${value} is not before the admission date`,
  admission_date_too_late: () => 'The date is more than a year ahead',
  left_before_admission: (value) => `${value} is before the admission date`,
  invalid_phone: (value) => `${value} is not one phone number with 7 to 15 digits`,
  phone_rounded: (value) =>
    `The spreadsheet shortened this to ${value}. Save it as .xlsx, or format the column as text`,
  invalid_email: (value) => `${value} is not an email address`,
  invalid_year: (value) => `${value} is not a year of study from 1 to 5`,
  invalid_status: (value) => `${value} is not Active, Withdrawn or Graduated`,
  invalid_role: (value) => `${value} is not Admin, Faculty, HR or Management`,
  role_not_allowed: () => 'Only Management can invite Management',
  unknown_department: (value) => `${value} is not one of your departments`,
  unknown_course: (value) => `No section has the course ${value}`,
  unknown_year: (value, context) => `${context || 'The college'} has no section in year ${value}`,
  unknown_section: (value, context) => `${context || 'The college'} has no section ${value}`,
  section_ambiguous: (_value, context) => `More than one section fits ${context}`,
  admission_no_taken: (value, context) => `${value} belongs to ${context}`,
};

export function describeCause({ code, value, context }: ImportError) {
  return causesByCode[code](`“${value}”`, context);
}

/** The field of an error, or nothing for one that concerns the whole row. */
export function getErrorFieldLabel({ field }: ImportError) {
  return field !== 'ignored' && fieldLabels[field];
}

/** The rejected rows under their own headers, after a column that the import ignores. */
export function buildRejectedRows({ columns, errors, rejectedRows }: ImportReport): CsvCell[][] {
  const causesByRow = new Map<number, string[]>();
  for (const error of errors) {
    const cause = [getErrorFieldLabel(error), describeCause(error)].filter(Boolean).join(': ');
    causesByRow.set(error.row, [...(causesByRow.get(error.row) ?? []), cause]);
  }
  return [
    ['What to fix', ...columns.map((column) => column.header)],
    ...rejectedRows.map(({ row, cells }) => [`Row ${row}. ${causesByRow.get(row)?.join('. ')}`, ...cells]),
  ];
}
