import type { Course, Section } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';

import { useSectionList } from './useSectionList';

function listCourses(sections: Section[]): Course[] {
  const coursesByKey = new Map(
    sections.map(({ course, departmentId, departmentName }) => [
      `${departmentId} ${course}`,
      { name: course, departmentId, departmentName },
    ]),
  );
  return [...coursesByKey.values()];
}

/** Each course once per department that has a section of it. A one-page list of sections needs no further request. */
export function useCourses(): Resource<Course[]> {
  const sections = useSectionList();
  const courses = useResource('listCourses', undefined, { skip: !sections.isPaged });
  return sections.isPaged
    ? { ...courses, data: courses.data?.items }
    : { ...sections, data: sections.data && listCourses(sections.items) };
}
