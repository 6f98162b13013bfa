import type { ErrorMessages } from '@/core/api/errors';
import type { Student, StudentStatus } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';

export const statusLabels: Record<StudentStatus, string> = {
  active: 'Active',
  withdrawn: 'Withdrawn',
  graduated: 'Graduated',
};

export const genderLabels = { female: 'Female', male: 'Male', other: 'Other' };

/** An imported record can hold the student's own term, which is shown as it is. */
export function formatGender(gender: string) {
  return Object.entries(genderLabels).find(([value]) => value === gender)?.[1] ?? gender;
}

export function formatPlacement({ course, year, sectionName }: Student) {
  return joinDetails(course, `Year ${year}`, sectionName);
}

export const studentErrorMessages: ErrorMessages = {
  enquiry_closed: 'This enquiry has already been converted or marked as lost.',
  dob_too_late: 'The date of birth must be before the admission date',
  admission_date_too_late: 'Choose a date within the next year',
  admission_date_after_first_section: 'Choose a date before the student left their first section',
  student_erased: 'This student’s details were erased, so the record can’t be changed.',
  student_not_active: 'This student has already left.',
  student_already_active: 'This student has already been readmitted.',
  already_in_section: 'The student is already in this section',
  date_in_future: 'Choose today or an earlier date',
  date_before_last_change: ({ members }) => `Choose ${formatDate(String(members.lastChangeDate))} or a later date`,
};
