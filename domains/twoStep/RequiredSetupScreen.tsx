import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ScrollScreen } from '@/components/layout/Screen';
import type { AuthenticatorKey } from '@/core/api/generated/endpoints';
import { useSignOut } from '@/domains/auth/useSignOut';

import { AuthenticatorSetupScreen } from './AuthenticatorSetupScreen';
import { SetupOutline } from './SetupOutline';
import { StartSetupSheet } from './StartSetupSheet';
import { TwoStepHeading } from './TwoStepHeading';

type Props = { isCheckingAccess: boolean; onCheckAccess: () => void };

/** Shown in place of the app while the institution requires two-step sign-in and the member lacks it. */
export function RequiredSetupScreen({ isCheckingAccess, onCheckAccess }: Props) {
  const signOut = useSignOut();
  const [isStarting, setIsStarting] = useState(false);
  const [authenticatorKey, setAuthenticatorKey] = useState<AuthenticatorKey>();

  // Leaving early also checks, because a confirmation can succeed although its response is lost.
  function closeSetup() {
    setAuthenticatorKey(undefined);
    onCheckAccess();
  }

  if (authenticatorKey) return <AuthenticatorSetupScreen authenticatorKey={authenticatorKey} onClose={closeSetup} />;
  return (
    <ScrollScreen
      footer={
        <>
          <Button label="Set it up" isBusy={isCheckingAccess} onPress={() => setIsStarting(true)} />
          <Button variant="link" label="Sign out" isBusy={signOut.isBusy} onPress={signOut.run} />
        </>
      }
    >
      <TwoStepHeading
        icon={LockKeyhole}
        title="Two-step sign-in is required"
        message="Your college asks everyone for a code at sign-in. Set it up to continue. Your drafts and unsent work are kept."
      />
      <SetupOutline />
      {isStarting && (
        <StartSetupSheet isEnabled={false} onStarted={setAuthenticatorKey} onClose={() => setIsStarting(false)} />
      )}
    </ScrollScreen>
  );
}
