import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as DocumentPicker from 'expo-document-picker';
import * as Haptics from 'expo-haptics';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as Print from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { emitChangeEvent } from '@/core/live/changeEvents';

import { deviceServices } from './deviceServices';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), create: jest.fn(), write: jest.fn() })),
}));
jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-print');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { backgroundSync, biometrics, connectivity, credentialStorage, datePicker, documents, haptics, location, push } =
  deviceServices;

beforeEach(() => jest.clearAllMocks());

describe('credential storage', () => {
  test('ignores a token that outlived a reinstall', async () => {
    SecureStore.getItemAsync.mockResolvedValue('{"token":"old"}');

    expect(await credentialStorage.read()).toBeNull();
    expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
  });

  test('reports a locked keychain as a failure and not as signed out', async () => {
    await credentialStorage.write({ token: 'token', accountId: 'staff-1' });
    SecureStore.getItemAsync.mockRejectedValue(new Error('interaction is not allowed'));

    await expect(credentialStorage.read()).rejects.toThrow('interaction is not allowed');
  });

  test('keeps the token out of AsyncStorage', async () => {
    await credentialStorage.write({ token: 'secret-token', accountId: 'staff-1' });

    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('secret-token');
  });
});

describe('biometrics', () => {
  test('are unavailable with nothing enrolled', async () => {
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);

    expect(await biometrics.isAvailable()).toBe(false);
  });

  test('a cancelled prompt does not unlock', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await biometrics.authenticate('Unlock')).toBe(false);
  });
});

describe('the app switcher', () => {
  const [enableProtection, disableProtection] = Platform.select({
    ios: [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });

  test('hides the content with the platform’s own protection', async () => {
    await deviceServices.appSwitcher.hideContent();

    expect(enableProtection).toHaveBeenCalledTimes(1);
  });

  test('shows the content by removing that protection', async () => {
    await deviceServices.appSwitcher.showContent();

    expect(disableProtection).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  test.each([
    [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
    [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
  ])('permission %o is %s', async (response, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.requestPermission()).toBe(expected);
  });

  test('rejects without a settings dialog when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('services are disabled'));

    await expect(location.getPosition()).rejects.toThrow('services are disabled');
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});

describe('documents', () => {
  test('a slash in a file name does not become a directory', async () => {
    await documents.shareFile({ name: 'B.A/B.Ed 1 A.csv', content: 'a', mimeType: 'text/csv' });

    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/shared/B.A-B.Ed 1 A.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  test('a cancelled picker gives no file', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickFile()).toBeNull();
  });

  test('closing the print dialog is not a failure', async () => {
    Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(documents.printHtml('<p>')).resolves.toBeUndefined();
  });

  test('a printing fault is reported', async () => {
    Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_PDF_NOT_RENDERED' });

    await expect(documents.printHtml('<p>')).rejects.toEqual({ code: 'ERR_PRINT_PDF_NOT_RENDERED' });
  });
});

test('the background task reports a failed sync, even where its registration is restricted', async () => {
  BackgroundTask.registerTaskAsync.mockRejectedValue(new Error('restricted'));
  backgroundSync.schedule(() => Promise.reject(new Error('keychain is locked')));

  const [, runTask] = TaskManager.defineTask.mock.calls[0];

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('a network without internet access counts as a reconnect, and a lost one does not', () => {
  const listener = jest.fn();
  connectivity.onReconnect(listener);
  const [emitState] = Network.addNetworkStateListener.mock.calls[0];

  emitState({ isConnected: false });
  emitState({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a repeated state of the same network is not a reconnect', () => {
  const listener = jest.fn();
  connectivity.onReconnect(listener);
  const [emitState] = Network.addNetworkStateListener.mock.calls[0];

  emitState({ isConnected: true, type: 'WIFI' });
  emitState({ isConnected: true, type: 'WIFI' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a phone without haptics ignores the tick', () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('unavailable'));

  expect(haptics.playTick).not.toThrow();
});

test('the date picker reports the local day that was picked', () => {
  const onChange = jest.fn();
  render(<datePicker.Picker mode="date" value="2026-06-10" onChange={onChange} onCancel={jest.fn()} />);

  DateTimePicker.mock.calls[0][0].onValueChange({}, new Date(2026, 5, 11, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2026-06-11');
});

test('push delivers the stream’s notifications and no other event', () => {
  const listener = jest.fn();
  const unsubscribe = push.onMessage(listener);

  emitChangeEvent({ topic: 'fees', id: 'receipt-1' });
  emitChangeEvent({ topic: 'notifications', id: 'notification-1' });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ notificationId: 'notification-1' }]]);
});
