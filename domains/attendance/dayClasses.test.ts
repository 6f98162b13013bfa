import { findHighlight, mergeClasses } from './dayClasses';
import { deriveClasses, deriveRoster } from './prefetch';

const WEDNESDAY = '2026-06-10';

const createSlot = (period, fields) => ({
  weekday: 3,
  period,
  subject: 'Optics',
  isOwn: true,
  validFrom: '2026-06-01',
  ...fields,
});
const createMember = (name, fields) => ({
  id: name,
  name,
  admissionNo: '2026-0001',
  fromDate: '2026-06-01',
  untilDate: null,
  ...fields,
});

function createPrefetch({
  slots = [createSlot(1), createSlot(2)],
  members = [createMember('Aarav')],
  holidays = [],
} = {}) {
  return {
    fromDate: '2026-05-11',
    periodTimes: [
      { period: 1, startTime: '09:00', endTime: '09:50' },
      { period: 2, startTime: '10:00', endTime: '10:50' },
    ],
    holidays,
    sections: [{ id: 'section-1', label: 'Physics 1 A', slots, members }],
  };
}

const listPeriods = (prefetch) => deriveClasses(prefetch, WEDNESDAY).map(({ period }) => period);
const findNoResponse = () => undefined;

test('derived classes are the member’s own slots that are valid on that weekday', () => {
  const slots = [
    createSlot(1),
    createSlot(2, { isOwn: false }),
    createSlot(3, { weekday: 4 }),
    createSlot(4, { validFrom: '2026-06-11' }),
  ];

  expect(listPeriods(createPrefetch({ slots }))).toEqual([1]);
});

test('a holiday has no derived classes', () => {
  expect(
    listPeriods(createPrefetch({ holidays: [{ name: 'Sports Day', fromDate: WEDNESDAY, toDate: WEDNESDAY }] })),
  ).toEqual([]);
});

test('a section without a timetable is derived once, with no period', () => {
  expect(listPeriods(createPrefetch({ slots: [] }))).toEqual([null]);
});

test('a derived roster lists the members of its date', () => {
  const prefetch = createPrefetch({
    members: [createMember('Admitted', { fromDate: WEDNESDAY }), createMember('Withdrawn', { untilDate: WEDNESDAY })],
  });
  const listNames = (date) => deriveRoster(prefetch, 'section-1', date).items.map(({ name }) => name);

  expect([listNames('2026-06-09'), listNames(WEDNESDAY)]).toEqual([['Withdrawn'], ['Admitted']]);
});

test('no roster is derived for a date before the prefetched range', () => {
  expect(deriveRoster(createPrefetch(), 'section-1', '2026-05-10')).toBeUndefined();
});

test('a queued submit replaces its class in the list', () => {
  const slot = { sectionId: 'section-1', date: WEDNESDAY, period: 2 };
  const context = {
    slot,
    sectionLabel: 'Physics 1 A',
    subject: 'Optics',
    counts: { present: 1, absent: 0, late: 0 },
    draft: {},
  };

  const classes = mergeClasses(
    deriveClasses(createPrefetch(), WEDNESDAY),
    [{ context, refusal: null }],
    findNoResponse,
  );

  expect(classes.map(({ state }) => state)).toEqual(['unmarked', 'pending']);
});

test.each([
  ['08:30', 1, 'next'],
  ['09:00', 1, 'now'],
  ['09:55', 1, 'overdue'],
  ['10:24', 2, 'now'],
])('at %s the highlight is period %i, %s', (time, period, timing) => {
  const classes = mergeClasses(deriveClasses(createPrefetch(), WEDNESDAY), [], findNoResponse);

  expect(findHighlight(classes, time)).toMatchObject({ dayClass: { period }, timing });
});
