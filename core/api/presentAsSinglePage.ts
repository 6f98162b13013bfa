import type { Resource } from './resource';
import type { PagedResource } from './usePagedResource';

/** Lets PagedList virtualize `items` from a response that has no cursor. */
export function presentAsSinglePage<Item>(resource: Resource<unknown>, items: Item[]): PagedResource<Item> {
  return { ...resource, items, hasMore: false, isLoadingMore: false, loadMore: () => undefined };
}
