import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False also while iOS shows the app switcher or a system prompt. */
export function useIsActive() {
  return useSyncExternalStore(subscribeToAppState, () => !['background', 'inactive'].includes(AppState.currentState));
}

/** `inactive` counts as foreground: iOS reports it during permission prompts and the share sheet. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
