import { useResource } from '@/core/api/useResource';
import { useSection } from '@/domains/sections/useSection';
import { useSectionList } from '@/domains/sections/useSectionList';

/** The number of active students in a section, or in the college when `sectionId` is undefined. */
export function useActiveCount(sectionId: string | undefined): number | undefined {
  const sections = useSectionList();
  const section = useSection(sectionId);
  const collegeCount = useResource('countStudents', undefined, { skip: !!sectionId || !sections.isPaged });
  if (sectionId) return section.data?.studentCount;
  if (sections.isPaged) return collegeCount.data?.activeCount;
  return sections.data?.items.reduce((sum, { studentCount }) => sum + studentCount, 0);
}
