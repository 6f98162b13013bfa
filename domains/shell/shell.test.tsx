import { act, screen, userEvent, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Refusal } from '@/testing/fakeServer';
import { renderApp } from '@/testing/renderApp';

function listTabLabels() {
  return screen.getAllByRole('tab').map((tab) => within(tab).getByText(/./).props.children);
}

test.each([
  ['admin', ['Dashboard', 'Enquiries', 'Students', 'Work']],
  ['faculty', ['Dashboard', 'Attendance', 'Students', 'Work']],
  ['hr', ['Dashboard', 'Leave', 'Staff', 'Work']],
])('%s has its own tabs', async (role, expectedLabels) => {
  await renderApp('/', { role });
  await screen.findByRole('tab', { name: 'Dashboard' });

  expect(listTabLabels()).toEqual(expectedLabels);
});

test('the create sheet omits actions that the role may not take', async () => {
  await renderApp('/', { role: 'faculty' });

  await userEvent.press(await screen.findByRole('button', { name: 'Create' }));

  expect(screen.getByText('Apply for leave')).toBeOnTheScreen();
  expect(screen.queryByText('Collect fee')).toBeNull();
});

test.each([
  [30, true],
  [120, false],
])('after a drag of %i points down, whether the create sheet is open is %s', async (translationY, expected) => {
  await renderApp('/');
  await userEvent.press(await screen.findByRole('button', { name: 'Create' }));

  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]));

  expect(screen.queryByText('Apply for leave') !== null).toBe(expected);
});

test.each(['Attendance', 'Worksheet'])('Management’s create sheet offers %s', async (name) => {
  await renderApp('/work', { role: 'management' });

  await userEvent.press(await screen.findByRole('button', { name: 'Create' }));

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a signed-out user sees Sign-in', async () => {
  await renderApp('/', { role: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('More signs the member out', async () => {
  const { server } = await renderApp('/more', { role: 'hr', routes: { 'POST /auth/sign-out': {} } });

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(server.requests.map(({ route }) => route)).toContain('POST /auth/sign-out');
});

test('a 401 returns to Sign-in', async () => {
  const { server, services } = await renderApp('/');
  await screen.findByRole('tab', { name: 'Dashboard' });
  server.routes['GET /me'] = () => {
    throw new Refusal(401, 'invalid_token');
  };

  await act(async () => services.streams[0].send({ topic: 'staff' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a worksheet link with an impossible date opens today', async () => {
  await renderApp('/worksheet?date=2026-02-31', { routes: { 'GET /worksheets': { items: [], nextCursor: null } } });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
