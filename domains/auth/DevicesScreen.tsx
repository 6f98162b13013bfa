import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/Toast';
import type { PasswordConfirmation } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useAppDispatch } from '@/core/store/hooks';

import { PasswordSheet } from './PasswordSheet';

export function DevicesScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { formatInstant } = useFormat();
  const signIns = useResource('listSignIns', undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasOtherDevices = signIns.data?.items.some(({ isCurrent }) => !isCurrent);

  async function signOutOthers(passwordConfirmation: PasswordConfirmation) {
    await dispatch(sendMutation('signOutOtherDevices', { passwordConfirmation }));
    setIsConfirming(false);
    showToast({ message: 'Your other devices are signed out' });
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
      <ResourceView resource={signIns} subject="your devices">
        {({ items }) => (
          <>
            <ListGroup>
              {items.map(({ id, createdAt, isCurrent }) => (
                <ListRow
                  key={id}
                  title={isCurrent ? 'This phone' : 'Another device'}
                  subtitle={joinDetails('Signed in', formatInstant(createdAt))}
                  leading={<IconTile icon={Smartphone} tone={isCurrent ? 'success' : 'neutral'} />}
                />
              ))}
            </ListGroup>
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
    </ScrollScreen>
  );
}
