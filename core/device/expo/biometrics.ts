import * as LocalAuthentication from 'expo-local-authentication';

import type { DeviceServices } from '../services';

export const biometrics: DeviceServices['biometrics'] = {
  isAvailable: async () => (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  authenticate: async (prompt) => (await LocalAuthentication.authenticateAsync({ promptMessage: prompt })).success,
};
