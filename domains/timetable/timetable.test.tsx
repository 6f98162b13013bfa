import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Refusal } from '@/testing/fakeServer';
import { renderApp, TODAY } from '@/testing/renderApp';

const holiday = { id: 'holiday-1', name: 'Sports Day', fromDate: TODAY, toDate: TODAY, version: 3 };
const holidayList = { items: [holiday], nextCursor: null };

/** Answers like a server whose stored version is 4, so an edit without a version succeeds. */
function checkVersion({ body }) {
  if (body.version === 3) throw new Refusal(409, 'version_outdated');
  return body;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('an edit of an outdated holiday explains the conflict', async () => {
  await renderApp('/holidays', { routes: { 'GET /holidays': holidayList, 'PATCH /holidays/holiday-1': checkVersion } });
  await pressButton(/Sports Day/);

  await pressButton('Save holiday');

  expect(await screen.findByText(/Someone else changed this record/)).toBeOnTheScreen();
});

test('an edit of outdated period times explains the conflict', async () => {
  await renderApp('/periods/edit', {
    routes: { 'GET /period-times': { items: [], version: 3 }, 'PUT /period-times': checkVersion },
  });

  await pressButton('Save period times');

  expect(await screen.findByText(/Someone else changed this record/)).toBeOnTheScreen();
});

test('a holiday create warns about an earlier attempt', async () => {
  await renderApp('/holidays', {
    routes: { 'GET /holidays': holidayList, 'POST /holidays': ({ body }) => ({ ...holiday, id: body.id }) },
  });
  await pressButton('Add holiday');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Founders’ Day');
  await pressButton(/^First day/);
  fireEvent.changeText(screen.getByLabelText('Pick a date'), TODAY);

  await pressButton('Save holiday');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('without your later changes'),
    ),
  );
});
