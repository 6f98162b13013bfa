import { createContext, use, useEffect, useState } from 'react';

import { convertToWallClock } from '@/core/format/dates';

const TICK_INTERVAL_MS = 10_000;

export type ClockSettings = {
  /** The server's clock minus the phone's, so a wrong phone clock does not change "today". */
  skewMs: number;
  utcOffsetMinutes: number;
};

export const ClockContext = createContext<ClockSettings>({ skewMs: 0, utcOffsetMinutes: 0 });

/** Re-renders only when the value that `select` derives from the server's time changes. */
function useServerTime<Value extends string | number>(
  select: (nowMs: number, utcOffsetMinutes: number) => Value,
): Value {
  const { skewMs, utcOffsetMinutes } = use(ClockContext);
  const [value, setValue] = useState(() => select(Date.now() + skewMs, utcOffsetMinutes));
  useEffect(() => {
    const updateValue = () => setValue(select(Date.now() + skewMs, utcOffsetMinutes));
    updateValue();
    const timer = setInterval(updateValue, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [select, skewMs, utcOffsetMinutes]);
  return value;
}

const selectDate = (nowMs: number, utcOffsetMinutes: number) => convertToWallClock(nowMs, utcOffsetMinutes).date;
const selectMinute = (nowMs: number) => nowMs - (nowMs % 60_000);

/** The institution's date, as YYYY-MM-DD. It advances at midnight, offline too. */
export function useToday() {
  return useServerTime(selectDate);
}

/** The institution's date, its time as HH:mm, and the server's epoch time, updated each minute. */
export function useClock() {
  const nowMs = useServerTime(selectMinute);
  return { nowMs, ...convertToWallClock(nowMs, use(ClockContext).utcOffsetMinutes) };
}
