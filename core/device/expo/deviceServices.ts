import { fetch } from 'expo/fetch';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { addNetworkStateListener, type NetworkStateType } from 'expo-network';

import type { DeviceServices } from '../services';

import { appSwitcher } from './appSwitcher';
import { backgroundSync } from './backgroundSync';
import { biometrics } from './biometrics';
import { credentialStorage } from './credentialStorage';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { location } from './location';
import { streamPushService } from './streamPushService';

/** The limit of the contract's DeviceName. A longer name would fail the sign-in. */
const MAX_DEVICE_NAME_LENGTH = 120;

export const deviceServices: DeviceServices = {
  appSwitcher,
  backgroundSync,
  biometrics,
  credentialStorage,
  datePicker,
  deviceName: Constants.deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH),
  documents,
  location,
  push: streamPushService,
  streamFetch: fetch,
  clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
  connectivity: {
    onReconnect(listener) {
      let connectedType: NetworkStateType | null | undefined = null;
      // isInternetReachable is false on a campus-only network, where the server can still answer.
      const subscription = addNetworkStateListener(({ isConnected, type }) => {
        // Android repeats the state whenever the network's capabilities, such as its signal strength, change.
        if (isConnected && type !== connectedType) listener();
        connectedType = isConnected ? type : null;
      });
      return () => subscription.remove();
    },
  },
  // A phone without a haptic engine rejects, and the tap must work without the tick.
  haptics: { playTick: () => void selectionAsync().catch(() => undefined) },
  links: { openUrl: async (url) => void (await openURL(url)), openSettings },
};
