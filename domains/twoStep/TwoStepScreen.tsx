import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { api, type AuthenticatorKey } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useCan } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';

import { AuthenticatorSetupScreen } from './AuthenticatorSetupScreen';
import { EnabledOptions } from './EnabledOptions';
import { PolicySection } from './PolicySection';
import { RecoveryCodesScreen } from './RecoveryCodesScreen';
import { SetupOutline } from './SetupOutline';
import { StartSetupSheet } from './StartSetupSheet';
import { TwoStepHeading } from './TwoStepHeading';

export function TwoStepScreen() {
  const dispatch = useAppDispatch();
  const status = useResource('getTwoStepStatus', undefined);
  const canSetPolicy = useCan('setTwoStepPolicy');
  const [isStarting, setIsStarting] = useState(false);
  // The secrets stay in component state, because route parameters and the store's cache outlive the screen.
  const [authenticatorKey, setAuthenticatorKey] = useState<AuthenticatorKey>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const openStartSheet = () => setIsStarting(true);

  function closeSetup() {
    setAuthenticatorKey(undefined);
    dispatch(api.util.invalidateTags(['staff']));
  }

  if (authenticatorKey) return <AuthenticatorSetupScreen authenticatorKey={authenticatorKey} onClose={closeSetup} />;
  if (recoveryCodes) return <RecoveryCodesScreen codes={recoveryCodes} onDone={() => setRecoveryCodes(undefined)} />;
  return (
    <ScrollScreen
      header={<NavigationHeader title="Two-step sign-in" />}
      refreshes={status}
      footer={status.data?.isEnabled === false && <Button label="Turn on" onPress={openStartSheet} />}
    >
      <ResourceView resource={status} subject="your two-step sign-in">
        {(data) => (
          <>
            {data.isEnabled ? (
              <>
                <TwoStepHeading
                  icon={ShieldCheck}
                  tone="success"
                  title="Your account is protected"
                  message="Signing in takes your password and a code from your authenticator app."
                />
                <EnabledOptions status={data} onChangeApp={openStartSheet} onNewRecoveryCodes={setRecoveryCodes} />
              </>
            ) : (
              <>
                <TwoStepHeading
                  icon={LockKeyhole}
                  title="Protect your account"
                  message="With a code from your phone at sign-in, a stolen password isn’t enough."
                />
                <SetupOutline />
              </>
            )}
            {canSetPolicy && <PolicySection status={data} />}
          </>
        )}
      </ResourceView>
      {isStarting && status.data && (
        <StartSetupSheet
          isEnabled={status.data.isEnabled}
          onStarted={setAuthenticatorKey}
          onClose={() => setIsStarting(false)}
        />
      )}
    </ScrollScreen>
  );
}
