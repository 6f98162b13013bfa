import type { ErrorMessages } from '@/core/api/errors';
import { pluralize } from '@/core/format/text';
import { describeWeeklyPeriods } from '@/domains/timetable/week';

/** "3 sections and 1 staff member", leaving out a count of zero. */
function joinCounts(...counts: [count: unknown, noun: string, plural?: string][]) {
  return counts
    .filter(([count]) => Number(count) > 0)
    .map(([count, noun, plural]) => pluralize(Number(count), noun, plural))
    .join(' and ');
}

export const departmentErrorMessages: ErrorMessages = {
  department_name_taken: 'There is already a department with this name',
  department_in_use: ({ members }) =>
    `This department can’t be deleted while it has ${joinCounts([members.sectionCount, 'section'], [members.staffCount, 'staff member'])}. Move them first.`,
};

export const sectionErrorMessages: ErrorMessages = {
  section_name_taken: 'This course and year already have a section with this name',
  faculty_not_eligible: 'Someone here is deactivated or in HR, so they can’t be added',
  faculty_in_timetable: ({ members }) =>
    `${members.facultyName} teaches ${describeWeeklyPeriods(Number(members.slotCount))} here. Hand those over in the timetable first.`,
  section_in_use: ({ members }) =>
    `This section can’t be deleted: it holds the records of ${joinCounts([members.studentCount, 'student'], [members.sessionCount, 'marked class', 'marked classes'])}.`,
};
