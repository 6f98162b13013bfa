import { screen, userEvent } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/testing/renderApp';

const notification = {
  id: 'notification-1',
  kind: 'correction_decided',
  title: 'Your attendance correction was applied',
  body: 'B.Sc Physics 1 A',
  route: '/attendance/corrections?view=decided',
  readAt: `${TODAY}T04:55:00Z`,
  createdAt: `${TODAY}T04:50:00Z`,
};

test('a decision’s notification opens the Decided tab', async () => {
  await renderApp('/notifications', {
    role: 'faculty',
    routes: {
      'GET /notifications': { items: [notification], nextCursor: null, unreadCount: 0 },
      'GET /attendance-corrections': { items: [], nextCursor: null },
    },
  });

  await userEvent.press(await screen.findByText(notification.title));

  expect(await screen.findByRole('tab', { name: 'Decided' })).toBeSelected();
});
