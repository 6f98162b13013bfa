import { z } from 'zod';

import type { MarkedSession, WorksheetEntry } from '@/core/api/generated/endpoints';
import { listDates, shiftDays } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { createRequiredText } from '@/core/forms/fieldSchemas';

export const MIN_ENTRY_HOURS = 0.25;
export const MAX_ENTRY_HOURS = 12;
export const MAX_DAILY_HOURS = 16;
const MAX_AGE_DAYS = 2;
const DEFAULT_CLASS_MINUTES = 60;

/** `sessionId` marks an entry that was added from a marked class, so that it is added only once. */
export type DraftEntry = WorksheetEntry & { sessionId?: string };

function roundHours(hours: number) {
  return Math.round(hours * 100) / 100;
}

export function sumHours(entries: { hours: number }[]) {
  return roundHours(entries.reduce((total, entry) => total + entry.hours, 0));
}

export function formatHours(hours: number) {
  return `${hours} h`;
}

/** The dates that can be submitted, oldest first. */
export function listOpenDates(today: string) {
  return listDates({ from: shiftDays(today, -MAX_AGE_DAYS), to: today });
}

/** Returns an entry for each marked class that `entries` lacks. */
export function listMissingClassEntries(sessions: MarkedSession[], entries: DraftEntry[]): DraftEntry[] {
  return sessions
    .filter((session) => !entries.some((entry) => entry.sessionId === session.id))
    .map(({ id, subject, sectionLabel, period, durationMinutes }) => ({
      activity: joinDetails(subject || 'Class', sectionLabel, `period ${period}`),
      hours: Math.min(
        Math.max(roundHours((durationMinutes ?? DEFAULT_CLASS_MINUTES) / 60), MIN_ENTRY_HOURS),
        MAX_ENTRY_HOURS,
      ),
      taskId: null,
      taskTitle: null,
      sessionId: id,
    }));
}

/** `otherHours` is the total of the day's other entries. */
export function createEntrySchema(otherHours: number) {
  const remainingHours = Math.max(roundHours(MAX_DAILY_HOURS - otherHours), 0);
  return z.object({
    activity: createRequiredText('Say what you did', 500),
    hours: z
      .string()
      .trim()
      .regex(/^(\d+|\d*[.,]\d{1,2})$/, 'Enter hours like 1.5, with up to two decimals')
      .transform((text) => Number(text.replace(',', '.')))
      .refine(
        (hours) => hours >= MIN_ENTRY_HOURS && hours <= MAX_ENTRY_HOURS,
        `Enter from ${MIN_ENTRY_HOURS} to ${MAX_ENTRY_HOURS} hours`,
      )
      .refine(
        (hours) => hours <= remainingHours,
        `A day has at most ${MAX_DAILY_HOURS} hours, so ${formatHours(remainingHours)} is left`,
      ),
    taskId: z.string(),
  });
}
