import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { DeviceServices } from '../services';

const CREDENTIALS_KEY = 'rostra.credentials';
const INSTALL_MARKER_KEY = 'rostra/installed';

// The background task reads the token while the phone is locked.
const storeOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStorage: DeviceServices['credentialStorage'] = {
  async read() {
    // The iOS keychain survives an uninstall and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await credentialStorage.clear();
      return null;
    }
    const stored = await SecureStore.getItemAsync(CREDENTIALS_KEY, storeOptions);
    return stored === null ? null : JSON.parse(stored);
  },
  async write(credentials) {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), storeOptions);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, storeOptions),
};
