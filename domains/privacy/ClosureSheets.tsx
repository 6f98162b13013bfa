import { useToast } from '@/components/overlays/Toast';
import type { PasswordConfirmation } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { clearAccountData } from '@/core/offline/accountStorage';
import { endSession } from '@/core/session/sessionLifecycle';
import { selectAccountId } from '@/core/session/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { PasswordSheet } from '@/domains/auth/PasswordSheet';

/** Returns a function that calls `operation`, which deletes the account, and then clears it from the phone. */
function useAccountDeletion(operation: 'closeAccount' | 'deleteInstitution', successMessage: string) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const accountId = useAppSelector(selectAccountId);
  return async (passwordConfirmation: PasswordConfirmation) => {
    await dispatch(sendMutation(operation, { passwordConfirmation }));
    await dispatch(endSession('signedOut'));
    if (accountId) await clearAccountData(accountId);
    showToast({ message: successMessage });
  };
}

export function CloseAccountSheet({ message, onClose }: { message: string; onClose: () => void }) {
  const closeAccount = useAccountDeletion('closeAccount', 'Your account is closed');
  return (
    <PasswordSheet
      title="Close your account?"
      message={message}
      submitLabel="Close account"
      isDestructive
      errorMessages={{
        last_management:
          'You are the only Management member. Give someone else that role first, or delete the institution.',
      }}
      onConfirm={closeAccount}
      onClose={onClose}
    />
  );
}

export function DeleteInstitutionSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const deleteInstitution = useAccountDeletion('deleteInstitution', `${name} is deleted`);
  return (
    <PasswordSheet
      title={`Delete ${name}?`}
      message="Every student, receipt, attendance record and staff account is deleted for everyone. This can’t be undone, so export your data first."
      submitLabel="Delete everything"
      isDestructive
      errorMessages={{
        other_management_exists:
          'Only the last Management member can do this. The others must first close their accounts or take another role.',
      }}
      onConfirm={deleteInstitution}
      onClose={onClose}
    />
  );
}
