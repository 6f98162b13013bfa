import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Modal } from 'react-native';

import { readAccountData, writeValue } from '@/core/offline/accountStorage';
import { sessionRevoked } from '@/core/session/sessionSlice';
import { Refusal } from '@/testing/fakeServer';
import { createFakeServices } from '@/testing/fakeServices';
import { renderApp } from '@/testing/renderApp';
import { testCredentials } from '@/testing/testStore';

const { accountId } = testCredentials;

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('a throttled sign-in says how long to wait', async () => {
  const refuseSignIn = () => {
    throw new Refusal(429, 'too_many_attempts', { retryAfterSeconds: 610 });
  };
  await renderApp('/', { role: null, routes: { 'POST /auth/sign-in': refuseSignIn } });
  await userEvent.paste(await screen.findByLabelText('Email'), 'asha@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'a wrong password');

  await pressButton('Sign in');

  expect(await screen.findByText('Too many attempts. Try again in 11 minutes.')).toBeOnTheScreen();
});

test('a chosen device is signed out with the password', async () => {
  const createdAt = '2026-06-09T05:00:00Z';
  const items = [
    { id: 'session-1', createdAt, isCurrent: true },
    { id: 'session-2', createdAt, isCurrent: false, deviceName: 'Pixel 9' },
  ];
  const signOutDevice = jest.fn();
  await renderApp('/profile/devices', {
    routes: { 'GET /auth/sessions': { items }, 'POST /auth/sessions/session-2/sign-out': signOutDevice },
  });

  await pressButton('Sign out Pixel 9');
  await userEvent.paste(await screen.findByLabelText('Your password'), 'a password for tests');
  await pressButton('Sign it out');

  await screen.findByText('That device is signed out');
  expect(signOutDevice).toHaveBeenCalledWith(expect.objectContaining({ body: { password: 'a password for tests' } }));
});

describe('sign-out', () => {
  test('removes the token and the cache although the server is unreachable', async () => {
    const { server, services } = await renderApp('/profile');
    await screen.findByText('asha@example.com');
    server.isOffline = true;

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await services.credentialStorage.read()).toBeNull();
    expect((await readAccountData(accountId)).cache).toEqual({});
  });

  test('asks first when there is a draft', async () => {
    await writeValue('drafts', accountId, 'admission', { name: 'Diya' });
    const { services } = await renderApp('/profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/You have 1 draft/)).toBeOnTheScreen();
    expect(services.credentialStorage.clear).not.toHaveBeenCalled();
  });

  test('its question closes when the session is revoked', async () => {
    await writeValue('drafts', accountId, 'admission', { name: 'Diya' });
    const { store } = await renderApp('/profile');
    await pressButton('Sign out');
    await screen.findByText(/You have 1 draft/);

    await act(async () => store.dispatch(sessionRevoked('expired')));

    expect(screen.queryByText(/You have 1 draft/)).toBeNull();
  });
});

describe('biometric unlock', () => {
  const listeners = new Set<(state: AppStateStatus) => void>();

  async function renderWithBiometrics({ succeeds }: { succeeds: boolean }) {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    await writeValue('preferences', accountId, 'biometricUnlock', true);
    const services = createFakeServices(testCredentials);
    services.biometrics.authenticate.mockResolvedValue(succeeds);
    await renderApp('/profile', { services });
    await waitFor(() => expect(services.biometrics.authenticate).toHaveBeenCalled());
    await act(async () => undefined);
    return services;
  }

  async function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
  }

  async function leaveAppFor(durationMs: number) {
    await setAppState('background');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
    await setAppState('active');
  }

  test('hides the app at a cold start until it succeeds', async () => {
    await renderWithBiometrics({ succeeds: false });

    expect(screen.getByText('Rostra is locked')).toBeOnTheScreen();
    expect(screen.queryByText('asha@example.com')).toBeNull();
  });

  test('offers the password instead', async () => {
    await renderWithBiometrics({ succeeds: false });

    await pressButton('Sign in with password');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('does not relock within the grace period', async () => {
    const { biometrics } = await renderWithBiometrics({ succeeds: true });
    biometrics.authenticate.mockResolvedValue(false);

    await leaveAppFor(30_000);

    expect(screen.getByText('asha@example.com')).toBeOnTheScreen();
  });

  test('relocks after the grace period', async () => {
    const { biometrics } = await renderWithBiometrics({ succeeds: true });
    biometrics.authenticate.mockResolvedValue(false);

    await leaveAppFor(61_000);

    expect(screen.getByText('Rostra is locked')).toBeOnTheScreen();
  });

  test('covers an open sheet, which has a window of its own', async () => {
    const { biometrics } = await renderWithBiometrics({ succeeds: true });
    await pressButton('Edit phone');
    biometrics.authenticate.mockResolvedValue(false);

    await leaveAppFor(61_000);

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText('Rostra is locked', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('hides the app in the iOS app switcher', async () => {
    await renderWithBiometrics({ succeeds: true });
    await screen.findByText('asha@example.com');

    await setAppState('inactive');

    expect(screen.queryByText('asha@example.com')).toBeNull();
  });

  test('has the system hide its thumbnail', async () => {
    const { appSwitcher } = await renderWithBiometrics({ succeeds: true });

    expect(appSwitcher.hideContent).toHaveBeenCalledTimes(1);
    expect(appSwitcher.showContent).not.toHaveBeenCalled();
  });

  test('restores the thumbnail when it is turned off', async () => {
    const { appSwitcher } = await renderWithBiometrics({ succeeds: true });

    await userEvent.press(await screen.findByRole('switch', { name: 'Biometric unlock' }));

    await waitFor(() => expect(appSwitcher.showContent).toHaveBeenCalledTimes(1));
  });

  test('shows no notification while locked', async () => {
    const { emitPush } = await renderWithBiometrics({ succeeds: false });

    await act(async () => emitPush({ title: 'Ravi asked for sick leave', body: '' }));

    expect(screen.queryByText('Ravi asked for sick leave')).toBeNull();
  });

  test('stays off when its first prompt fails', async () => {
    const { services } = await renderApp('/profile');
    services.biometrics.authenticate.mockResolvedValue(false);

    await userEvent.press(await screen.findByRole('switch', { name: 'Biometric unlock' }));

    await screen.findByText('Not confirmed, so biometric unlock stays off');
    expect(screen.getByRole('switch', { name: 'Biometric unlock' })).not.toBeChecked();
  });
});
