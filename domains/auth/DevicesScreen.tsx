import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/Toast';
import type { ActiveSignIn, PasswordConfirmation } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useAppDispatch } from '@/core/store/hooks';

import { PasswordSheet } from './PasswordSheet';

function getDeviceName({ isCurrent, deviceName }: ActiveSignIn) {
  return isCurrent ? 'This phone' : (deviceName ?? 'Another device');
}

export function DevicesScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { formatInstant } = useFormat();
  const signIns = useResource('listSignIns', undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const [chosenSignIn, setChosenSignIn] = useState<ActiveSignIn>();
  const hasOtherDevices = signIns.data?.items.some(({ isCurrent }) => !isCurrent);

  async function signOutOthers(passwordConfirmation: PasswordConfirmation) {
    await dispatch(sendMutation('signOutOtherDevices', { passwordConfirmation }));
    setIsConfirming(false);
    showToast({ message: 'Your other devices are signed out' });
  }

  async function signOutDevice(id: string, passwordConfirmation: PasswordConfirmation) {
    await dispatch(sendMutation('signOutDevice', { id, passwordConfirmation }));
    setChosenSignIn(undefined);
    showToast({ message: 'That device is signed out' });
  }

  function renderRow(signIn: ActiveSignIn) {
    const name = getDeviceName(signIn);
    return (
      <ListRow
        key={signIn.id}
        title={name}
        subtitle={joinDetails('Signed in', formatInstant(signIn.createdAt))}
        leading={<IconTile icon={Smartphone} tone={signIn.isCurrent ? 'success' : 'neutral'} />}
        action={
          !signIn.isCurrent && (
            <IconButton plain icon={LogOut} label={`Sign out ${name}`} onPress={() => setChosenSignIn(signIn)} />
          )
        }
      />
    );
  }

  return (
    <ScrollScreen
      header={<NavigationHeader title="Signed-in devices" />}
      refreshes={signIns}
      footer={
        hasOtherDevices && (
          <Button variant="danger" label="Sign out other devices" onPress={() => setIsConfirming(true)} />
        )
      }
    >
      <ResourceView resource={signIns} subject="your devices" skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <>
            <ListGroup>{items.map(renderRow)}</ListGroup>
            <Notice
              message={
                hasOtherDevices
                  ? 'If one of these wasn’t you, change your password.'
                  : 'You aren’t signed in anywhere else.'
              }
            />
          </>
        )}
      </ResourceView>
      {isConfirming && (
        <PasswordSheet
          title="Sign out other devices?"
          message="Work that they haven’t sent stays on them until you sign in there again."
          submitLabel="Sign them out"
          onConfirm={signOutOthers}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {chosenSignIn && (
        <PasswordSheet
          title={`Sign out ${chosenSignIn.deviceName ?? 'this device'}?`}
          message="Work that it hasn’t sent stays on it until you sign in there again."
          submitLabel="Sign it out"
          errorMessages={{ unknown_record: 'That device is already signed out.' }}
          onConfirm={(passwordConfirmation) => signOutDevice(chosenSignIn.id, passwordConfirmation)}
          onClose={() => setChosenSignIn(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
