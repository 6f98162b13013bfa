import { useMemo, useState } from 'react';

import { createCacheKey } from '@/core/offline/cache';
import { useAppSelector } from '@/core/store/hooks';

import { type ApiError, isApiError, isTransientError } from './errors';

/** A read with everything that a screen needs to show its state. */
export type Resource<Data> = {
  /** From the server or, until it answers, from the phone's cache. */
  data: Data | undefined;
  /** The latest request's failure. With `data` present, the data is outdated. */
  error: ApiError | undefined;
  /** The phone's clock when `data` was received. */
  fetchedAt: number | undefined;
  isFetching: boolean;
  /** True only during `refresh`, so background refetches show no spinner. */
  isRefreshing: boolean;
  refresh: () => void;
};

/** Returns `primary` with a `refresh` that also refreshes `others`, for a screen with several reads. */
export function combineRefresh<Primary extends Resource<unknown>>(primary: Primary, ...others: Resource<unknown>[]) {
  return { ...primary, refresh: () => [primary, ...others].forEach((resource) => resource.refresh()) };
}

export type QueryState<Data> = {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => Promise<unknown>;
};

const unexpectedError: ApiError = { status: 500, code: 'unknown', fields: {}, members: {} };

/** Combines a query's state with the persisted response for `name` and `args`. */
export function useCachedQuery<Data>(
  name: string,
  args: unknown,
  isSkipped: boolean,
  query: QueryState<Data>,
): Resource<Data> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const needsCache = !isSkipped && query.currentData === undefined;
  const cached = useAppSelector((state) => (needsCache ? state.cache[createCacheKey(name, args)] : undefined));
  const cachedData = useMemo(() => cached && (JSON.parse(cached.json) as Data), [cached]);

  const error = isApiError(query.error) ? query.error : query.error ? unexpectedError : undefined;
  const isRefused = error !== undefined && !isTransientError(error);
  return {
    data: isRefused ? undefined : (query.currentData ?? cachedData),
    error,
    fetchedAt: cached?.fetchedAt ?? query.fulfilledTimeStamp,
    isFetching: query.isFetching,
    isRefreshing,
    refresh() {
      if (query.isUninitialized) return;
      setIsRefreshing(true);
      void query.refetch().finally(() => setIsRefreshing(false));
    },
  };
}
