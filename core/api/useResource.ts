import { api } from './generated/endpoints';
import type { ArgsOf, QueryName, ResultOf } from './operations';
import { type QueryState, type Resource, useCachedQuery } from './resource';

/** Data that is older than this is refetched when a screen opens, in case a change event was missed. */
export const MAX_AGE_SECONDS = 30;

/** Reads one operation, keeps it current, and falls back to the phone's cache. `name` must not change. */
export function useResource<Name extends QueryName>(
  name: Name,
  args: ArgsOf<Name>,
  { skip = false } = {},
): Resource<ResultOf<Name>> {
  const useQuery = api.endpoints[name].useQuery as (args: unknown, options: object) => QueryState<ResultOf<Name>>;
  return useCachedQuery(name, args, skip, useQuery(args, { skip, refetchOnMountOrArgChange: MAX_AGE_SECONDS }));
}
