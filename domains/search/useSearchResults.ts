import type { ArgsOf, ItemOf } from '@/core/api/operations';
import { type PagedResource, usePagedResource } from '@/core/api/usePagedResource';
import { formatShortDate } from '@/core/format/dates';
import { joinDetails, roleLabels } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

const FIRST_PAGE_LIMIT = 8;

type ListName = 'listStudents' | 'listEnquiries' | 'listStaff' | 'listTasks';

type SearchResult = { name: string; detail: string; route: string };

export type ResultGroup = {
  title: string;
  isPeople: boolean;
  resource: PagedResource<unknown>;
  results: SearchResult[];
};

/** Returns undefined when the member's role may not call the list. */
function useResultGroup<Name extends ListName>(
  name: Name,
  title: string,
  query: string | undefined,
  describeItem: (item: ItemOf<Name>) => SearchResult,
): ResultGroup | undefined {
  const isAllowed = useCan(name);
  const resource = usePagedResource(name, { q: query, limit: FIRST_PAGE_LIMIT } as ArgsOf<Name>, {
    skip: !isAllowed || !query,
  });
  if (!isAllowed) return undefined;
  return { title, isPeople: name !== 'listTasks', resource, results: resource.items.map(describeItem) };
}

/** Searches each module through its own list, so each applies its own matching and access rules. */
export function useSearchResults(query: string | undefined) {
  const today = useToday();
  return [
    useResultGroup('listStudents', 'Students', query, ({ id, name, admissionNo, sectionLabel }) => ({
      name,
      detail: joinDetails(admissionNo, sectionLabel),
      route: `/students/${id}`,
    })),
    useResultGroup('listEnquiries', 'Enquiries', query, ({ id, name, course, phone }) => ({
      name,
      detail: joinDetails(course, phone),
      route: `/enquiries/${id}`,
    })),
    useResultGroup('listStaff', 'Staff', query, ({ id, name, role, departmentName }) => ({
      name,
      detail: joinDetails(roleLabels[role], departmentName),
      route: `/staff/${id}`,
    })),
    useResultGroup('listTasks', 'Tasks', query, ({ id, title, assigneeName, dueDate }) => ({
      name: title,
      detail: joinDetails(assigneeName, `due ${formatShortDate(dueDate, today)}`),
      route: `/tasks/${id}`,
    })),
  ].filter((group) => group !== undefined);
}
