import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { readAccountData, writeValue } from '@/core/offline/accountStorage';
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
});

describe('biometric unlock', () => {
  const listeners = new Set<(state: AppStateStatus) => void>();

  async function renderWithBiometrics({ succeeds }: { succeeds: boolean }) {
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
    return services.biometrics;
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
    const biometrics = await renderWithBiometrics({ succeeds: true });
    biometrics.authenticate.mockResolvedValue(false);

    await leaveAppFor(30_000);

    expect(screen.getByText('asha@example.com')).toBeOnTheScreen();
  });

  test('relocks after the grace period', async () => {
    const biometrics = await renderWithBiometrics({ succeeds: true });
    biometrics.authenticate.mockResolvedValue(false);

    await leaveAppFor(61_000);

    expect(screen.getByText('Rostra is locked')).toBeOnTheScreen();
  });

  test('stays off when its first prompt fails', async () => {
    const { services } = await renderApp('/profile');
    services.biometrics.authenticate.mockResolvedValue(false);

    await userEvent.press(await screen.findByRole('switch', { name: 'Biometric unlock' }));

    await screen.findByText('Not confirmed, so biometric unlock stays off');
    expect(screen.getByRole('switch', { name: 'Biometric unlock' })).not.toBeChecked();
  });
});
