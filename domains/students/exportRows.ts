import type { Student } from '@/core/api/generated/endpoints';
import { buildRows, type Columns } from '@/core/csv/buildRows';

import { formatGender, statusLabels } from './wording';

/** The import recognizes each of these headers, so an exported file imports again unchanged. */
const columns: Columns<Student> = {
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

export function buildStudentRows(students: Student[]) {
  return buildRows(columns, students);
}
