import { baseApi } from '@/core/api/baseApi';
import { restoreSession } from '@/core/session/sessionLifecycle';
import { createStore } from '@/core/store/store';

import { createFakeServices } from './fakeServices';

export const testCredentials = { token: 'test-token', accountId: 'staff-1' };

const stores = [];

// Resetting cancels the timers with which RTK Query expires unused data.
afterEach(() => stores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState())));

/** Starts a store on what AsyncStorage holds. Calling it again in one test simulates an app restart. */
export async function startTestStore(services = createFakeServices(testCredentials)) {
  const store = createStore({ apiUrl: 'https://rostra.example', services });
  stores.push(store);
  await store.dispatch(restoreSession());
  return store;
}
