import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/testing/renderApp';

function createDashboard({ collectedTotal = 184500, hasStudents = true } = {}) {
  return {
    date: TODAY,
    classes: [],
    own: { unreadCount: 0, dueTaskCount: 0, overdueTaskCount: 0, firstDueTaskTitle: null, worksheetHours: null },
    attendance: { percentage: 91.4, markedCount: 38, waitingCount: 4, upcomingCount: 0 },
    office: {
      collectedTotal,
      receiptCount: 14,
      dueFollowUpCount: 7,
      overdueFollowUpCount: 0,
      weekAdmissionCount: 2,
      previousWeekAdmissionCount: 2,
      pendingCorrectionCount: 0,
    },
    setup: { departmentCount: 1, sectionCount: 1, hasColleagues: true, hasStudents },
  };
}

async function visitDashboardAndQuit() {
  const { unmount } = await renderApp('/', { routes: { 'GET /dashboard': createDashboard() } });
  await screen.findByText('₹1,84,500');
  unmount();
}

afterEach(() => jest.restoreAllMocks());

test('a college without students sees the set-up checklist', async () => {
  await renderApp('/', { routes: { 'GET /dashboard': createDashboard({ hasStudents: false }) } });

  expect(await screen.findByText('3 of 4 done')).toBeOnTheScreen();
});

test('a colleague’s receipt updates today’s collections', async () => {
  const { server, services } = await renderApp('/', { routes: { 'GET /dashboard': createDashboard() } });
  await screen.findByText('₹1,84,500');
  server.routes['GET /dashboard'] = createDashboard({ collectedTotal: 185000 });

  await act(async () => services.streams[0].send({ topic: 'fees' }));

  expect(await screen.findByText('₹1,85,000')).toBeOnTheScreen();
});

test('a cold start with no network shows the cache with its age', async () => {
  await visitDashboardAndQuit();

  await renderApp('/', { isOffline: true });

  expect(await screen.findByText(/^You are offline\. Showing data from 10:(29|3\d)\.$/)).toBeOnTheScreen();
  expect(screen.getByText('₹1,84,500')).toBeOnTheScreen();
});

test('a wrong phone clock does not change today', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2019-01-01T00:00:00Z'));

  await renderApp('/', { routes: { 'GET /dashboard': createDashboard() } });

  expect(await screen.findByText('Wednesday, 10 Jun')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { server } = await renderApp('/');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.routes['GET /dashboard'] = createDashboard();

  await userEvent.press(retryButton);

  expect(await screen.findByText('91.4%')).toBeOnTheScreen();
});

test('a push message appears as a toast', async () => {
  const { services } = await renderApp('/', {
    routes: {
      'GET /dashboard': createDashboard(),
      'GET /notifications/notification-1': { title: 'Leave approved', route: '/leave' },
    },
  });
  await screen.findByText('91.4%');

  await act(async () => services.emitPush({ notificationId: 'notification-1' }));

  expect(await screen.findByText('Leave approved')).toBeOnTheScreen();
});
