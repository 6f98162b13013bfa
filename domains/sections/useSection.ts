import type { Section } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';

import { useSectionList } from './useSectionList';

/**
 * One section, from the list's loaded pages or else from getSection.
 * `data` is null when `id` is empty, or absent from a list that has one page.
 */
export function useSection(id = '', { skip = false } = {}): Resource<Section | null> {
  const sections = useSectionList({}, { skip });
  const listed = sections.items.find((section) => section.id === id);
  const needsRequest = id !== '' && !listed && sections.isPaged;
  const requested = useResource('getSection', { id }, { skip: !needsRequest });
  return needsRequest ? requested : { ...sections, data: sections.data && (listed ?? null) };
}
