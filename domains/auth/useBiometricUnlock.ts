import { usePreference } from '@/core/offline/usePreference';

/** The account's choice on this phone. */
export function useBiometricUnlock() {
  const { value, save } = usePreference<boolean>('biometricUnlock');
  return { isEnabled: value === true, setEnabled: save };
}
