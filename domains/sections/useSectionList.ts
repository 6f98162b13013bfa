import type { ListSectionsArgs, Section, SectionList } from '@/core/api/generated/endpoints';
import { type PagedResource, usePagedResource } from '@/core/api/usePagedResource';
import { matchesQuery } from '@/core/format/text';

type Filter = Omit<ListSectionsArgs, 'cursor'>;

export type SectionListResource = PagedResource<Section, SectionList> & {
  /** True when the first page is not the whole list. */
  isPaged: boolean;
};

/** Repeats the filters of listSections. */
function matchesFilter(section: Section, { q, departmentId, year, course, facultyId }: Filter) {
  return (
    (!q || matchesQuery(`${section.label} ${section.departmentName}`, q)) &&
    (!departmentId || section.departmentId === departmentId) &&
    (!year || section.year === year) &&
    (!course || section.course === course) &&
    (!facultyId || section.facultyIds.includes(facultyId))
  );
}

/**
 * The sections that match `filter`. When one page holds all of the college's sections, that page is
 * filtered on the phone, at once and offline. Otherwise the server filters.
 */
export function useSectionList(filter: Filter = {}, { skip = false } = {}): SectionListResource {
  const all = usePagedResource('listSections', {}, { skip });
  const filtersOnServer = !!all.data?.nextCursor;
  // An empty route parameter is no filter, and the server would refuse it as an id.
  const args = { ...filter, departmentId: filter.departmentId || undefined };
  const matches = usePagedResource('listSections', args, { skip: !filtersOnServer });
  if (filtersOnServer) return { ...matches, isPaged: !!matches.data?.nextCursor };

  const items = all.items.filter((section) => matchesFilter(section, filter));
  return { ...all, data: all.data && { items, nextCursor: null, totalCount: items.length }, items, isPaged: false };
}
