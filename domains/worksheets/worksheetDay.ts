import { createSelector } from '@reduxjs/toolkit';

import { describeError } from '@/core/api/errors';
import type { Worksheet } from '@/core/api/generated/endpoints';
import { type QueueItem, selectQueueItems } from '@/core/offline/queue/queueSlice';

import { type DraftEntry, listOpenDates, MAX_DAILY_HOURS } from './worksheetRules';

export const DRAFT_KEY_PREFIX = 'worksheet/';

type QueuedWorksheet = QueueItem<'submitWorksheet', DraftEntry[]>;

export const selectQueuedWorksheets = createSelector([selectQueueItems], (items) =>
  items.filter((item): item is QueuedWorksheet => item.name === 'submitWorksheet'),
);

/** One date's worksheet, from the phone's draft, its queue and the server. */
export type WorksheetDay = { date: string; entries: DraftEntry[] } & (
  | { phase: 'draft' | 'closed' }
  | { phase: 'pending' }
  | { phase: 'submitted'; submittedAt: string }
  /** Entries on the phone that cannot be submitted as they are. */
  | { phase: 'blocked'; reason: string; isEditable: boolean; queueItemId?: string }
);

export type WorksheetSources = {
  today: string;
  drafts: Record<string, unknown>;
  queued: QueuedWorksheet[];
  submitted: Worksheet[];
};

const refusalMessages = {
  worksheet_exists: 'A worksheet for this day was already submitted from another phone.',
  worksheet_date_closed: 'This day is more than two days ago, so it can no longer be submitted.',
  worksheet_date_future: 'This day hasn’t started at your college yet.',
  worksheet_hours_exceeded: `The entries add up to more than ${MAX_DAILY_HOURS} hours.`,
  task_not_assigned: 'An entry links to a task that isn’t yours. Remove the link and submit again.',
};

export function resolveWorksheetDay(
  date: string,
  { today, drafts, queued, submitted }: WorksheetSources,
): WorksheetDay {
  const queueItem = queued.find((item) => item.args.newWorksheet.date === date);
  const worksheet = submitted.find((candidate) => candidate.date === date);
  const draftEntries = (drafts[DRAFT_KEY_PREFIX + date] as DraftEntry[] | undefined) ?? [];
  const isOpen = listOpenDates(today).includes(date);

  if (queueItem?.refusal) {
    const isEditable = isOpen && !worksheet && queueItem.refusal.code !== 'worksheet_exists';
    const reason = describeError(queueItem.refusal, refusalMessages);
    return { date, phase: 'blocked', entries: queueItem.context, reason, isEditable, queueItemId: queueItem.id };
  }
  if (queueItem) return { date, phase: 'pending', entries: queueItem.context };
  if (draftEntries.length > 0 && (worksheet || !isOpen)) {
    const reason = worksheet ? refusalMessages.worksheet_exists : refusalMessages.worksheet_date_closed;
    return { date, phase: 'blocked', entries: draftEntries, reason, isEditable: false };
  }
  if (worksheet) return { date, phase: 'submitted', entries: worksheet.entries, submittedAt: worksheet.submittedAt };
  return { date, phase: isOpen ? 'draft' : 'closed', entries: draftEntries };
}

/** The days whose entries are still on the phone, oldest first. */
export function listUnsentDays(sources: WorksheetSources) {
  const draftDates = Object.keys(sources.drafts)
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .map((key) => key.slice(DRAFT_KEY_PREFIX.length));
  const queuedDates = sources.queued.map((item) => item.args.newWorksheet.date);
  return [...new Set([...draftDates, ...queuedDates])].sort().map((date) => resolveWorksheetDay(date, sources));
}
