import { useEffect } from 'react';

import { useServices } from '@/core/device/ServicesContext';
import { useIsForeground } from '@/core/device/useIsForeground';
import { calculateBackoffMs } from '@/core/live/backoff';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import type { RootState } from '@/core/store/store';

import { selectQueueItems } from './queueSlice';
import { sendQueue } from './sendQueue';

/** The attempt count of the least-tried failed item, or null when there is nothing to retry. */
function selectRetryAttemptCount(state: RootState) {
  const failedItems = selectQueueItems(state).filter((item) => !item.refusal && item.attemptCount > 0);
  if (state.queue.isSending || failedItems.length === 0) return null;
  return Math.min(...failedItems.map((item) => item.attemptCount));
}

/** Sends the queue on start, on foreground, on reconnect, and with backoff after a failure. */
export function useQueueSync() {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();
  const isForeground = useIsForeground();
  const isLive = useAppSelector((state) => state.live.isConnected);
  const attemptCount = useAppSelector(selectRetryAttemptCount);

  useEffect(() => connectivity.onReconnect(() => void dispatch(sendQueue())), [connectivity, dispatch]);

  useEffect(() => {
    if (isForeground) void dispatch(sendQueue());
  }, [dispatch, isForeground, isLive]);

  useEffect(() => {
    if (attemptCount === null) return;
    const timer = setTimeout(() => void dispatch(sendQueue()), calculateBackoffMs(attemptCount));
    return () => clearTimeout(timer);
  }, [attemptCount, dispatch]);
}
