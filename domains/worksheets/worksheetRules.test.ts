import { listUnsentDays, type QueuedWorksheet, resolveWorksheetDay, type WorksheetSources } from './worksheetDay';
import { createEntrySchema, listMissingClassEntries, sumHours } from './worksheetRules';

const entry = { activity: 'Grading', hours: 2, taskId: null, taskTitle: null };
const emptySources: WorksheetSources = { today: '2026-06-10', drafts: {}, queued: [], submitted: [] };

function parseHours(hours: string, otherHours = 0) {
  return createEntrySchema(otherHours).safeParse({ activity: 'Grading', hours, taskId: '' }).data?.hours;
}

function buildRefusedItem(date: string, code: string): QueuedWorksheet {
  return {
    id: 'item-1',
    name: 'submitWorksheet',
    args: { newWorksheet: { date, entries: [entry] } },
    recordKey: date,
    context: [entry],
    sequence: 1,
    attemptCount: 1,
    refusal: { status: 400, code, fields: {}, members: {} },
  };
}

test.each([
  ['0.25', 0.25],
  ['1,5', 1.5],
  ['12', 12],
])('hours "%s" are accepted', (text, expectedHours) => {
  expect(parseHours(text)).toBe(expectedHours);
});

test.each(['', '0.24', '12.01', '1.333', '1e1', '-1'])('hours "%s" are refused', (text) => {
  expect(parseHours(text)).toBeUndefined();
});

test('an entry may fill the day to 16 hours and no further', () => {
  expect([parseHours('3.9', 12.1), parseHours('3.91', 12.1)]).toEqual([3.9, undefined]);
});

test('the total has no floating-point residue', () => {
  expect(sumHours([{ hours: 0.83 }, { hours: 0.83 }, { hours: 0.83 }])).toBe(2.49);
});

test('a marked class is offered until it is in the draft', () => {
  const sessions = [
    {
      id: 'session-1',
      sectionId: 'section-1',
      sectionLabel: 'BCA 1 A',
      period: 2,
      subject: 'Networks',
      durationMinutes: 50,
    },
  ];

  const added = listMissingClassEntries(sessions, []);

  expect(added).toMatchObject([{ activity: 'Networks · BCA 1 A · period 2', hours: 0.83 }]);
  expect(listMissingClassEntries(sessions, added)).toEqual([]);
});

test.each([
  ['2026-06-07', 'closed'],
  ['2026-06-08', 'draft'],
  ['2026-06-11', 'closed'],
])('an untouched %s is %s on 10 June', (date, expectedPhase) => {
  expect(resolveWorksheetDay(date, emptySources).phase).toBe(expectedPhase);
});

test('a draft whose date has closed is kept and listed as blocked', () => {
  const drafts = { 'worksheet/2026-06-05': [entry], 'worksheetEntry/2026-06-05/new': {} };

  expect(listUnsentDays({ ...emptySources, drafts })).toMatchObject([
    { date: '2026-06-05', phase: 'blocked', entries: [entry] },
  ]);
});

test.each([
  ['task_not_assigned', true],
  ['worksheet_exists', false],
])('after a refusal with %s, editing the same date is %s', (code, isEditable) => {
  const queued = [buildRefusedItem('2026-06-10', code)];

  expect(resolveWorksheetDay('2026-06-10', { ...emptySources, queued })).toMatchObject({
    phase: 'blocked',
    isEditable,
  });
});
