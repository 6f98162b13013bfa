import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Role } from '@/core/api/generated/endpoints';
import { Refusal } from '@/testing/fakeServer';
import { createMe, renderApp } from '@/testing/renderApp';

function renderProfile(viewerRole: Role, memberRole: Role) {
  const member = { ...createMe(memberRole).staff, id: 'member-2', name: 'Ravi Menon' };
  return renderApp('/staff/member-2', { role: viewerRole, routes: { 'GET /staff/member-2': member } });
}

test.each<[Role, Role, boolean]>([
  ['hr', 'faculty', true],
  ['hr', 'management', false],
  ['management', 'management', true],
  ['admin', 'faculty', false],
])('whether %s can edit a profile of %s is %s', async (viewerRole, memberRole, expected) => {
  await renderProfile(viewerRole, memberRole);
  await screen.findByText('Ravi Menon');

  expect(screen.queryByRole('button', { name: 'Edit profile' }) !== null).toBe(expected);
});

test('HR is not offered the Management role', async () => {
  await renderApp('/staff/invite', { role: 'hr' });
  await screen.findByRole('radio', { name: 'Faculty' });

  expect(screen.queryByRole('radio', { name: 'Management' })).toBeNull();
});

test('a taken email is explained and the form keeps its input', async () => {
  const refuseInvitation = () => {
    throw new Refusal(409, 'staff_email_taken');
  };
  await renderApp('/staff/invite', { role: 'hr', routes: { 'POST /staff': refuseInvitation } });
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ravi Menon');
  fireEvent.changeText(screen.getByLabelText('Email'), 'ravi@example.com');

  await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByText(/already has this email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ravi@example.com');
});
