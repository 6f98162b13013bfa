import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { NO_RESPONSE } from '@/testing/fakeServer';
import { renderApp } from '@/testing/renderApp';
import { testCredentials } from '@/testing/testStore';

const task = {
  id: 'task-1',
  title: 'Exam seating plan',
  description: '',
  assigneeId: testCredentials.accountId,
  assigneeName: 'Nikhil Das',
  assigneeActive: true,
  assignerId: 'staff-2',
  assignerName: 'Farah Khan',
  assignerActive: true,
  dueDate: '2026-06-12',
  priority: 'normal',
  status: 'in_progress',
  progress: 60,
  version: 1,
};

function renderTask(fields: object = {}, saveTask: unknown = task) {
  const routes = {
    'GET /tasks/task-1': { ...task, ...fields },
    'GET /tasks/task-1/history': { items: [], nextCursor: null },
    'PATCH /tasks/task-1': saveTask,
  };
  return renderApp('/tasks/task-1', { role: 'hr', routes });
}

test('a screen reader adjusts the progress in steps of five', async () => {
  await renderTask();

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 65 });
});

test('a failed save keeps the chosen progress', async () => {
  await renderTask({}, () => {
    throw NO_RESPONSE;
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Less progress' }));

  await userEvent.press(screen.getByRole('button', { name: 'Save progress' }));

  expect(await screen.findByText(/^You are offline, or/)).toBeOnTheScreen();
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 55 });
});

test('a reader who is neither assignee nor assigner has no controls', async () => {
  await renderTask({ assigneeId: 'staff-3' });

  await screen.findByText('Exam seating plan');

  expect(screen.queryByRole('slider')).toBeNull();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test('taking over a deactivated assigner’s task offers its actions', async () => {
  const { server } = await renderTask({ assignerActive: false });
  server.routes['POST /tasks/task-1/takeover'] = () =>
    (server.routes['GET /tasks/task-1'] = { ...task, assignerId: testCredentials.accountId });

  await userEvent.press(await screen.findByRole('button', { name: 'Take over' }));

  expect(await screen.findByRole('button', { name: 'More actions' })).toBeOnTheScreen();
});
