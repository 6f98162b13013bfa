import { copyDay, findHoliday, reassignSubject, setSlot } from './week';

function createSlot(weekday: number, period: number, subject = 'Optics', facultyId = 'nikhil') {
  return { weekday, period, subject, facultyId };
}

test('copying a day replaces the target days and keeps the others', () => {
  const slots = [createSlot(1, 1), createSlot(2, 3, 'Mechanics'), createSlot(4, 2)];

  expect(copyDay(slots, 1, [2, 3])).toEqual([createSlot(1, 1), createSlot(4, 2), createSlot(2, 1), createSlot(3, 1)]);
});

test('setting a slot replaces the one at the same time', () => {
  expect(setSlot([createSlot(1, 1), createSlot(1, 2)], createSlot(1, 1, 'Mechanics'))).toEqual([
    createSlot(1, 2),
    createSlot(1, 1, 'Mechanics'),
  ]);
});

test('reassigning a subject leaves other subjects with their teacher', () => {
  const slots = reassignSubject([createSlot(1, 1), createSlot(1, 2, 'Mechanics')], 'Optics', 'meera');

  expect(slots.map((slot) => slot.facultyId)).toEqual(['meera', 'nikhil']);
});

test.each([
  ['2026-10-18', false],
  ['2026-10-19', true],
  ['2026-10-21', true],
  ['2026-10-22', false],
])('%s in a holiday of 19–21 October is %s', (date, expected) => {
  const holiday = { id: 'holiday-1', name: 'Festival', fromDate: '2026-10-19', toDate: '2026-10-21' };

  expect(findHoliday([holiday], date) !== undefined).toBe(expected);
});
