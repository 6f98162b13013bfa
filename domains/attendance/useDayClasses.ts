import { useMemo } from 'react';

import type { AttendanceClass } from '@/core/api/generated/endpoints';
import { useAppSelector } from '@/core/store/hooks';

import { mergeClasses } from './dayClasses';
import { deriveClasses, findHolidayName, selectPrefetch } from './prefetch';
import { selectSubmitItems, selectSubmitResponse } from './submits';

/**
 * The member's classes on `date`. The prefetched timetable is the fallback when `serverClasses` are missing
 * or belong to another date; `classes` is undefined when there is neither.
 */
export function useDayClasses(date: string, serverClasses: AttendanceClass[] | undefined) {
  const prefetch = useAppSelector(selectPrefetch);
  const items = useAppSelector(selectSubmitItems);
  const responses = useAppSelector((state) => state.queue.responses);
  const classes = useMemo(() => {
    const currentClasses = serverClasses?.filter((listed) => listed.date === date);
    const listedClasses = prefetch && !currentClasses?.length ? deriveClasses(prefetch, date) : currentClasses;
    const dateItems = items.filter(({ context }) => context.slot.date === date);
    return (
      listedClasses &&
      mergeClasses(listedClasses, dateItems, (slotKey) => selectSubmitResponse({ queue: { responses } }, slotKey))
    );
  }, [date, items, prefetch, responses, serverClasses]);
  return { classes, holidayName: prefetch && findHolidayName(prefetch, date) };
}
