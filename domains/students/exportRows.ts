import type { Student } from '@/core/api/generated/endpoints';
import type { CsvCell } from '@/core/csv/encodeCsv';

import { formatGender, statusLabels } from './wording';

/** The import recognizes each of these headers, so an exported file imports again unchanged. */
const columns: Record<string, (student: Student) => CsvCell> = {
  'Admission number': (student) => student.admissionNo,
  Name: (student) => student.name,
  'Date of birth': (student) => student.dob,
  Gender: (student) => formatGender(student.gender),
  Phone: (student) => student.phone,
  Email: (student) => student.email,
  Address: (student) => student.address,
  'Guardian name': (student) => student.guardianName,
  'Guardian phone': (student) => student.guardianPhone,
  Department: (student) => student.departmentName,
  Course: (student) => student.course,
  Year: (student) => student.year,
  Section: (student) => student.sectionName,
  'Admission date': (student) => student.admissionDate,
  Status: (student) => statusLabels[student.status],
  'Left on': (student) => student.leftOn,
};

export const studentHeaders = Object.keys(columns);

export function buildStudentRows(students: Student[]): CsvCell[][] {
  return [studentHeaders, ...students.map((student) => Object.values(columns).map((getCell) => getCell(student)))];
}
