import { startFakeServer } from '@/testing/fakeServer';
import { startTestStore } from '@/testing/testStore';

import { rolloverApi } from './rolloverApi';

test('a rollover is given three minutes', async () => {
  const server = startFakeServer({ 'POST /rollover': {} });
  const store = await startTestStore();

  await store.dispatch(rolloverApi.endpoints.rollOverYear.initiate({ newRollover: { academicYear: '2027-28' } }));

  expect(server.requests).toContainEqual(
    expect.objectContaining({ route: 'POST /rollover', body: { academicYear: '2027-28' }, timeoutMs: 180_000 }),
  );
});
