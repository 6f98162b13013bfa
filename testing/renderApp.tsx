import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/domains/shell/AppProviders';

import { startFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { startTestStore, testCredentials } from './testStore';

export const TODAY = '2026-06-10';

/** The response of GET /me at 10:30 on Wednesday 10 June 2026 in Asia/Kolkata. */
export function createMe(role) {
  return {
    today: TODAY,
    now: `${TODAY}T05:00:00Z`,
    utcOffsetMinutes: 330,
    staff: {
      id: testCredentials.accountId,
      name: 'Asha Rao',
      email: 'asha@example.com',
      phone: '',
      role,
      departmentId: null,
      departmentName: null,
      active: true,
      invitationPending: false,
      leaveBalance: 12,
      version: 1,
    },
    institution: {
      id: 'institution-1',
      name: 'Lakeside College',
      academicYear: '2026-27',
      academicYearStart: '2026-06-01',
      academicYearEnd: '2027-05-31',
      timeZone: 'Asia/Kolkata',
      currency: 'INR',
      numberLocale: 'en-IN',
      attendanceTarget: 75,
      version: 1,
    },
  };
}

/** Renders the whole app at `path`, signed in as `role` or signed out when it is null, against a fake server. */
export async function renderApp(
  path,
  { role = 'admin', routes = {}, isOffline = false, services = createFakeServices(role && testCredentials) } = {},
) {
  const server = startFakeServer({ 'GET /me': createMe(role), ...routes });
  server.isOffline = isOffline;
  const store = await startTestStore(services);
  const { unmount } = render(
    <AppProviders store={store} services={services}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </AppProviders>,
  );
  await act(async () => undefined);
  return { server, services, store, unmount };
}
