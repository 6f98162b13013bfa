import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import * as AvatarModule from '@/components/base/Avatar';
import * as HeaderModule from '@/components/layout/Header';
import * as CountTileModule from '@/components/meters/CountTile';
import { Refusal } from '@/testing/fakeServer';
import { createFakeServices } from '@/testing/fakeServices';
import { renderApp, TODAY } from '@/testing/renderApp';
import { testCredentials } from '@/testing/testStore';

const YESTERDAY = '2026-06-09';
const CREATE_ROUTE = 'POST /attendance-sessions';
const EDIT_ROUTE = 'PATCH /attendance-sessions/session-1';

const createStudents = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `id-${index + 1}`,
    name: `Student ${index + 1}`,
    admissionNo: `2026-${index + 1}`,
  }));
const createRoster = (items) => ({ sectionLabel: 'Physics 1 A', canMark: true, periods: [], items });
const formatMarkPath = (date) => `/attendance/mark?sectionId=section-1&date=${date}&period=2`;
const formatSessionsRoute = (date) => `GET /sections/section-1/sessions/${date}`;

function createSession(statuses, fields) {
  const entries = statuses.map((status, index) => ({
    studentId: `id-${index + 1}`,
    studentName: `Student ${index + 1}`,
    status,
  }));
  const submittedAt = `${TODAY}T04:50:00Z`;
  return {
    id: 'session-1',
    period: 2,
    version: 1,
    markedByName: 'Meera Joshi',
    locationStatus: 'hidden',
    submittedAt,
    entries,
    ...fields,
  };
}

async function renderClass({ date = TODAY, studentCount = 3, sessions = [], routes, ...options } = {}) {
  const app = await renderApp(formatMarkPath(date), {
    role: 'faculty',
    routes: {
      'GET /sections/section-1/roster': createRoster(createStudents(studentCount)),
      [formatSessionsRoute(YESTERDAY)]: { items: [] },
      [formatSessionsRoute(TODAY)]: { items: [] },
      [formatSessionsRoute(date)]: { items: sessions },
      [CREATE_ROUTE]: ({ body }) =>
        createSession(
          body.entries.map(({ status }) => status),
          { id: body.id },
        ),
      ...routes,
    },
    ...options,
  });
  await screen.findByLabelText(/^Student 1, /);
  return app;
}

async function press(name) {
  const target = await screen.findByLabelText(name);
  await act(async () => void fireEvent.press(target));
}

const findBody = (server, route) => server.requests.findLast((request) => request.route === route)?.body;

async function announceSession({ server, services }, session) {
  server.routes[formatSessionsRoute(TODAY)] = { items: [session] };
  await act(async () => services.streams.find(({ url }) => url.endsWith('/stream')).send({ topic: 'attendance' }));
}

afterEach(() => jest.restoreAllMocks());

test('a tap cycles Present, Absent and Late with a haptic tick', async () => {
  const { services } = await renderClass();

  for (const label of ['Present', 'Absent', 'Late']) await press(`Student 1, ${label}`);

  expect(screen.getByLabelText('Student 1, Present')).toBeOnTheScreen();
  expect(services.haptics.playTick).toHaveBeenCalledTimes(3);
});

test('a tap among 200 students re-renders one row and the counters', async () => {
  const spies = [
    jest.spyOn(AvatarModule, 'Avatar'),
    jest.spyOn(CountTileModule, 'CountTile'),
    jest.spyOn(HeaderModule, 'NavigationHeader'),
  ];
  await renderClass({ studentCount: 200 });
  spies.forEach((spy) => spy.mockClear());

  await press('Student 2, Present');

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 3, 0]);
  expect(screen.getByLabelText('199 Present')).toBeOnTheScreen();
});

test('another date starts all Present and keeps the first date’s draft', async () => {
  await renderClass({ date: YESTERDAY });
  for (const name of ['Student 1', 'Student 2', 'Student 3']) await press(`${name}, Present`);

  await act(async () => router.replace(formatMarkPath(TODAY)));
  expect(await screen.findByLabelText('3 Present')).toBeOnTheScreen();

  await act(async () => router.replace(formatMarkPath(YESTERDAY)));
  expect(await screen.findByLabelText('3 Absent')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const { unmount } = await renderClass();
  await press('Student 2, Present');
  unmount();

  await renderClass();

  expect(screen.getByLabelText('Student 2, Absent')).toBeOnTheScreen();
});

test('a submit carries the position', async () => {
  const { server } = await renderClass();

  await press('Submit attendance');

  await screen.findByText('Attendance saved');
  expect(findBody(server, CREATE_ROUTE)).toMatchObject({ lat: 18.52, lng: 73.85, accuracyMetres: 12 });
});

test('the marks are queued before the location is explained or requested', async () => {
  const services = createFakeServices(testCredentials);
  services.location.getPermission.mockResolvedValue('undetermined');
  const { store } = await renderClass({ services });

  await press('Submit attendance');

  await screen.findByText('Record where you marked this class?');
  expect(Object.keys(store.getState().queue.items)).toHaveLength(1);
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test('same as last period copies that period’s marks', async () => {
  await renderClass({ sessions: [createSession(['absent', 'present', 'late'], { period: 1 })] });

  await press('More actions');
  fireEvent.press(screen.getByText('Same as last period'));

  expect(await screen.findByLabelText('Student 3, Late')).toBeOnTheScreen();
});

test('a colleague’s live submit leaves the marks being edited', async () => {
  const app = await renderClass();
  await press('Student 1, Present');

  await announceSession(app, createSession(['present', 'absent', 'present']));

  await screen.findByText(/Meera Joshi saved this class meanwhile/);
  expect(screen.getByLabelText('Student 1, Absent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Student 2, Present')).toBeOnTheScreen();
});

test('a duplicate submit saves only the marks chosen in the comparison', async () => {
  const saved = createSession(['present', 'absent', 'present']);
  const app = await renderClass({
    routes: { [CREATE_ROUTE]: () => Promise.reject(new Refusal(409, 'session_exists')), [EDIT_ROUTE]: saved },
  });
  await press('Student 1, Present');
  await announceSession(app, saved);
  await press('Save changes');

  await screen.findByText('Meera Joshi marked this class first. 2 students differ from your list.');
  await press('Yours: Absent');
  await press('Save 1 change');

  await waitFor(() =>
    expect(findBody(app.server, EDIT_ROUTE)).toMatchObject({
      version: 1,
      entries: [{ studentId: 'id-1', status: 'absent' }],
    }),
  );
});

test('a roster that changed before the submit arrived keeps the other marks', async () => {
  const { server, services } = await renderClass({
    routes: { [CREATE_ROUTE]: () => Promise.reject(new Refusal(409, 'student_not_on_roster')) },
  });
  await press('Student 1, Present');
  server.routes['GET /sections/section-1/roster'] = createRoster(createStudents(2));
  await press('Submit attendance');
  await screen.findByText(/The class list has changed/);
  await act(async () => services.streams[0].send({ topic: 'students' }));
  await waitFor(() => expect(screen.queryByText('Student 3')).toBeNull());

  await press('Submit again');

  await waitFor(() =>
    expect(findBody(server, CREATE_ROUTE).entries).toEqual([
      { studentId: 'id-1', status: 'absent' },
      { studentId: 'id-2', status: 'present' },
    ]),
  );
});

test('faculty change a past day through a correction request', async () => {
  const route = 'POST /attendance-sessions/session-1/corrections';
  const { server } = await renderClass({
    date: YESTERDAY,
    sessions: [createSession(['absent', 'present', 'present'])],
    routes: { [route]: ({ body }) => ({ ...body, changes: [{ studentId: 'id-1', after: 'late' }] }) },
  });

  await press('Student 1, Absent');
  await press('Request correction');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Came after the roll');
  await press('Send request');

  await waitFor(() =>
    expect(findBody(server, route)).toMatchObject({
      reason: 'Came after the roll',
      entries: [{ studentId: 'id-1', status: 'late' }],
    }),
  );
});

test('a correction request says when an earlier attempt was saved with other marks', async () => {
  const changes = [{ studentId: 'id-2', after: 'absent' }];
  await renderClass({
    date: YESTERDAY,
    sessions: [createSession(['absent', 'present', 'present'])],
    routes: { 'POST /attendance-sessions/session-1/corrections': ({ body }) => ({ ...body, changes }) },
  });
  await press('Student 1, Absent');
  await press('Request correction');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Came in late');

  await press('Send request');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('without your later changes'),
    ),
  );
});

test('the footer does not promise a location that is blocked', async () => {
  const services = createFakeServices(testCredentials);
  services.location.getPermission.mockResolvedValue('blocked');

  await renderClass({ services });

  expect(await screen.findByText('Location is off, so it isn’t recorded')).toBeOnTheScreen();
});
