import type { Section } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';

/** The sections that list the member as faculty. */
export function useStaffSections(staffId: string): Resource<Section[]> {
  const sections = useResource('listSections', undefined);
  return { ...sections, data: sections.data?.items.filter((section) => section.facultyIds.includes(staffId)) };
}
