import { z } from 'zod';

import type { PeriodTime } from '@/core/api/generated/endpoints';

export const MAX_PERIOD = 8;

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Offered to an institution that has none yet. */
export const defaultPeriodTimes: PeriodTime[] = ['09', '10', '11', '12', '14', '15'].map((hour, index) => ({
  period: index + 1,
  startTime: `${hour}:00`,
  endTime: `${hour}:50`,
}));

function parseMinutes(time: string) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatMinutes(minutes: number) {
  const clamped = Math.min(minutes, LAST_MINUTE_OF_DAY);
  return [Math.floor(clamped / 60), clamped % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function countMinutesBetween(startTime: string, endTime: string) {
  return parseMinutes(endTime) - parseMinutes(startTime);
}

/** Repeats the last period's length and the break before it. */
export function suggestNextPeriod(last: PeriodTime, beforeLast?: PeriodTime): PeriodTime {
  const breakMinutes = beforeLast ? Math.max(countMinutesBetween(beforeLast.endTime, last.startTime), 0) : 0;
  const startMinutes = parseMinutes(last.endTime) + breakMinutes;
  const durationMinutes = Math.max(countMinutesBetween(last.startTime, last.endTime), 0);
  return {
    period: last.period + 1,
    startTime: formatMinutes(startMinutes),
    endTime: formatMinutes(startMinutes + durationMinutes),
  };
}

export const periodTimesSchema = z.object({
  items: z
    .array(z.object({ period: z.number(), startTime: z.string(), endTime: z.string() }))
    .superRefine((periods, context) => {
      periods.forEach(({ startTime, endTime }, index) => {
        const previous = periods[index - 1];
        if (endTime <= startTime)
          context.addIssue({ code: 'custom', path: [index, 'endTime'], message: 'Must be after the start' });
        if (previous && startTime < previous.endTime)
          context.addIssue({
            code: 'custom',
            path: [index, 'startTime'],
            message: `Overlaps period ${previous.period}`,
          });
      });
    }),
  version: z.number().optional(),
});
