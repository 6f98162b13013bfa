import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceServices } from '../services';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcher: DeviceServices['appSwitcher'] =
  Platform.OS === 'ios'
    ? {
        hideContent: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        showContent: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      }
    : {
        // Android blanks the thumbnail of a window with FLAG_SECURE, which also blocks screenshots.
        hideContent: () => ScreenCapture.preventScreenCaptureAsync(),
        showContent: () => ScreenCapture.allowScreenCaptureAsync(),
      };
