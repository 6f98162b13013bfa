import { waitFor } from '@testing-library/react-native';

import { enqueueItem } from '@/core/offline/queue/queueItems';
import { selectQueueItems } from '@/core/offline/queue/queueSlice';
import { endSession, startSession } from '@/core/session/sessionLifecycle';
import { NO_RESPONSE, Refusal, startFakeServer } from '@/testing/fakeServer';
import { createFakeServices } from '@/testing/fakeServices';
import { startTestStore, testCredentials } from '@/testing/testStore';

import { fetchQuery, sendMutation } from './requests';

const NEW_TOKEN = 'new-token';
const departments = { items: [], nextCursor: null };
const queueItem = { id: '1', recordKey: '1', name: 'createDepartment', args: { newDepartment: {} }, context: null };

function requireNewToken({ authorization }) {
  if (authorization !== `Bearer ${NEW_TOKEN}`) throw new Refusal(401, 'invalid_token');
  return departments;
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/** Starts a password change that the server has made, and whose response the test delivers or loses. */
async function startPasswordChange() {
  const response = createDeferred();
  const server = startFakeServer({
    'POST /auth/change-password': () => response.promise,
    'GET /departments': requireNewToken,
    'POST /departments': requireNewToken,
  });
  const services = createFakeServices(testCredentials);
  const store = await startTestStore(services);
  const change = store.dispatch(sendMutation('changePassword', { passwordChange: {} }));
  const waitForRequestCount = (count) => waitFor(() => expect(server.requests).toHaveLength(count));
  await waitForRequestCount(1);
  return {
    server,
    services,
    store,
    waitForRequestCount,
    deliverResponse() {
      response.resolve({ token: NEW_TOKEN });
      return change;
    },
    loseResponse() {
      response.reject(NO_RESPONSE);
      return change.catch(() => undefined);
    },
  };
}

test('the new token is used after a restart', async () => {
  const { services, deliverResponse } = await startPasswordChange();

  await deliverResponse();

  const restartedStore = await startTestStore(services);
  expect(await restartedStore.dispatch(fetchQuery('listDepartments', undefined))).toEqual(departments);
});

test('a read that is refused before the new token arrives is repeated with it', async () => {
  const { store, waitForRequestCount, deliverResponse } = await startPasswordChange();
  const read = store.dispatch(fetchQuery('listDepartments', undefined));
  await waitForRequestCount(2);

  await deliverResponse();

  expect(await read).toEqual(departments);
  expect(store.getState().session.credentials.token).toBe(NEW_TOKEN);
});

test('a read that is refused after the new token arrives is repeated with it', async () => {
  const { server, store, waitForRequestCount, deliverResponse } = await startPasswordChange();
  const delay = createDeferred();
  server.routes['GET /departments'] = (request) => delay.promise.then(() => requireNewToken(request));
  const read = store.dispatch(fetchQuery('listDepartments', undefined));
  await waitForRequestCount(2);

  await deliverResponse();
  delay.resolve();

  expect(await read).toEqual(departments);
});

test('a queued submit that is in flight is sent with the new token', async () => {
  const { store, waitForRequestCount, deliverResponse } = await startPasswordChange();
  await store.dispatch(enqueueItem(queueItem));
  await waitForRequestCount(2);

  await deliverResponse();

  await waitFor(() => expect(store.getState().queue.isSending).toBe(false));
  expect(store.getState().queue.responses).toEqual({ [queueItem.id]: departments });
});

test('a lost response ends the session and keeps the queue', async () => {
  const { server, store, waitForRequestCount, loseResponse } = await startPasswordChange();
  await store.dispatch(enqueueItem(queueItem));
  await waitForRequestCount(2);

  await loseResponse();

  await waitFor(() => expect(store.getState().session.endReason).toBe('expired'));
  server.isOffline = true;
  await store.dispatch(startSession(testCredentials));
  expect(selectQueueItems(store.getState())).toMatchObject([{ id: queueItem.id, refusal: null }]);
});

test('a token that arrives after sign-out is not stored', async () => {
  const { services, store, deliverResponse } = await startPasswordChange();
  await store.dispatch(endSession('signedOut'));

  await deliverResponse().catch(() => undefined);

  expect(services.credentialStorage.write).not.toHaveBeenCalled();
});

test('a refused write is not repeated with another account’s token', async () => {
  const { server, store, waitForRequestCount, loseResponse } = await startPasswordChange();
  const write = store.dispatch(sendMutation('createDepartment', queueItem.args)).catch(() => undefined);
  await waitForRequestCount(2);
  await store.dispatch(startSession({ token: NEW_TOKEN, accountId: 'staff-2' }));

  await Promise.all([loseResponse(), write]);

  expect(server.requests).toHaveLength(2);
});

test('the session continues when the secure store refuses the new token', async () => {
  const { services, store, deliverResponse } = await startPasswordChange();
  services.credentialStorage.write.mockRejectedValue(new Error('keychain is unavailable'));

  await deliverResponse();

  expect(await store.dispatch(fetchQuery('listDepartments', undefined))).toEqual(departments);
});
