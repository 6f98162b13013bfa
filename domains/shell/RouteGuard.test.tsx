import { act, screen, userEvent } from '@testing-library/react-native';

import { createMe, renderApp } from '@/testing/renderApp';

const NO_ACCESS_TITLE = 'You can’t open this';

test.each([
  ['faculty', '/enquiries/new'],
  ['faculty', '/marks/sheet?sectionId=section-1'],
  ['admin', '/staff/invite'],
  ['admin', '/settings'],
  ['hr', '/students/student-1/edit'],
  ['hr', '/students'],
])('a link shows %s no access to %s', async (role, path) => {
  await renderApp(path, { role });

  expect(await screen.findByText(NO_ACCESS_TITLE)).toBeOnTheScreen();
});

test('Back leads from a refused link to the Dashboard', async () => {
  await renderApp('/staff/invite', { role: 'faculty' });

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('an open form closes when the member loses its role', async () => {
  const { server, services } = await renderApp('/staff/invite', { role: 'hr' });
  await screen.findByLabelText('Full name');
  server.routes['GET /me'] = createMe('faculty');

  await act(async () => services.streams[0].send({ topic: 'staff' }));

  expect(await screen.findByText(NO_ACCESS_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test.each([
  ['a task that a colleague assigned', '/tasks/task-1/edit', /Only the person who assigned/],
  ['a Management profile', '/staff/staff-2/edit', /Only Management can/],
])('a link shows HR no form for %s', async (_record, path, expectedMessage) => {
  const routes = {
    'GET /tasks/task-1': { id: 'task-1', status: 'open', assignerId: 'staff-2' },
    'GET /staff/staff-2': { ...createMe('management').staff, id: 'staff-2' },
  };

  await renderApp(path, { role: 'hr', routes });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
