import { createFakeServices } from '@/testing/fakeServices';
import { startTestStore, testCredentials } from '@/testing/testStore';

import { openEventStream } from './eventStream';
import { createTopicBatcher } from './topicBatcher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStream(services = createFakeServices(testCredentials)) {
  const store = await startTestStore(services);
  const onEvent = jest.fn();
  const closeStream = store.dispatch(openEventStream('/events', { onEvent }));
  await jest.advanceTimersByTimeAsync(0);
  return { services, onEvent, closeStream };
}

test('an event reaches its handler', async () => {
  const { services, onEvent } = await openStream();

  services.streams[0].send({ topic: 'fees', id: 'receipt-1' });
  await jest.advanceTimersByTimeAsync(0);

  expect(onEvent.mock.calls).toEqual([[{ topic: 'fees', id: 'receipt-1' }]]);
});

test('a dropped stream reconnects and requests a refetch', async () => {
  const { services, onEvent } = await openStream();

  services.streams[0].close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.streams).toHaveLength(2);
  expect(onEvent.mock.calls).toEqual([[{}]]);
});

test('a stream that cannot connect polls every 15 s', async () => {
  const services = createFakeServices(testCredentials);
  services.streamFetch.mockRejectedValue(new Error('network is down'));
  const { onEvent } = await openStream(services);

  await jest.advanceTimersByTimeAsync(45_000);

  expect(onEvent).toHaveBeenCalledTimes(3);
});

test('a stream without heartbeats is replaced', async () => {
  const { services } = await openStream();

  await jest.advanceTimersByTimeAsync(47_000);

  expect(services.streams.map((stream) => stream.signal.aborted)).toEqual([true, false]);
});

test('a closed stream does not reconnect', async () => {
  const { services, closeStream } = await openStream();

  closeStream();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(services.streams).toHaveLength(1);
});

test('a burst of events causes one flush', () => {
  const flush = jest.fn();
  const batcher = createTopicBatcher(flush);

  for (const topic of ['fees', 'fees', 'students']) {
    batcher.addTopics([topic]);
    jest.advanceTimersByTime(50);
  }
  jest.advanceTimersByTime(5000);

  expect(flush.mock.calls).toEqual([[['fees', 'students']]]);
});

test('events that never pause are still flushed', () => {
  const flush = jest.fn();
  const batcher = createTopicBatcher(flush);

  for (let elapsedMs = 0; elapsedMs < 2500; elapsedMs += 50) {
    batcher.addTopics(['attendance']);
    jest.advanceTimersByTime(50);
  }

  expect(flush).toHaveBeenCalledTimes(1);
});
