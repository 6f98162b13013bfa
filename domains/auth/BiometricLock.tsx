import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/useAction';
import { useServices } from '@/core/device/ServicesContext';
import { useIsForeground } from '@/core/device/useIsForeground';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { useColors } from '@/tokens/theme';

import { WelcomeScreen } from './WelcomeScreen';
import { useBiometricUnlock } from './useBiometricUnlock';
import { signOut } from './useSignOut';

/** Pickers, the share sheet and the unlock prompt also send the app to the background. */
const GRACE_PERIOD_MS = 60_000;

/** Hides its children, keeping their state, after a cold start or a long time in the background. */
export function BiometricLock({ children }: { children: ReactNode }) {
  const { isEnabled } = useBiometricUnlock();
  const isResumed = useAppSelector((state) => state.session.isResumed);
  const isForeground = useIsForeground();
  const { background } = useColors();
  const [isLocked, setIsLocked] = useState(isEnabled && isResumed);
  const unlockApp = useCallback(() => setIsLocked(false), []);
  const isAway = isEnabled && !isForeground;

  useEffect(() => {
    if (!isAway) return;
    const leftAt = Date.now();
    return () => {
      // The absolute value also locks when the phone's clock was set back.
      if (Math.abs(Date.now() - leftAt) > GRACE_PERIOD_MS) setIsLocked(true);
    };
  }, [isAway]);

  return (
    <>
      <View style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}>{children}</View>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
      {isAway && <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]} />}
    </>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
  const { staff } = useMe();
  const switchToPassword = useAction(() => dispatch(signOut()));
  const requestUnlock = useCallback(async () => {
    if (await biometrics.authenticate('Unlock Rostra').catch(() => false)) onUnlock();
  }, [biometrics, onUnlock]);

  useEffect(() => void requestUnlock(), [requestUnlock]);

  return (
    <WelcomeScreen title="Rostra is locked" message={`Unlock to continue as ${staff.name}.`}>
      <Column gap="sm" style={{ marginTop: 'auto' }}>
        <Button label="Unlock" icon={FingerprintPattern} onPress={requestUnlock} />
        <Button
          variant="link"
          label="Sign in with password"
          isBusy={switchToPassword.isBusy}
          onPress={switchToPassword.run}
        />
      </Column>
    </WelcomeScreen>
  );
}
