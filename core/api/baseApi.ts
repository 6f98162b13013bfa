import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosRequestConfig } from 'axios';

import { credentialsReplaced, sessionRevoked, type SessionState } from '@/core/session/sessionSlice';
import type { StoreDependencies } from '@/core/store/dependencies';

import { type ApiError, convertToApiError } from './errors';
import { tokenReplacingOperations } from './generated/operations';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** What a generated endpoint passes, and the axios options that an upload or download adds. */
export type ApiRequest = { url: string; body?: unknown } & Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'headers' | 'timeout' | 'responseType' | 'onUploadProgress'
>;

type ApiResult = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

function getRevocationReason({ status, code }: ApiError) {
  if (code === 'account_disabled') return 'disabled';
  return status === 401 && code !== 'invalid_credentials' ? 'expired' : null;
}

function readSession(thunkApi: BaseQueryApi) {
  return (thunkApi.getState() as { session: SessionState }).session;
}

async function sendRequest({ body, headers, ...request }: ApiRequest, thunkApi: BaseQueryApi): Promise<ApiResult> {
  const token = readSession(thunkApi).credentials?.token;
  try {
    const response = await httpClient.request({
      ...request,
      baseURL: (thunkApi.extra as StoreDependencies).apiUrl,
      data: body,
      headers: { ...headers, Authorization: token ? `Bearer ${token}` : undefined },
      signal: thunkApi.signal,
    });
    return { data: response.data };
  } catch (thrown) {
    return { error: convertToApiError(thrown) };
  }
}

/** Sends a request whose response has the session's next token, and stores that token. */
async function sendTokenReplacement(request: ApiRequest, thunkApi: BaseQueryApi): Promise<ApiResult> {
  const { credentials, generation } = readSession(thunkApi);
  const result = await sendRequest(request, thunkApi);
  const token = (result.data as { token?: string } | undefined)?.token;
  if (!token || !credentials || readSession(thunkApi).generation !== generation) return result;
  const replaced = { ...credentials, token };
  thunkApi.dispatch(credentialsReplaced(replaced));
  // The server has made the change, so a failed write is not the request's failure. The next start shows Sign-in.
  await (thunkApi.extra as StoreDependencies).services.credentialStorage.write(replaced).catch(() => undefined);
  return result;
}

/** Resolves when each token replacement that was sent so far has stored its token or failed. */
let tokenReplacements: Promise<unknown> = Promise.resolve();

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, thunkApi, extraOptions) => {
  const { credentials, generation } = readSession(thunkApi);
  const replacesToken = tokenReplacingOperations.includes(thunkApi.endpoint);
  const response = replacesToken ? sendTokenReplacement(request, thunkApi) : sendRequest(request, thunkApi);
  if (replacesToken) tokenReplacements = Promise.allSettled([tokenReplacements, response]).then(() => undefined);

  const result = await response;
  const reason = result.error && getRevocationReason(result.error);
  if (!reason || !credentials) return result;

  // The refusal of a replaced token can arrive before the response that has the new one.
  await tokenReplacements;
  const current = readSession(thunkApi);
  // A late refusal must neither end a later session nor be repeated in it.
  if (current.generation !== generation) return result;
  // A request with a refused token changes nothing, so a write is also safe to repeat.
  if (current.credentials?.token !== credentials.token) return baseQuery(request, thunkApi, extraOptions);
  thunkApi.dispatch(sessionRevoked(reason));
  return result;
};

export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
