import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosRequestConfig } from 'axios';

import { sessionRevoked, type SessionState } from '@/core/session/sessionSlice';
import type { StoreDependencies } from '@/core/store/dependencies';

import { type ApiError, convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** What a generated endpoint passes, and the axios options that an upload or download adds. */
export type ApiRequest = { url: string; body?: unknown } & Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'headers' | 'timeout' | 'responseType' | 'onUploadProgress'
>;

function getRevocationReason({ status, code }: ApiError) {
  if (code === 'account_disabled') return 'disabled';
  return status === 401 && code !== 'invalid_credentials' ? 'expired' : null;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async ({ body, headers, ...request }, thunkApi) => {
  const readToken = () => (thunkApi.getState() as { session: SessionState }).session.credentials?.token;
  const token = readToken();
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
    const error = convertToApiError(thrown);
    const reason = getRevocationReason(error);
    // A late refusal of an earlier token must not end the session that replaced it.
    if (reason && token && token === readToken()) thunkApi.dispatch(sessionRevoked(reason));
    return { error };
  }
};

export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
