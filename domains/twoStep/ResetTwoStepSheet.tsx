import { useToast } from '@/components/overlays/Toast';
import type { Reauthentication, Staff } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';

import { ReauthenticationSheet } from './ReauthenticationSheet';

/** Lets HR or Management remove the second step of a colleague who has lost it. */
export function ResetTwoStepSheet({ member, onClose }: { member: Staff; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const viewer = useMe().staff;

  async function resetMember(reauthentication: Reauthentication) {
    await dispatch(sendMutation('resetTwoStep', { id: member.id, reauthentication }));
    onClose();
    showToast({ message: `${member.name} can sign in with their password` });
  }

  return (
    <ReauthenticationSheet
      needsCode={viewer.twoStepEnabled === true}
      isDestructive
      title="Reset two-step sign-in?"
      message={`First check in person, or on a call, that ${member.name} is the one asking. They are signed out, and their password alone then signs in.`}
      submitLabel="Reset it"
      onConfirm={resetMember}
      onClose={onClose}
    />
  );
}
