import { useResource } from '@/core/api/useResource';
import { useCan } from '@/core/session/MeContext';

/** Keeps the member's timetable and rosters on the phone for as long as they are signed in. */
export function AttendancePrefetch() {
  useResource('getAttendancePrefetch', undefined, { skip: !useCan('getAttendancePrefetch') });
  return null;
}
