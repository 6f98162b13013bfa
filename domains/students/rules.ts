import type { Course, SectionMembership, Student } from '@/core/api/generated/endpoints';

const expectedDetails = [
  ['dob', 'date of birth'],
  ['gender', 'gender'],
  ['phone', 'phone'],
  ['address', 'address'],
  ['guardianName', 'guardian’s name'],
  ['guardianPhone', 'guardian’s phone'],
] as const;

/** The details that an admission asks for and this record lacks, in users' words. */
export function listMissingDetails(student: Student) {
  return expectedDetails.filter(([field]) => !student[field]).map(([, label]) => label);
}

/** A change is dated from the last one up to today, or exactly on a last change that is still ahead. */
export function getEffectiveDateLimits([latest]: SectionMembership[], today: string) {
  const minimum = latest?.untilDate ?? latest?.fromDate ?? today;
  return { minimum, maximum: minimum > today ? minimum : today };
}

/** A student can also leave before a move that is still ahead, such as a promotion, which cancels it. */
export function getLeavingDateLimits(memberships: SectionMembership[], today: string) {
  const limits = getEffectiveDateLimits(memberships, today);
  const earliestUnfinished = memberships.filter(({ untilDate }) => untilDate !== null && untilDate > today).at(-1);
  return earliestUnfinished ? { ...limits, minimum: earliestUnfinished.fromDate } : limits;
}

/** The offered course that an enquiry names, or the only course there is, or ''. */
export function findOfferedCourse(offeredCourses: Course[], enquiryCourse = '') {
  const buildKey = (course: string) => course.toLowerCase().replace(/[\s.]/g, '');
  const courses = [...new Set(offeredCourses.map((course) => course.name))];
  const onlyCourse = courses.length === 1 ? courses[0] : undefined;
  return courses.find((course) => buildKey(course) === buildKey(enquiryCourse)) ?? onlyCourse ?? '';
}
