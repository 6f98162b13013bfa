import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { startFakeServer } from '@/testing/fakeServer';
import { startTestStore } from '@/testing/testStore';

import { usePagedResource } from './usePagedResource';

const students = Array.from({ length: 300 }, (_, index) => ({ id: `student-${index}` }));

function listStudents({ params: { cursor = '0', limit = 50 } }) {
  const endIndex = Number(cursor) + limit;
  return {
    items: students.slice(Number(cursor), endIndex),
    nextCursor: endIndex < students.length ? String(endIndex) : null,
  };
}

async function scrollToEnd() {
  const server = startFakeServer({ 'GET /students': listStudents });
  const store = await startTestStore();
  const { result } = renderHook(() => usePagedResource('listStudents', {}), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  for (const itemCount of [50, 100, 200, 300]) {
    await waitFor(() => expect(result.current.items).toHaveLength(itemCount));
    await act(async () => result.current.loadMore());
  }
  return { server, result };
}

test('paging lists each item once, in order', async () => {
  const { result } = await scrollToEnd();

  expect(result.current.items).toEqual(students);
});

test('each page is as long as the list before it', async () => {
  const { server } = await scrollToEnd();

  expect(server.requests.map(({ params }) => params.limit)).toEqual([undefined, 50, 100, 200]);
});
