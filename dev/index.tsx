import { deviceServices } from '@/core/device/expo/deviceServices';
import { registerApp } from '@/domains/shell/registerApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createFakePushService } from './services/fakePushService';
import { installFontScaleSwitch } from './services/fontScale';
import { previewServices } from './services/previewServices';
import { readSwitch } from './services/switches';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
const isPreview = Platform.OS === 'web';

/** The development server runs on the machine that serves the bundle. */
function getApiUrl() {
  if (isPreview) return readSwitch('apiUrl') ?? `http://${window.location.hostname}:${apiPort}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${apiPort}`;
}

if (isPreview) installFontScaleSwitch();

registerApp({
  apiUrl: getApiUrl(),
  services: { ...(isPreview ? previewServices : deviceServices), push: createFakePushService(deviceServices.push) },
  routes: require.context('../app', true, /\.tsx$/),
});
