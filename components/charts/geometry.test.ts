import { createPlot, findNearestIndex, fitPercentageAxis, fitZeroBasedAxis, summarizePoints } from './geometry';

function createPoints(...values: (number | null)[]) {
  return values.map((value, index) => ({ key: String(index), label: `day ${index + 1}`, value }));
}

test.each([
  [0.5, 2],
  [3, 4],
  [5, 6],
  [27, 30],
  [270_000, 300_000],
  [1_000_001, 1_200_000],
])('a highest value of %d gives an axis up to %d', (highest, expectedMaximum) => {
  expect(fitZeroBasedAxis(createPoints(null, highest)).maximum).toBe(expectedMaximum);
});

test('a percentage axis starts at 50 when every value is well above it', () => {
  expect(fitPercentageAxis(createPoints(80, null), 75).minimum).toBe(50);
});

test('a percentage axis starts at 0 to include a low target', () => {
  expect(fitPercentageAxis(createPoints(80), 40).minimum).toBe(0);
});

test('a percentage axis starts at 0 when a value is just above 50', () => {
  expect(fitPercentageAxis(createPoints(80, 56), 75).minimum).toBe(0);
});

test('a single point is centred', () => {
  expect(createPlot(300, 100, 1, { minimum: 0, maximum: 2 }).getX(0)).toBe(150);
});

test('a touch on a day with no data selects the nearest day that has some', () => {
  const points = createPoints(1, null, null, 4);

  expect(findNearestIndex(points, createPlot(400, 100, 4, fitZeroBasedAxis(points)), 250)).toBe(3);
});

test('the summary names the highest and lowest points', () => {
  expect(summarizePoints(createPoints(3, null, 9), String)).toBe('Highest 9, day 3. Lowest 3, day 1');
});
