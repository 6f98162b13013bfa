import AsyncStorage from '@react-native-async-storage/async-storage';

import { fetchQuery } from '@/core/api/requests';
import { endSession, startSession } from '@/core/session/sessionLifecycle';
import { Refusal, startFakeServer } from '@/testing/fakeServer';
import { createFakeServices } from '@/testing/fakeServices';
import { startTestStore, testCredentials } from '@/testing/testStore';

import { writeValue } from './accountStorage';
import { createCacheKey, MAX_CACHE_LENGTH } from './cache';
import { draftValues } from './storedValues';

const departments = { items: [{ name: 'Physics' }], nextCursor: null };
const departmentsKey = createCacheKey('listDepartments', undefined);

function waitForStorage() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startWithCacheAndDraft() {
  const server = startFakeServer({ 'GET /departments': departments });
  const store = await startTestStore();
  await store.dispatch(fetchQuery('listDepartments', undefined));
  await store.dispatch(draftValues.saveValue('admission', { name: 'Diya' }));
  await waitForStorage();
  return { server, store };
}

async function refuseNextRead({ server, store }, status, code) {
  server.routes['GET /departments'] = () => {
    throw new Refusal(status, code);
  };
  await expect(store.dispatch(fetchQuery('listDepartments', undefined))).rejects.toMatchObject({ status });
  await waitForStorage();
}

async function readStateAfterRestart() {
  return (await startTestStore()).getState();
}

test('a response is in the cache after a restart', async () => {
  await startWithCacheAndDraft();

  expect(JSON.parse((await readStateAfterRestart()).cache[departmentsKey].json)).toEqual(departments);
});

test('a full cache evicts other entries and keeps the pinned ones', async () => {
  startFakeServer({ 'GET /me': { today: '2026-06-10' }, 'GET /students': { padding: 'x'.repeat(150_000) } });
  const store = await startTestStore();
  await store.dispatch(fetchQuery('getMe', undefined));

  for (let limit = 1; limit <= 20; limit++) await store.dispatch(fetchQuery('listStudents', { limit }));
  await waitForStorage();

  const { cache } = await readStateAfterRestart();
  expect(Object.values(cache).reduce((total, entry) => total + entry.json.length, 0)).toBeLessThan(MAX_CACHE_LENGTH);
  expect(cache[createCacheKey('getMe', undefined)]).toBeDefined();
});

test('a corrupt cache row is skipped and drafts still open', async () => {
  await startWithCacheAndDraft();
  await AsyncStorage.setItem(`rostra/cache/${testCredentials.accountId}/${departmentsKey}`, '{"version":1,"val');

  expect(await readStateAfterRestart()).toMatchObject({ cache: {}, drafts: { admission: { name: 'Diya' } } });
});

test('a response with a version is in the cache after a restart', async () => {
  startFakeServer({ 'GET /reports/results': { items: [], nextCursor: null } });
  await (await startTestStore()).dispatch(fetchQuery('getResultsReport', {}));
  await waitForStorage();

  expect((await readStateAfterRestart()).cache[createCacheKey('getResultsReport', {})]).toBeDefined();
});

test('a response stored in an earlier shape is skipped', async () => {
  const entry = { json: '{"items":[]}', fetchedAt: 0, isPinned: false };
  await writeValue('cache', testCredentials.accountId, createCacheKey('getResultsReport', {}), entry);

  expect((await readStateAfterRestart()).cache).toEqual({});
});

test('when storage is full the cache makes room for a draft', async () => {
  const { store } = await startWithCacheAndDraft();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await store.dispatch(draftValues.saveValue('enquiry', { name: 'Rohan' }));

  const { cache, drafts } = await readStateAfterRestart();
  expect(cache).toEqual({});
  expect(drafts.enquiry).toEqual({ name: 'Rohan' });
});

test('a 401 ends the session and keeps drafts for the next sign-in', async () => {
  const app = await startWithCacheAndDraft();

  await refuseNextRead(app, 401, 'invalid_token');
  expect(app.store.getState().session.endReason).toBe('expired');
  await app.store.dispatch(startSession({ ...testCredentials, token: 'new-token' }));

  expect(app.store.getState().drafts).toEqual({ admission: { name: 'Diya' } });
});

test('a disabled account loses its cached records', async () => {
  const app = await startWithCacheAndDraft();

  await refuseNextRead(app, 403, 'account_disabled');

  expect(app.store.getState().session.endReason).toBe('disabled');
  expect((await readStateAfterRestart()).cache).toEqual({});
});

test('signing out deletes the copies of exported files', async () => {
  const services = createFakeServices(testCredentials);
  const store = await startTestStore(services);

  await store.dispatch(endSession('signedOut'));

  expect(services.documents.deleteCopies).toHaveBeenCalled();
});

test('another account sees neither the cache nor the drafts', async () => {
  const { store } = await startWithCacheAndDraft();

  await store.dispatch(endSession('expired'));
  await store.dispatch(startSession({ token: 'other-token', accountId: 'staff-2' }));

  const { cache, drafts } = store.getState();
  expect({ cache, drafts }).toEqual({ cache: {}, drafts: {} });
});

test('a response that the server now refuses leaves the cache', async () => {
  const session = await startWithCacheAndDraft();

  await refuseNextRead(session, 403, 'role_forbidden');

  expect((await readStateAfterRestart()).cache[departmentsKey]).toBeUndefined();
});

test('a server failure leaves the cache as it is', async () => {
  const session = await startWithCacheAndDraft();

  await refuseNextRead(session, 503, 'unavailable');

  expect((await readStateAfterRestart()).cache[departmentsKey]).toBeDefined();
});
