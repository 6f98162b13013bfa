import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

const summary = {
  markCount: 1,
  percentage: 80,
  highestPercentage: 80,
  lowestPercentage: 80,
  bandCounts: [0, 0, 0, 1, 0],
};

function createPage(sectionLabel: string, nextCursor: string | null) {
  const section = { sectionId: sectionLabel, sectionLabel, summary, subjects: [{ subject: 'Optics', summary }] };
  return { academicYear: '2026-27', summary, sectionCount: 2, weakestSubjects: [], items: [section], nextCursor };
}

async function renderTwoPages({ isOffline = false } = {}) {
  const getPage = ({ params }) => (params.cursor ? createPage('B.Com 1 B', null) : createPage('B.Com 1 A', 'next'));
  const routes = { 'GET /reports/results': getPage };
  const app = await renderApp('/reports/results', { role: 'management', routes, isOffline });
  await screen.findByText('B.Com 1 A');
  return app;
}

test('Show more lists the sections of the next page', async () => {
  await renderTwoPages();

  await userEvent.press(screen.getByRole('button', { name: 'Show more (1 left)' }));

  expect(await screen.findByText('B.Com 1 B')).toBeOnTheScreen();
});

test('a page that failed is reported under the bars and can be retried', async () => {
  const { server } = await renderTwoPages();
  server.isOffline = true;
  await userEvent.press(screen.getByRole('button', { name: 'Show more (1 left)' }));
  await screen.findByText('Couldn’t load 1 more.');
  server.isOffline = false;

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('B.Com 1 B')).toBeOnTheScreen();
});

test('a cached first page is not shown as the whole list', async () => {
  (await renderTwoPages()).unmount();

  await renderTwoPages({ isOffline: true });

  expect(await screen.findByText('Couldn’t load 1 more.')).toBeOnTheScreen();
});

test('the export includes pages that are not shown', async () => {
  const { services } = await renderTwoPages();

  await userEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  await waitFor(() => expect(services.documents.shareFile).toHaveBeenCalled());
  expect(services.documents.shareFile.mock.calls[0][0].content).toContain('B.Com 1 B,Optics');
});
