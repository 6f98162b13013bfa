import type { Topic } from '@/core/api/generated/endpoints';

const QUIET_PERIOD_MS = 120;
const MAX_DELAY_MS = 2000;
const MIN_INTERVAL_MS = 1000;

/** Collects a burst of changed topics into one `flush`, and flushes at most once a second. */
export function createTopicBatcher(flush: (topics: Topic[]) => void) {
  const pendingTopics = new Set<Topic>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let firstPendingAt = 0;
  let lastFlushAt = -Infinity;

  function flushPending() {
    const topics = [...pendingTopics];
    pendingTopics.clear();
    lastFlushAt = performance.now();
    flush(topics);
  }

  return {
    addTopics(topics: Topic[]) {
      const now = performance.now();
      if (pendingTopics.size === 0) firstPendingAt = now;
      topics.forEach((topic) => pendingTopics.add(topic));
      const flushAt = Math.max(
        Math.min(now + QUIET_PERIOD_MS, firstPendingAt + MAX_DELAY_MS),
        lastFlushAt + MIN_INTERVAL_MS,
      );
      clearTimeout(timer);
      timer = setTimeout(flushPending, flushAt - now);
    },
    cancel: () => clearTimeout(timer),
  };
}
