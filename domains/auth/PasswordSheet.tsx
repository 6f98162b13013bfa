import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import type { ErrorMessages } from '@/core/api/errors';
import type { PasswordConfirmation } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';

import { credentialMessages, currentPasswordSchema } from './credentialRules';

const schema = z.object({ password: currentPasswordSchema });

type Props = {
  title: string;
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  errorMessages?: ErrorMessages;
  onConfirm: (confirmation: PasswordConfirmation) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the password that a sensitive action needs. `onConfirm` closes it. */
export function PasswordSheet({ message, errorMessages, onConfirm, ...sheetProps }: Props) {
  const form = useAppForm({
    schema,
    defaultValues: { password: '' },
    errorMessages: { ...credentialMessages, ...errorMessages },
    onSubmit: onConfirm,
  });
  // A typed password is not unsaved work, so closing asks no question.
  return (
    <FormSheet form={{ ...form, hasChanges: false }} {...sheetProps}>
      <AppText color="muted">{message}</AppText>
      <TextField
        form={form}
        name="password"
        label="Your password"
        kind="password"
        submits={!sheetProps.isDestructive}
      />
    </FormSheet>
  );
}
