import { useMemo } from 'react';

import type { AppDispatch } from '@/core/store/store';

import type { ApiError } from './errors';
import { MAX_PAGE_LIMIT } from './fetchAllItems';
import { api } from './generated/endpoints';
import { operations } from './generated/operations';
import type { ArgsOf, ItemOf, Page, PagedQueryName, ResultOf } from './operations';
import { fetchQuery } from './requests';
import { type Resource, useCachedQuery } from './resource';
import { MAX_AGE_SECONDS } from './useResource';

/** `data` is the first page, which also holds a list's totals. */
export type PagedResource<Item, FirstPage = unknown> = Resource<FirstPage> & {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
};

type PageParam = { cursor: string; limit: number };

/** Each page doubles the list, so a change refetches few pages however far the list was scrolled. */
function getNextPageParam({ nextCursor }: Page, pages: Page[]): PageParam | null {
  const itemCount = pages.reduce((total, page) => total + page.items.length, 0);
  return nextCursor === null ? null : { cursor: nextCursor, limit: Math.min(itemCount, MAX_PAGE_LIMIT) };
}

const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, { name: PagedQueryName; args: unknown }, PageParam | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam },
      providesTags: (_result, _error, { name }) => operations[name].topics,
      async queryFn({ queryArg: { name, args }, pageParam }, { dispatch }) {
        const pageArgs = pageParam === null ? args : { ...(args as object), ...pageParam };
        try {
          return { data: await (dispatch as AppDispatch)(fetchQuery(name, pageArgs as ArgsOf<PagedQueryName>)) };
        } catch (error) {
          return { error: error as ApiError };
        }
      },
    }),
  }),
});

/** Reads a list page by page. Offline, the first page comes from the phone's cache. */
export function usePagedResource<Name extends PagedQueryName>(
  name: Name,
  args: ArgsOf<Name>,
  { skip = false } = {},
): PagedResource<ItemOf<Name>, ResultOf<Name>> {
  const query = pagedApi.useListPagesInfiniteQuery(
    { name, args },
    { skip, refetchOnMountOrArgChange: MAX_AGE_SECONDS },
  );
  const pages = query.currentData?.pages;
  const firstPage = useCachedQuery<Page>(name, args, skip, { ...query, currentData: pages?.[0] });
  const items = useMemo(
    () => (firstPage.data ? (pages ?? [firstPage.data]).flatMap((page) => page.items) : []),
    [pages, firstPage.data],
  );
  return {
    ...(firstPage as Resource<ResultOf<Name>>),
    items: items as ItemOf<Name>[],
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
