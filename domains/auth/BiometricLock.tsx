import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Logo } from '@/components/base/Logo';
import { Column } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/useAction';
import { Coverable, CoverContext } from '@/components/overlays/Cover';
import { useServices } from '@/core/device/ServicesContext';
import { useIsActive, useIsForeground } from '@/core/device/useIsForeground';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';

import { WelcomeScreen } from './WelcomeScreen';
import { useBiometricUnlock } from './useBiometricUnlock';
import { signOut } from './useSignOut';

/** Pickers, the share sheet and the unlock prompt also send the app to the background. */
const GRACE_PERIOD_MS = 60_000;

/** Covers its children in the app switcher, and locks them after a cold start or a long time in the background. */
export function BiometricLock({ children }: { children: ReactNode }) {
  const { isEnabled } = useBiometricUnlock();
  const isResumed = useAppSelector((state) => state.session.isResumed);
  const isForeground = useIsForeground();
  const isActive = useIsActive();
  const { appSwitcher, biometrics } = useServices();
  const [isLocked, setIsLocked] = useState(isEnabled && isResumed);

  const isAway = isEnabled && !isForeground;

  // The system can take its thumbnail before AppSwitcherCover renders. A rejection leaves only that cover.
  useEffect(() => {
    if (!isEnabled) return;
    appSwitcher.hideContent().catch(() => undefined);
    return () => void appSwitcher.showContent().catch(() => undefined);
  }, [appSwitcher, isEnabled]);

  // A layout effect locks before the first frame after the return is drawn.
  useLayoutEffect(() => {
    if (!isAway) return;
    const leftAt = Date.now();
    return () => {
      // The absolute value also locks when the phone's clock was set back.
      if (Math.abs(Date.now() - leftAt) > GRACE_PERIOD_MS) setIsLocked(true);
    };
  }, [isAway]);

  const requestUnlock = useCallback(() => {
    biometrics.authenticate('Unlock Rostra').then(
      (isAuthenticated) => isAuthenticated && setIsLocked(false),
      () => undefined,
    );
  }, [biometrics]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    requestUnlock();
  }, [isLocked, requestUnlock]);

  function renderCover() {
    if (isLocked) return <LockScreen onUnlock={requestUnlock} />;
    return isEnabled && !isActive ? <AppSwitcherCover /> : null;
  }

  return (
    <CoverContext value={renderCover()}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}

function AppSwitcherCover() {
  return (
    <Column grow style={{ alignItems: 'center', justifyContent: 'center' }}>
      <Logo />
    </Column>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const dispatch = useAppDispatch();
  const { staff } = useMe();
  const switchToPassword = useAction(() => dispatch(signOut()));

  return (
    <WelcomeScreen title="Rostra is locked" message={`Unlock to continue as ${staff.name}.`}>
      <Column gap="sm" style={{ marginTop: 'auto' }}>
        <Button label="Unlock" icon={FingerprintPattern} onPress={onUnlock} />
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
