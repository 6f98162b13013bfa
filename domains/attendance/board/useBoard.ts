import { useEffect } from 'react';

import { fetchQuery } from '@/core/api/requests';
import { useResource } from '@/core/api/useResource';
import { useAppDispatch } from '@/core/store/hooks';

/** Refetches whenever `minuteMs` changes, because no event announces that a period has started. */
export function useBoard(date: string, minuteMs: number) {
  const dispatch = useAppDispatch();
  const board = useResource('getAttendanceBoard', { date });
  useEffect(() => {
    // `board.error` reports a failed refetch.
    dispatch(fetchQuery('getAttendanceBoard', { date })).catch(() => undefined);
  }, [date, dispatch, minuteMs]);
  return board;
}
