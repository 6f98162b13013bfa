import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/Toast';
import type { Reauthentication, TwoStepStatus } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useAppDispatch } from '@/core/store/hooks';

import { ReauthenticationSheet } from './ReauthenticationSheet';

const LOW_RECOVERY_CODE_COUNT = 2;

type Props = { status: TwoStepStatus; onChangeApp: () => void; onNewRecoveryCodes: (codes: string[]) => void };

/** What a member who has two-step sign-in can change. */
export function EnabledOptions({ status: { isRequired, recoveryCodeCount }, onChangeApp, onNewRecoveryCodes }: Props) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'recoveryCodes' | 'turnOff'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function replaceRecoveryCodes(reauthentication: Reauthentication) {
    const { recoveryCodes } = await dispatch(sendMutation('replaceRecoveryCodes', { reauthentication }));
    closeSheet();
    onNewRecoveryCodes(recoveryCodes);
  }

  async function turnOff(reauthentication: Reauthentication) {
    await dispatch(sendMutation('turnOffTwoStep', { reauthentication }));
    closeSheet();
    showToast({ message: 'Two-step sign-in is off' });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Change authenticator"
          subtitle="For a new phone or another app"
          leading={<IconTile icon={Smartphone} />}
          onPress={onChangeApp}
        />
        <ListRow
          title="Recovery codes"
          subtitle="Get a new set"
          leading={<IconTile icon={LifeBuoy} />}
          trailing={
            <Badge
              label={`${recoveryCodeCount} left`}
              tone={recoveryCodeCount > LOW_RECOVERY_CODE_COUNT ? 'neutral' : 'warning'}
            />
          }
          onPress={() => setOpenSheet('recoveryCodes')}
        />
        <ListRow
          title={isRequired ? 'Always on' : 'Turn off'}
          subtitle={isRequired ? 'Your college requires it' : 'Sign in with your password alone'}
          leading={<IconTile icon={ShieldOff} tone={isRequired ? 'neutral' : 'danger'} />}
          onPress={isRequired ? undefined : () => setOpenSheet('turnOff')}
        />
      </ListGroup>
      {openSheet === 'recoveryCodes' && (
        <ReauthenticationSheet
          needsCode
          title="Get new recovery codes?"
          message="The codes that you saved earlier stop working."
          submitLabel="Get new codes"
          onConfirm={replaceRecoveryCodes}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'turnOff' && (
        <ReauthenticationSheet
          needsCode
          isDestructive
          title="Turn off two-step sign-in?"
          message="Anyone with your password could then sign in. Your other devices are signed out."
          submitLabel="Turn it off"
          onConfirm={turnOff}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
