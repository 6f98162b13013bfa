import type { AuthenticatorKey, Reauthentication } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useAppDispatch } from '@/core/store/hooks';

import { ReauthenticationSheet } from './ReauthenticationSheet';

type Props = { isEnabled: boolean; onStarted: (key: AuthenticatorKey) => void; onClose: () => void };

export function StartSetupSheet({ isEnabled, onStarted, onClose }: Props) {
  const dispatch = useAppDispatch();

  async function startSetup(reauthentication: Reauthentication) {
    const key = await dispatch(sendMutation('startTwoStepSetup', { reauthentication }));
    onClose();
    onStarted(key);
  }

  return (
    <ReauthenticationSheet
      needsCode={isEnabled}
      title="Confirm it’s you"
      message={
        isEnabled
          ? 'Your current app and recovery codes work until the new app is set up.'
          : 'When setup is done, your other devices are signed out.'
      }
      submitLabel="Continue"
      onConfirm={startSetup}
      onClose={onClose}
    />
  );
}
