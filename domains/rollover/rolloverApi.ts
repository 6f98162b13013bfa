import { api } from '@/core/api/generated/endpoints';

/** Moving 50,000 students can take longer than the usual timeout, and an abandoned request is rolled back. */
const ROLLOVER_TIMEOUT_MS = 180_000;

export const rolloverApi = api.enhanceEndpoints({
  endpoints: {
    rollOverYear(endpoint) {
      const buildRequest = endpoint.query;
      if (buildRequest) endpoint.query = (args) => ({ ...buildRequest(args), timeout: ROLLOVER_TIMEOUT_MS });
    },
  },
});
