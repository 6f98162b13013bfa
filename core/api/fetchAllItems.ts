import type { AppThunk } from '@/core/store/store';

import type { ArgsOf, ItemOf, Page, PagedQueryName } from './operations';
import { fetchQuery } from './requests';

/** The API's largest page. A picker that searches on the phone requests this many items. */
export const MAX_PAGE_LIMIT = 2000;

/** Follows `nextCursor` to the end of a list, reporting the item count after each page. */
export function fetchAllItems<Name extends PagedQueryName>(
  name: Name,
  args: ArgsOf<Name>,
  onProgress?: (itemCount: number) => void,
): AppThunk<Promise<ItemOf<Name>[]>> {
  return async (dispatch) => {
    const items: ItemOf<Name>[] = [];
    let cursor: string | undefined;
    do {
      const pageArgs = { ...(args as object), limit: MAX_PAGE_LIMIT, cursor } as ArgsOf<Name>;
      const page = (await dispatch(fetchQuery(name, pageArgs))) as Page<ItemOf<Name>>;
      items.push(...page.items);
      onProgress?.(items.length);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  };
}
