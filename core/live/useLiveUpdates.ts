import { useEffect, useRef } from 'react';

import { api } from '@/core/api/generated/endpoints';
import { allTopics } from '@/core/api/operations';
import { useIsForeground } from '@/core/device/useIsForeground';
import { useToday } from '@/core/session/clock';
import { useAppDispatch } from '@/core/store/hooks';

import { emitChangeEvent } from './changeEvents';
import { openEventStream } from './eventStream';
import { liveSlice } from './liveSlice';
import { createTopicBatcher } from './topicBatcher';

/** Refetches the reads that a colleague's change outdates, and all reads on foreground and on a new day. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const today = useToday();
  const hasOpenedBefore = useRef(false);

  useEffect(() => {
    if (!isForeground) return;
    const batcher = createTopicBatcher((topics) => dispatch(api.util.invalidateTags(topics)));
    if (hasOpenedBefore.current) batcher.addTopics(allTopics);
    hasOpenedBefore.current = true;

    const closeStream = dispatch(
      openEventStream('/events', {
        onConnectionChange: (isConnected) => dispatch(liveSlice.actions.connectionChanged(isConnected)),
        onEvent(event) {
          batcher.addTopics(event.topic ? [event.topic] : allTopics);
          emitChangeEvent(event);
        },
      }),
    );
    return () => {
      closeStream();
      batcher.cancel();
    };
  }, [dispatch, isForeground, today]);
}
