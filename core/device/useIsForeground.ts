import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** `inactive` counts as foreground: iOS reports it during permission prompts and the share sheet. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
