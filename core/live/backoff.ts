const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps a college's phones from retrying together after an outage. */
export function calculateBackoffMs(failureCount: number) {
  return Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
