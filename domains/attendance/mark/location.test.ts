import { POSITION_TIMEOUT_MS, readPosition } from './location';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a position that takes longer than the timeout is null', async () => {
  const position = readPosition({ getPosition: () => new Promise(() => undefined) });

  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await position).toBeNull();
});

test('a failed position is null', async () => {
  expect(await readPosition({ getPosition: () => Promise.reject(new Error('location services are off')) })).toBeNull();
});
