import { MAX_PAGE_LIMIT } from '@/core/api/fetchAllItems';
import type { Section } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useSectionList } from '@/domains/sections/useSectionList';

/** The sections that list the member as faculty. */
export function useStaffSections(staffId: string): Resource<Section[]> {
  const sections = useSectionList({ facultyId: staffId, limit: MAX_PAGE_LIMIT });
  return { ...sections, data: sections.data?.items };
}
