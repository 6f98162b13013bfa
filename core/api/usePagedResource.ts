import { useMemo } from 'react';

import type { AppDispatch } from '@/core/store/store';

import type { ApiError } from './errors';
import { api } from './generated/endpoints';
import { operations } from './generated/operations';
import type { ArgsOf, ItemOf, Page, PagedQueryName, ResultOf } from './operations';
import { fetchQuery } from './requests';
import { type Resource, useCachedQuery } from './resource';
import { MAX_AGE_SECONDS } from './useResource';

/** `data` is the first page, which also holds a list's totals. */
export type PagedResource<Item, FirstPage = unknown> = Resource<FirstPage> & {
  items: Item[];
  isLoadingMore: boolean;
  loadMore: () => void;
};

const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, { name: PagedQueryName; args: unknown }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      providesTags: (_result, _error, { name }) => operations[name].topics,
      async queryFn({ queryArg: { name, args }, pageParam: cursor }, { dispatch }) {
        const pageArgs = cursor === null ? args : { ...(args as object), cursor };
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
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
