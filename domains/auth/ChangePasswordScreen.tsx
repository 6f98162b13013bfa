import { z } from 'zod';

import { Notice } from '@/components/feedback/Notice';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/Header';
import { useToast } from '@/components/overlays/Toast';
import { sendMutation } from '@/core/api/requests';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch } from '@/core/store/hooks';

import { credentialMessages, currentPasswordSchema, NEW_PASSWORD_HINT, newPasswordSchema } from './credentialRules';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useAppForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorMessages: credentialMessages,
    async onSubmit(passwordChange) {
      await dispatch(sendMutation('changePassword', { passwordChange }));
      showToast({ message: 'Password changed' });
      goBack();
    },
  });
  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <TextField form={form} name="currentPassword" label="Current password" kind="password" next="newPassword" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        submits
      />
      <Notice message="You stay signed in here. Your other devices are signed out." />
    </FormScreen>
  );
}
