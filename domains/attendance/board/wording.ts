import { formatPeriods } from '../classSlot';
import type { BoardSection } from '@/core/api/generated/endpoints';
import { formatPercentage, joinDetails } from '@/core/format/text';

export function isWaiting({ classes }: BoardSection) {
  return classes.some(({ state }) => state === 'waiting');
}

function formatAge(instant: string, nowMs: number) {
  const minuteCount = Math.floor((nowMs - Date.parse(instant)) / 60_000);
  if (minuteCount < 1) return 'just now';
  return minuteCount < 60 ? `${minuteCount} min ago` : `${Math.floor(minuteCount / 60)} h ago`;
}

/** Names the waiting periods, or else the percentage. `nowMs` adds the age of the latest submit. */
export function describeSection(section: BoardSection, nowMs: number | undefined) {
  if (isWaiting(section)) {
    const periods = section.classes.flatMap(({ state, period }) =>
      state === 'waiting' && period !== null ? [period] : [],
    );
    return periods.length > 0 ? `${formatPeriods(periods)} not marked` : 'Not marked';
  }
  if (section.lastMarkedAt === null) return 'No class has started';
  return joinDetails(
    formatPercentage(section.percentage),
    nowMs !== undefined && formatAge(section.lastMarkedAt, nowMs),
  );
}
