import { AxiosError } from 'axios';

import { httpClient } from '@/core/api/baseApi';

/** Throw it from a route to answer with problem details. */
export class Refusal {
  constructor(
    public status,
    public code,
    public members = {},
  ) {}
}

/** Throw it from a route to give no response, as when the phone is offline. */
export const NO_RESPONSE = Symbol('no response');

/**
 * Answers the app's requests from `routes`, keyed like 'GET /students'. A value is the response body,
 * or a function of `{ body, params }` that returns it. Tests can change `routes` at any time.
 */
export function startFakeServer(routes) {
  const server = { routes: { ...routes }, requests: [], isOffline: false };
  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params ?? {},
      authorization: config.headers.Authorization,
      timeoutMs: config.timeout,
    };
    try {
      if (server.isOffline) throw NO_RESPONSE;
      server.requests.push(request);
      const handler = server.routes[route];
      if (handler === undefined) throw new Refusal(404, 'unknown_route');
      return {
        status: 200,
        headers: {},
        config,
        data: typeof handler === 'function' ? await handler(request) : handler,
      };
    } catch (thrown) {
      if (thrown === NO_RESPONSE) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (!(thrown instanceof Refusal)) throw thrown;
      const data = { code: thrown.code, ...thrown.members };
      throw new AxiosError(thrown.code, AxiosError.ERR_BAD_REQUEST, config, null, { status: thrown.status, data });
    }
  };
  return server;
}
