import { createParser } from 'eventsource-parser';

import type { ChangeEvent } from '@/core/api/generated/endpoints';
import type { AppThunk } from '@/core/store/store';

import { calculateBackoffMs } from './backoff';

/** The server sends a heartbeat every 20 s, and a streaming fetch has no timeout of its own. */
const IDLE_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 15_000;

export type StreamHandlers = {
  /** An event without a topic means that anything may have changed. It is also the poll's tick. */
  onEvent: (event: ChangeEvent) => void;
  onConnectionChange?: (isConnected: boolean) => void;
};

/** Resolves when the stream ends, and rejects when it fails or is aborted. */
function readStream(
  path: string,
  controller: AbortController,
  onOpen: () => void,
  { onEvent }: StreamHandlers,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { apiUrl, services }) => {
    const startWatchdog = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    let watchdog = startWatchdog();
    try {
      const { status, body } = await services.streamFetch(apiUrl + path, {
        headers: { Accept: 'text/event-stream', Authorization: `Bearer ${getState().session.credentials?.token}` },
        signal: controller.signal,
      });
      // The refetch meets the same refusal, and its handling ends the session.
      if (status === 401 || status === 403) onEvent({});
      if (status !== 200 || !body) return;

      onOpen();
      const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
      const reader = body.getReader();
      const decoder = new TextDecoder();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        clearTimeout(watchdog);
        watchdog = startWatchdog();
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    } finally {
      clearTimeout(watchdog);
    }
  };
}

/**
 * Keeps the stream at `path` open and returns the function that closes it. While it is down, it
 * polls and reconnects with backoff; after a reconnect it reports that anything may have changed.
 */
export function openEventStream(path: string, handlers: StreamHandlers): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    let controller = new AbortController();
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isConnected = false;

    function setConnected(value: boolean) {
      isConnected = value;
      handlers.onConnectionChange?.(value);
    }

    function handleOpen() {
      if (failureCount > 0) handlers.onEvent({});
      failureCount = 0;
      setConnected(true);
    }

    function disconnect() {
      clearTimeout(reconnectTimer);
      controller.abort();
      controller = new AbortController();
      setConnected(false);
    }

    async function connect() {
      const ownController = controller;
      // A failure and a normal end both lead to the reconnect below.
      await dispatch(readStream(path, ownController, handleOpen, handlers)).catch(() => undefined);
      if (controller !== ownController) return;
      disconnect();
      reconnectTimer = setTimeout(connect, calculateBackoffMs(failureCount++));
    }

    const pollTimer = setInterval(() => isConnected || handlers.onEvent({}), POLL_INTERVAL_MS);
    // After a network change the old socket can look open while it delivers nothing.
    const unsubscribe = services.connectivity.onReconnect(() => {
      disconnect();
      failureCount = 1;
      void connect();
    });
    void connect();

    return () => {
      clearInterval(pollTimer);
      unsubscribe();
      disconnect();
    };
  };
}
