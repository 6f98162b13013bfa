import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/Toast';
import type { PasswordConfirmation } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useAppDispatch } from '@/core/store/hooks';

import { PasswordSheet } from './PasswordSheet';

/** Management's action that ends the sessions of all other members. */
export function SignOutEveryoneRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOutEveryone(passwordConfirmation: PasswordConfirmation) {
    await dispatch(sendMutation('signOutAllMembers', { passwordConfirmation }));
    setIsConfirming(false);
    showToast({ message: 'Everyone else is signed out' });
  }

  return (
    <>
      <ListRow
        title="Sign out everyone else"
        subtitle="On all their devices"
        leading={<IconTile icon={LogOut} tone="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PasswordSheet
          isDestructive
          title="Sign out everyone else?"
          message="Every other member has to sign in again, even in the middle of a class. Their drafts and unsent work are kept. You stay signed in."
          submitLabel="Sign them out"
          onConfirm={signOutEveryone}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
