import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { type ApiError, isApiError } from '@/core/api/errors';
import { operations } from '@/core/api/generated/operations';
import type { OperationName } from '@/core/api/operations';
import { selectAccountId, sessionEnded, sessionStarted } from '@/core/session/sessionSlice';
import type { AppThunk } from '@/core/store/store';

import { removeValues, writeValue } from './accountStorage';

// Android gives AsyncStorage 6 MB in all. These limits leave over half of it to drafts and the queue.
export const MAX_CACHE_LENGTH = 2_000_000;
const MAX_ENTRY_LENGTH = 200_000;
const MAX_PINNED_ENTRY_LENGTH = 1_000_000;

/** `json` is parsed only when a screen needs it. A pinned entry is never evicted. */
type CacheEntry = { json: string; fetchedAt: number; isPinned: boolean; responseVersion?: number };

type CacheState = Record<string, CacheEntry>;

type QuerySettledAction<Payload> = PayloadAction<
  Payload,
  string,
  { arg: { endpointName: string; originalArgs: unknown } }
>;

function getResponseVersion(endpointName: string) {
  return (operations[endpointName as OperationName] as { responseVersion?: number } | undefined)?.responseVersion;
}

/** Refuses a corrupt entry, and one that an earlier release stored in another shape. */
function isReadableEntry(pair: [string, unknown]): pair is [string, CacheEntry] {
  const [key, entry] = pair as [string, CacheEntry | null];
  const endpointName = key.slice(0, key.indexOf('('));
  return typeof entry?.json === 'string' && entry.responseVersion === getResponseVersion(endpointName);
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: {} as CacheState,
  reducers: {
    entryStored(state, { payload }: PayloadAction<{ key: string; entry: CacheEntry; evictedKeys: string[] }>) {
      for (const key of payload.evictedKeys) delete state[key];
      state[payload.key] = payload.entry;
    },
    entryRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) =>
        Object.fromEntries(Object.entries(payload.data.cache).filter(isReadableEntry)),
      )
      .addCase(sessionEnded, () => ({})),
});

export function createCacheKey(endpointName: string, queryArgs: unknown) {
  return defaultSerializeQueryArgs({ endpointName, queryArgs, endpointDefinition: undefined as never });
}

export function isQueryFulfilled(action: UnknownAction): action is QuerySettledAction<unknown> {
  return action.type === 'api/executeQuery/fulfilled';
}

/** Matches a read whose record is gone or no longer the member's to see. */
export function isQueryRefused(action: UnknownAction): action is QuerySettledAction<ApiError> {
  const { type, payload } = action;
  return type === 'api/executeQuery/rejected' && isApiError(payload) && [403, 404].includes(payload.status ?? 0);
}

/** Returns the keys of the oldest unpinned entries that exceed MAX_CACHE_LENGTH. */
function listEvictedKeys(entries: CacheState) {
  const byPriority = Object.entries(entries).sort(
    ([, first], [, second]) => Number(second.isPinned) - Number(first.isPinned) || second.fetchedAt - first.fetchedAt,
  );
  let totalLength = 0;
  return byPriority
    .filter(([key, entry]) => {
      totalLength += key.length + entry.json.length;
      return totalLength > MAX_CACHE_LENGTH;
    })
    .map(([key]) => key);
}

/** Keeps a response for offline use. Searches and pages after the first are not kept. */
export function persistResponse(endpointName: string, args: unknown, data: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const key = createCacheKey(endpointName, args);
    // A response that arrives after the account changed has no entry in the reset API state.
    if (!getState().api.queries[key]) return;
    const { q: searchQuery, cursor } = (args ?? {}) as { q?: string; cursor?: string };
    if (!accountId || !(endpointName in operations) || searchQuery || cursor) return;

    const isPinned: boolean = operations[endpointName as OperationName].isPinned;
    const entry = {
      json: JSON.stringify(data),
      fetchedAt: Date.now(),
      isPinned,
      responseVersion: getResponseVersion(endpointName),
    };
    if (entry.json.length > (isPinned ? MAX_PINNED_ENTRY_LENGTH : MAX_ENTRY_LENGTH)) return;

    const evictedKeys = listEvictedKeys({ ...getState().cache, [key]: entry });
    dispatch(cacheSlice.actions.entryStored({ key, entry, evictedKeys }));
    // A failed write costs only the offline copy of a response that the screen already shows.
    await Promise.allSettled([
      removeValues('cache', accountId, evictedKeys),
      writeValue('cache', accountId, key, entry),
    ]);
  };
}

export function removeResponse(endpointName: string, args: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const key = createCacheKey(endpointName, args);
    if (!accountId || !getState().cache[key]) return;
    dispatch(cacheSlice.actions.entryRemoved(key));
    await removeValues('cache', accountId, [key]);
  };
}
