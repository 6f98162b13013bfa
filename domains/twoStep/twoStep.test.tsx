import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { enqueueItem } from '@/core/offline/queue/queueItems';
import { selectQueueItems } from '@/core/offline/queue/queueSlice';
import { Refusal, startFakeServer } from '@/testing/fakeServer';
import { createMe, renderApp } from '@/testing/renderApp';
import { startTestStore, testCredentials } from '@/testing/testStore';

const RECOVERY_CODE = '7QJ4M2-XKD5TB-W3ZRN6-HYCFLP';
const authenticatorKey = { key: 'JBSWY3DPEHPK3PXP', url: 'otpauth://totp/Rostra?secret=JBSWY3DPEHPK3PXP' };
const setupRoutes = {
  'GET /auth/two-step': { isEnabled: false, isRequired: false, recoveryCodeCount: 0 },
  'POST /auth/two-step/setup': authenticatorKey,
  'POST /auth/two-step/confirm': { recoveryCodes: [RECOVERY_CODE] },
};

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function startSetup(buttonName: string) {
  await pressButton(buttonName);
  await fillField('Your password', 'a password for tests');
  await pressButton('Continue');
}

async function confirmSetup() {
  await fillField('Code from your app', '482 913');
  await pressButton('Confirm');
}

function refuseUntilSetup() {
  throw new Refusal(403, 'two_step_setup_required');
}

test('a recovery code is sent with the email and password of the first step', async () => {
  function signIn({ body }) {
    if (!body.code) throw new Refusal(401, 'two_step_code_required');
    return testCredentials;
  }
  const { server, services } = await renderApp('/', { role: null, routes: { 'POST /auth/sign-in': signIn } });
  server.routes['GET /me'] = createMe('admin');
  await fillField('Email', 'asha@example.com');
  await fillField('Password', 'a password for tests');
  await pressButton('Sign in');

  await pressButton('Use a recovery code');
  await fillField('Recovery code', RECOVERY_CODE);
  await pressButton('Verify');

  await waitFor(() => expect(services.credentialStorage.write).toHaveBeenCalledWith(testCredentials));
  expect(server.requests[1].body).toMatchObject({
    email: 'asha@example.com',
    password: 'a password for tests',
    code: '7QJ4M2XKD5TBW3ZRN6HYCFLP',
  });
});

test('a phone with no authenticator app is pointed to the key', async () => {
  const { services } = await renderApp('/profile/two-step', { routes: setupRoutes });
  services.links.openUrl.mockRejectedValue(new Error('no activity handles the URL'));
  await startSetup('Turn on');

  await pressButton('Open authenticator');

  expect(await screen.findByText(/No authenticator app opened/)).toBeOnTheScreen();
  expect(services.links.openUrl).toHaveBeenCalledWith(authenticatorKey.url);
});

test('the key is copied without its spaces', async () => {
  const { services } = await renderApp('/profile/two-step', { routes: setupRoutes });
  await startSetup('Turn on');

  await pressButton('Copy key');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(authenticatorKey.key);
});

test('neither the key nor a recovery code stays in the store', async () => {
  const { store } = await renderApp('/profile/two-step', { routes: setupRoutes });
  await startSetup('Turn on');

  await confirmSetup();

  await screen.findByText(RECOVERY_CODE);
  expect(JSON.stringify(store.getState())).not.toMatch(new RegExp(`${authenticatorKey.key}|${RECOVERY_CODE}`));
});

test('turning it on asks for a new token and stores it', async () => {
  const confirm = () => ({ recoveryCodes: [RECOVERY_CODE], token: 'new-token' });
  const routes = { ...setupRoutes, 'POST /auth/two-step/confirm': confirm };
  const { services } = await renderApp('/profile/two-step', { routes });
  await startSetup('Turn on');

  await confirmSetup();

  await screen.findByText(RECOVERY_CODE);
  expect(await services.credentialStorage.read()).toEqual({ ...testCredentials, token: 'new-token' });
});

test('a submit that is refused until setup is sent after it', async () => {
  const refusedRoutes = { 'GET /me': refuseUntilSetup, 'POST /departments': refuseUntilSetup };
  startFakeServer(refusedRoutes);
  const earlierStore = await startTestStore();
  const args = { newDepartment: { name: 'Physics' } };
  await earlierStore.dispatch(enqueueItem({ id: '1', recordKey: '1', name: 'createDepartment', args, context: null }));
  await waitFor(() => expect(earlierStore.getState().queue).toMatchObject({ isSending: false }));
  const { server, store } = await renderApp('/profile', { routes: { ...setupRoutes, ...refusedRoutes } });

  await startSetup('Set it up');
  await confirmSetup();
  Object.assign(server.routes, { 'GET /me': createMe('admin'), 'POST /departments': {} });
  await pressButton('I’ve saved them');

  await waitFor(() => expect(selectQueueItems(store.getState())).toEqual([]));
  expect(server.requests.filter(({ route }) => route === 'POST /departments')).toHaveLength(1);
});

test('Management signs out everyone else with their password', async () => {
  const routes = { ...setupRoutes, 'POST /institution/sign-out': {} };
  const { server } = await renderApp('/profile/two-step', { role: 'management', routes });

  await userEvent.press(await screen.findByText('Sign out everyone else'));
  await fillField('Your password', 'a password for tests');
  await pressButton('Sign them out');

  expect(await screen.findByText('Everyone else is signed out')).toBeOnTheScreen();
  expect(server.requests.find(({ route }) => route === 'POST /institution/sign-out').body).toEqual({
    password: 'a password for tests',
  });
});

test('HR is not offered to sign out everyone else', async () => {
  await renderApp('/profile/two-step', { role: 'hr', routes: setupRoutes });

  await screen.findByText('Protect your account');

  expect(screen.queryByText('Sign out everyone else')).toBeNull();
});
