import { useAction } from '@/components/feedback/useAction';
import { goBack } from '@/components/layout/Header';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import {
  type Staff,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useSignOutMemberMutation,
  useUpdateStaffMutation,
} from '@/core/api/generated/endpoints';

import { staffErrorMessages } from './staffForm';

/** The writes of a member's profile that need no form. */
export function useStaffActions({ id, name, email }: Staff) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [updateStaff] = useUpdateStaffMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [signOutMember] = useSignOutMemberMutation();
  return {
    resend: useAction(async () => {
      await resendInvitation({ id }).unwrap();
      showToast({ message: `Invitation sent to ${email}` });
    }, staffErrorMessages),

    revoke: useAction(async () => {
      const message = `The link sent to ${email} stops working, and ${name} leaves the staff list.`;
      if (!(await confirm({ title: 'Revoke this invitation?', message, confirmLabel: 'Revoke', isDestructive: true })))
        return;
      await revokeInvitation({ id }).unwrap();
      showToast({ message: 'Invitation revoked' });
      goBack();
    }, staffErrorMessages),

    signOut: useAction(async () => {
      const message = `${name} is signed out on every device, and can sign in again. Unsent work stays on their phone.`;
      if (!(await confirm({ title: 'Sign them out everywhere?', message, confirmLabel: 'Sign them out' }))) return;
      await signOutMember({ id }).unwrap();
      showToast({ message: `${name} was signed out` });
    }, staffErrorMessages),

    setActive: useAction(async (active: boolean) => {
      await updateStaff({ id, staffEdit: { active } }).unwrap();
      showToast({ message: `${name} was ${active ? 'reactivated' : 'deactivated'}` });
    }, staffErrorMessages),
  };
}
