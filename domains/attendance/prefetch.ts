import { createSelector } from '@reduxjs/toolkit';

import type {
  AttendanceClass,
  AttendancePrefetch,
  PrefetchedSection,
  Roster,
  RosterStudent,
} from '@/core/api/generated/endpoints';
import { getIsoWeekday } from '@/core/format/dates';
import { createCacheKey } from '@/core/offline/cache';
import type { RootState } from '@/core/store/store';

const PREFETCH_CACHE_KEY = createCacheKey('getAttendancePrefetch', undefined);

/** Reads the pinned cache entry that AttendancePrefetch keeps current, so no screen requests it again. */
export const selectPrefetch = createSelector([(state: RootState) => state.cache[PREFETCH_CACHE_KEY]?.json], (json) =>
  json === undefined ? undefined : (JSON.parse(json) as AttendancePrefetch),
);

function listMembers(section: PrefetchedSection, date: string): RosterStudent[] {
  return section.members
    .filter(({ fromDate, untilDate }) => fromDate <= date && (untilDate === null || untilDate > date))
    .map(({ id, name, admissionNo }) => ({ id, name, admissionNo }));
}

function listSlots(section: PrefetchedSection, date: string) {
  const weekday = getIsoWeekday(date);
  return section.slots.filter((slot) => slot.weekday === weekday && slot.validFrom <= date);
}

export function findHolidayName(prefetch: AttendancePrefetch, date: string): string | undefined {
  return prefetch.holidays.find(({ fromDate, toDate }) => fromDate <= date && date <= toDate)?.name;
}

/** Returns undefined for a section or date that `prefetch` does not cover. */
export function deriveRoster(prefetch: AttendancePrefetch, sectionId: string, date: string): Roster | undefined {
  const section = prefetch.sections.find(({ id }) => id === sectionId);
  if (!section || date < prefetch.fromDate) return undefined;
  return {
    sectionLabel: section.label,
    canMark: true,
    periods: listSlots(section, date).map(({ period, subject }) => ({ period, subject })),
    items: listMembers(section, date),
    nextCursor: null,
  };
}

/** Returns the classes that the server would list for `date` if none were marked. */
export function deriveClasses(prefetch: AttendancePrefetch, date: string): AttendanceClass[] {
  if (findHolidayName(prefetch, date)) return [];
  return prefetch.sections.flatMap((section) => {
    const studentCount = listMembers(section, date).length;
    if (studentCount === 0) return [];
    const hasTimetable = section.slots.length > 0;
    const slots = hasTimetable
      ? listSlots(section, date).filter(({ isOwn }) => isOwn)
      : [{ period: null, subject: '' }];
    return slots.map(({ period, subject }) => {
      const times = prefetch.periodTimes.find((candidate) => candidate.period === period);
      return {
        sectionId: section.id,
        sectionLabel: section.label,
        date,
        period,
        subject,
        startTime: times?.startTime ?? null,
        endTime: times?.endTime ?? null,
        studentCount,
        sessionId: null,
        presentCount: 0,
        absentCount: 0,
        lateCount: 0,
      };
    });
  });
}
