import { periodTimesSchema, suggestNextPeriod } from './periodTimes';

const firstPeriod = { period: 1, startTime: '09:00', endTime: '09:45' };

test('the next period repeats the last length and break', () => {
  const secondPeriod = { period: 2, startTime: '09:50', endTime: '10:35' };

  expect(suggestNextPeriod(secondPeriod, firstPeriod)).toEqual({ period: 3, startTime: '10:40', endTime: '11:25' });
});

test('the next period ends by 23:59', () => {
  expect(suggestNextPeriod({ period: 1, startTime: '22:30', endTime: '23:30' }).endTime).toBe('23:59');
});

test.each([
  ['09:44', '10:30', ['items', 1, 'startTime']],
  ['10:00', '10:00', ['items', 1, 'endTime']],
])('a second period of %s–%s is refused', (startTime, endTime, expectedPath) => {
  const { error } = periodTimesSchema.safeParse({ items: [firstPeriod, { period: 2, startTime, endTime }] });

  expect(error?.issues.map((issue) => issue.path)).toEqual([expectedPath]);
});
