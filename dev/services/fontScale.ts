import { Dimensions } from 'react-native';

import { readSwitch } from './switches';

function applyFontScale() {
  Dimensions.get('window').fontScale = Number(readSwitch('fontScale') ?? 1);
}

/**
 * Reports the `fontScale` switch as the system's font scale. react-native-web resets the value to 1 on each resize
 * and refuses `Dimensions.set`. Call this before the first render, so that its listener precedes the components'.
 */
export function installFontScaleSwitch() {
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
