import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { sendQueue } from '@/core/offline/queue/sendQueue';
import { startSession } from '@/core/session/sessionLifecycle';
import { sessionEnded } from '@/core/session/sessionSlice';
import { NO_RESPONSE, Refusal, startFakeServer } from '@/testing/fakeServer';
import { startTestStore, testCredentials } from '@/testing/testStore';

import { formatSlotKey } from './classSlot';
import { changeMarks, selectMarks, submitDraft } from './drafts';
import { convertToEntries, convertToMarks, markAll, STATUSES } from './marks';
import { releaseSubmit, selectSubmitItems } from './submits';

const SEED = 20260610;
const students = ['student-1', 'student-2', 'student-3'].map((id) => ({ id }));

const flushPromises = () => new Promise(setImmediate);

/** The server's rules for creates, edits and their repeats. `faults` holds the outcome of each next request. */
function startAttendanceServer() {
  const server = startFakeServer({});
  const sessions = new Map();
  const faults = [];
  let openGate;
  let gate;

  function applyEdit(session, editId, { revision, version, entries }) {
    const earlier = session.attempts.get(editId);
    if (earlier?.revision >= revision) return;
    if ((earlier?.version ?? version) !== session.version) throw new Refusal(409, 'version_outdated');
    session.marks = { ...session.marks, ...convertToMarks(entries) };
    session.attempts.set(editId, { revision, version: ++session.version });
  }

  const injectFaults =
    (handle) =>
    async ({ body }) => {
      const fault = faults.shift();
      await gate;
      if (typeof fault === 'number') throw new Refusal(fault, 'injected');
      if (fault === 'lost request') throw NO_RESPONSE;
      const { id, version } = handle(body);
      if (fault === 'lost response') throw NO_RESPONSE;
      return { id, version };
    };

  server.routes['POST /attendance-sessions'] = injectFaults((body) => {
    if (!sessions.has(body.period)) {
      const session = { id: body.id, version: 0, marks: {}, attempts: new Map() };
      sessions.set(body.period, session);
      server.routes[`PATCH /attendance-sessions/${body.id}`] = injectFaults((edit) => {
        applyEdit(session, edit.editId, edit);
        return session;
      });
    }
    const session = sessions.get(body.period);
    if (session.id !== body.id) throw new Refusal(409, 'session_exists');
    applyEdit(session, body.id, { ...body, version: 0 });
    return session;
  });

  return {
    sessions,
    faults,
    requests: server.requests,
    /** Keeps requests in flight until `resume`. */
    pause: () => void (gate ??= new Promise((resolve) => (openGate = resolve))),
    resume() {
      openGate?.();
      gate = undefined;
    },
  };
}

/** Opens the class as its screen would, with the session that the server holds now. */
function openClass(server, period) {
  const slot = { sectionId: 'section-1', date: '2026-06-10', period };
  const session = server.sessions.get(period);
  const saved = session && { id: session.id, version: session.version, entries: convertToEntries(session.marks) };
  return {
    slot,
    slotKey: formatSlotKey(slot),
    students,
    saved,
    baseMarks: session?.marks ?? markAll(students, 'present'),
  };
}

/** Returns the marks that the screen showed at the submit. */
async function submitMarks(store, server, period, changedMarks) {
  const opened = openClass(server, period);
  await store.dispatch(changeMarks(opened, changedMarks));
  const shownMarks = selectMarks(store.getState(), opened);
  if (await store.dispatch(submitDraft(opened))) await store.dispatch(releaseSubmit(opened.slotKey, null));
  await flushPromises();
  return shownMarks;
}

test('a refused submit is kept and not retried, while one whose response is lost is saved once', async () => {
  const [server, store] = [startAttendanceServer(), await startTestStore()];
  server.faults.push(403, 'lost response');

  await submitMarks(store, server, 1, { 'student-1': 'absent' });
  await submitMarks(store, server, 2, { 'student-2': 'absent' });
  await store.dispatch(sendQueue());

  expect(server.requests.map(({ body }) => body.period)).toEqual([1, 2, 2]);
  expect(selectSubmitItems(store.getState())).toMatchObject([
    { context: { slot: { period: 1 } }, refusal: { status: 403 } },
  ]);
  expect([...server.sessions]).toMatchObject([[2, { version: 1 }]]);
});

test('a submit that is edited while in flight reaches the server with the edit', async () => {
  const [server, store] = [startAttendanceServer(), await startTestStore()];
  server.pause();
  await submitMarks(store, server, 1, { 'student-1': 'absent' });

  await submitMarks(store, server, 1, { 'student-1': 'late' });
  server.resume();
  await flushPromises();

  expect(server.sessions.get(1).marks['student-1']).toBe('late');
});

test('a submit that waits for a position is sent after a restart', async () => {
  const server = startAttendanceServer();
  await (await startTestStore()).dispatch(submitDraft(openClass(server, 1)));
  expect(server.requests).toEqual([]);

  await (await startTestStore()).dispatch(sendQueue());

  expect(server.sessions.size).toBe(1);
});

test('another account neither sees nor sends a queued submit', async () => {
  const [server, store] = [startAttendanceServer(), await startTestStore()];
  server.faults.push(401);
  await submitMarks(store, server, 1, {});

  await store.dispatch(startSession({ token: 'other-token', accountId: 'staff-2' }));
  await store.dispatch(sendQueue());

  expect([selectSubmitItems(store.getState()), server.sessions.size]).toEqual([[], 0]);
});

const commandArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('submit'),
      period: fc.integer({ min: 1, max: 3 }),
      studentId: fc.constantFrom(...students.map(({ id }) => id)),
      status: fc.constantFrom(...STATUSES),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: fc.constantFrom('lost request', 'lost response', 500, 429, 401, 403),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('sync', 'restart', 'pause', 'resume') }) },
);

async function runCommands(commands) {
  await AsyncStorage.clear();
  const server = startAttendanceServer();
  const expectedMarks = new Map();
  let store = await startTestStore();

  async function signInIfNeeded() {
    await flushPromises();
    if (!store.getState().session.credentials) await store.dispatch(startSession({ ...testCredentials }));
  }

  for (const { type, period, studentId, status, fault } of commands) {
    if (type === 'submit') expectedMarks.set(period, await submitMarks(store, server, period, { [studentId]: status }));
    if (type === 'fault') server.faults.push(fault);
    if (type === 'sync') void store.dispatch(sendQueue());
    if (type === 'pause') server.pause();
    if (type === 'resume') server.resume();
    if (type === 'restart') {
      // Ending the session keeps the old process's requests in flight from writing to storage.
      store.dispatch(sessionEnded(null));
      store = await startTestStore();
    }
    await signInIfNeeded();
  }
  server.faults.length = 0;
  server.resume();
  await signInIfNeeded();
  await store.dispatch(sendQueue());
  return { server, expectedMarks, restartedStore: await startTestStore() };
}

test('each submit is on the server once or still on the phone, after any faults, edits and restarts', async () => {
  const property = fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 30, size: 'max' }), async (commands) => {
    const { server, expectedMarks, restartedStore } = await runCommands(commands);
    const items = selectSubmitItems(restartedStore.getState());

    // With no colleague, only an injected 403 can leave an item behind.
    expect(items.filter(({ refusal }) => refusal?.status !== 403)).toEqual([]);
    for (const [period, marks] of expectedMarks) {
      const unsentMarks = items.find(({ context }) => context.slot.period === period)?.context.draft.marks;
      expect({ ...server.sessions.get(period)?.marks, ...unsentMarks }).toEqual(marks);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 150 });
}, 120_000);
