import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/forms/TextField';
import { sendMutation } from '@/core/api/requests';
import { emailSchema } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch } from '@/core/store/hooks';

import { credentialMessages } from './credentialRules';

const schema = z.object({ email: emailSchema });

type Props = {
  operation: 'signUp' | 'forgotPassword';
  initialEmail: string;
  submitLabel: string;
  onSent: (email: string) => void;
};

/** Asks the server to mail a code or a link. */
export function MailRequestForm({ operation, initialEmail, submitLabel, onSent }: Props) {
  const dispatch = useAppDispatch();
  const form = useAppForm({
    schema,
    defaultValues: { email: initialEmail },
    errorMessages: credentialMessages,
    async onSubmit(mailRequest) {
      await dispatch(sendMutation(operation, { mailRequest }));
      onSent(mailRequest.email);
    },
  });
  return (
    <>
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <TextField
        form={form}
        name="email"
        label="Your email"
        kind="email"
        autoComplete="email"
        placeholder="name@college.edu"
        autoFocus
        submits
      />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
