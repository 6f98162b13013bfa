import AsyncStorage from '@react-native-async-storage/async-storage';

import { Refusal, startFakeServer } from '@/testing/fakeServer';
import { startTestStore } from '@/testing/testStore';

import { enqueueItem } from './queueItems';
import { selectQueueItems } from './queueSlice';
import { sendQueue } from './sendQueue';

function createItem(name, { id = name, recordKey = id } = {}) {
  return { id, recordKey, name: 'createDepartment', args: { newDepartment: { name } }, context: null };
}

/** Queues `items` while the phone is offline, then attempts each once. The item named `first` gets `status`. */
async function sendItems(items, status) {
  const server = startFakeServer({
    'POST /departments': ({ body }) => (body.name === 'first' ? Promise.reject(new Refusal(status, 'injected')) : {}),
  });
  const store = await startTestStore();
  server.isOffline = true;
  for (const item of items) await store.dispatch(enqueueItem(item));
  await new Promise(setImmediate);
  server.isOffline = false;
  await store.dispatch(sendQueue());
  return server.requests.map(({ body }) => body.name);
}

test('a failed item holds up its own record only', async () => {
  const items = [createItem('first'), createItem('second', { recordKey: 'first' }), createItem('third')];

  expect(await sendItems(items, 500)).toEqual(['first', 'third']);
});

test('a refused item holds up nothing', async () => {
  const items = [createItem('first'), createItem('second', { recordKey: 'first' })];

  expect(await sendItems(items, 403)).toEqual(['first', 'second']);
});

test('a replacement that cannot be stored leaves the earlier item queued', async () => {
  const store = await startTestStore();
  await store.dispatch(enqueueItem(createItem('first'), { isHeld: true }));
  const storageError = new Error('storage is full');
  AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

  await expect(store.dispatch(enqueueItem(createItem('second', { id: 'first' })))).rejects.toBe(storageError);

  expect(selectQueueItems(store.getState())).toMatchObject([{ args: { newDepartment: { name: 'first' } } }]);
});
