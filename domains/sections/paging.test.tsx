import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { renderApp } from '@/testing/renderApp';
import { createSectionRoutes } from '@/testing/sectionRoutes';

const onePageRoutes = createSectionRoutes(100);
const twoPageRoutes = createSectionRoutes(101);

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openPicker(routes) {
  const app = await renderApp('/marks/entry', { routes });
  await pressButton('Section: Choose a section');
  await screen.findByText('B.Com 1 1');
  return app;
}

function searchFor(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

/** A FlatList renders only its first rows in Jest, so the options are read from its props. */
function listOptionLabels() {
  return screen.UNSAFE_getByType(FlatList).props.data.map((option) => option.label);
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

test('a picker searches a one-page list at once and offline', async () => {
  const { server } = await openPicker(onePageRoutes);
  server.isOffline = true;

  searchFor('zoo');

  expect(listOptionLabels()).toEqual(['Zoology 1 A']);
});

test('a picker finds a section beyond the first page on the server', async () => {
  await openPicker(twoPageRoutes);

  searchFor('zoo');

  expect(await screen.findByRole('radio', { name: /Zoology 1 A/ })).toBeOnTheScreen();
});

test('a picker loads the next page at the end of its list', async () => {
  await openPicker(twoPageRoutes);

  scrollToEnd();

  await waitFor(() => expect(listOptionLabels().slice(99)).toEqual(['B.Com 1 100', 'Zoology 1 A']));
});

test('a picker retries a page that failed', async () => {
  const { server } = await openPicker(twoPageRoutes);
  server.isOffline = true;
  scrollToEnd();
  await screen.findByText('Couldn’t load more sections.');
  server.isOffline = false;

  await pressButton('Try again');

  await waitFor(() => expect(listOptionLabels()).toContain('Zoology 1 A'));
});

test('the end of a picker’s list does not request a failed page again', async () => {
  const { server } = await openPicker(twoPageRoutes);
  server.isOffline = true;
  scrollToEnd();
  await screen.findByText('Couldn’t load more sections.');
  server.isOffline = false;

  await act(async () => scrollToEnd());

  expect(server.requests.filter(({ params }) => params.cursor)).toEqual([]);
});

test('a failed search is not shown as no results', async () => {
  const { server } = await openPicker(twoPageRoutes);
  server.isOffline = true;

  searchFor('zoo');

  expect(await screen.findByText('Couldn’t load sections')).toBeOnTheScreen();
  expect(screen.queryByText('No results')).toBeNull();
});

test('a chosen search result has its label without another request', async () => {
  const { server } = await openPicker(twoPageRoutes);
  searchFor('zoo');
  const option = await screen.findByRole('radio', { name: /Zoology 1 A/ });
  server.isOffline = true;

  await userEvent.press(option);

  expect(await screen.findByRole('button', { name: 'Section: Zoology 1 A' })).toBeOnTheScreen();
});

test.each(['/marks/entry', '/students', '/reports/register', '/attendance/mark'])(
  '%s labels a selected section beyond the first page',
  async (path) => {
    await renderApp(`${path}?sectionId=zoology-1`, { routes: twoPageRoutes });

    expect(await screen.findByRole('button', { name: 'Section: Zoology 1 A' })).toBeOnTheScreen();
  },
);

test('the register opens on the member’s section beyond the first page', async () => {
  await renderApp('/reports/register', { role: 'faculty', routes: twoPageRoutes });

  expect(await screen.findByRole('button', { name: 'Section: Zoology 1 A' })).toBeOnTheScreen();
});

test('the list counts the sections of all pages', async () => {
  await renderApp('/sections', { routes: twoPageRoutes });

  expect(await screen.findByText('101 sections')).toBeOnTheScreen();
});

test.each([
  ['one page', onePageRoutes],
  ['two pages', twoPageRoutes],
])('the list filters %s by department', async (_description, routes) => {
  await renderApp('/sections?departmentId=biology', { routes });

  expect(await screen.findByText('1 section')).toBeOnTheScreen();
  expect(screen.getByText('Zoology 1 A')).toBeOnTheScreen();
});

test.each([
  ['one page', onePageRoutes, '700 active'],
  ['two pages', { ...twoPageRoutes, 'GET /students/count': { activeCount: 707 } }, '707 active'],
])('the student count covers %s of sections', async (_description, routes, expectedText) => {
  await renderApp('/students', { routes });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an enquiry suggests a course beyond the first page', async () => {
  await renderApp('/enquiries/new', { routes: twoPageRoutes });

  expect(await screen.findByText('Zoology')).toBeOnTheScreen();
});
