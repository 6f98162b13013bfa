import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { deriveRoster, selectPrefetch } from '../prefetch';
import { fetchQuery } from '@/core/api/requests';
import { useResource } from '@/core/api/useResource';
import { useIsForeground } from '@/core/device/useIsForeground';
import { openEventStream } from '@/core/live/eventStream';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';

/** A section's roster and live sessions on one date. The prefetched roster is the fallback until the server answers. */
export function useSectionDay(sectionId: string, date: string) {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const rosterResource = useResource('getRoster', { id: sectionId, date });
  const sessions = useResource('listSectionSessions', { id: sectionId, date });
  const prefetch = useAppSelector(selectPrefetch);
  const roster = useMemo(
    () => rosterResource.data ?? (prefetch && deriveRoster(prefetch, sectionId, date)),
    [rosterResource.data, prefetch, sectionId, date],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      // `sessions.error` reports a failed refetch.
      const refetchSessions = () =>
        void dispatch(fetchQuery('listSectionSessions', { id: sectionId, date })).catch(() => undefined);
      return dispatch(openEventStream(`/sections/${sectionId}/sessions/${date}/stream`, { onEvent: refetchSessions }));
    }, [dispatch, isForeground, sectionId, date]),
  );

  function refresh() {
    rosterResource.refresh();
    sessions.refresh();
  }

  return { roster, rosterResource: { ...rosterResource, refresh }, sessions };
}
