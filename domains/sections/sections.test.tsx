import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@/testing/renderApp';

const department = { id: 'department-1', name: 'Physics', sectionCount: 0, staffCount: 0, version: 3 };
const departmentList = { items: [department], nextCursor: null };

/** Answers a create like a server that stored an earlier attempt with another name. */
const returnEarlierAttempt = ({ body }) => ({ ...body, name: 'Earlier name' });

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function expectEarlierAttemptWarning() {
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('without your later changes'),
    ),
  );
}

test('a department create warns about an earlier attempt', async () => {
  await renderApp('/departments', {
    routes: { 'GET /departments': departmentList, 'POST /departments': returnEarlierAttempt },
  });
  await pressButton('Add department');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Commerce');

  await pressButton('Save department');

  await expectEarlierAttemptWarning();
});

test('a section create warns about an earlier attempt', async () => {
  await renderApp('/sections/new', {
    routes: { 'GET /departments': departmentList, 'POST /sections': returnEarlierAttempt },
  });
  fireEvent.changeText(await screen.findByLabelText('Course'), 'B.Com');

  await pressButton('Save section');

  await expectEarlierAttemptWarning();
});

test('a rename sends the version that it edited', async () => {
  const renameDepartment = jest.fn(() => department);
  await renderApp('/departments', {
    routes: {
      'GET /departments': departmentList,
      'PATCH /departments/department-1': renameDepartment,
    },
  });
  await pressButton('Actions for Physics');
  await pressButton('Rename');

  await pressButton('Save department');

  expect(renameDepartment.mock.calls[0][0].body).toEqual({ name: 'Physics', version: 3 });
});

test('a new section starts in the only department', async () => {
  await renderApp('/sections/new', { routes: { 'GET /departments': departmentList } });

  expect(await screen.findByRole('button', { name: 'Department: Physics' })).toBeOnTheScreen();
});
