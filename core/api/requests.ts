import type {
  ApiEndpointMutation,
  ApiEndpointQuery,
  BaseQueryFn,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';

import type { AppThunk } from '@/core/store/store';

import { type ApiRequest, baseApi } from './baseApi';
import { api } from './generated/endpoints';
import type { ArgsOf, MutationName, QueryName, ResultOf } from './operations';

type AnyQuery = ApiEndpointQuery<QueryDefinition<unknown, BaseQueryFn, string, unknown, 'api'>, never>;
type AnyMutation = ApiEndpointMutation<MutationDefinition<unknown, BaseQueryFn, string, unknown, 'api'>, never>;

// TypeScript cannot relate `api.endpoints[name]` to `ArgsOf<Name>` for a generic name, hence the casts.

/** Fetches once. It rejects with an ApiError. */
export function fetchQuery<Name extends QueryName>(name: Name, args: ArgsOf<Name>): AppThunk<Promise<ResultOf<Name>>> {
  const endpoint = api.endpoints[name] as unknown as AnyQuery;
  return async (dispatch) => {
    // The subscription keeps a change event from evicting the response before it is read.
    const request = dispatch(endpoint.initiate(args, { forceRefetch: true }));
    try {
      return (await request.unwrap()) as ResultOf<Name>;
    } finally {
      request.unsubscribe();
    }
  };
}

/** Sends a write outside a component. It rejects with an ApiError. */
export function sendMutation<Name extends MutationName>(
  name: Name,
  args: ArgsOf<Name>,
): AppThunk<Promise<ResultOf<Name>>> {
  const endpoint = api.endpoints[name] as unknown as AnyMutation;
  return (dispatch) => dispatch(endpoint.initiate(args, { track: false })).unwrap() as Promise<ResultOf<Name>>;
}

const transferApi = baseApi.injectEndpoints({
  endpoints: (build) => ({ transferFile: build.mutation<unknown, ApiRequest>({ query: (request) => request }) }),
});

/** Sends an upload or a binary download, which need axios options that generated endpoints lack. */
export function transferFile<Result>(request: ApiRequest): AppThunk<Promise<Result>> {
  return (dispatch) =>
    dispatch(transferApi.endpoints.transferFile.initiate(request, { track: false })).unwrap() as Promise<Result>;
}
