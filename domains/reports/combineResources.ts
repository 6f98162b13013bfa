import type { Resource } from '@/core/api/resource';

/** One resource that has data once all of its parts do, and is as old as its oldest part. */
export function combineResources<Data extends Record<string, unknown>>(resources: {
  [Key in keyof Data]: Resource<Data[Key]>;
}): Resource<Data> {
  const entries = Object.entries<Resource<unknown>>(resources);
  const parts = entries.map(([, part]) => part);
  const isLoaded = parts.every((part) => part.data !== undefined);
  return {
    data: isLoaded ? (Object.fromEntries(entries.map(([key, part]) => [key, part.data])) as Data) : undefined,
    error: parts.find((part) => part.error)?.error,
    fetchedAt: isLoaded ? Math.min(...parts.flatMap((part) => part.fetchedAt ?? [])) : undefined,
    isFetching: parts.some((part) => part.isFetching),
    isRefreshing: parts.some((part) => part.isRefreshing),
    refresh: () => parts.forEach((part) => part.refresh()),
  };
}
