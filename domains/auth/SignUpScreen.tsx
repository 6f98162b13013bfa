import { useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/useAction';
import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/Header';
import { useAndroidBack } from '@/components/layout/useAndroidBack';
import { useToast } from '@/components/overlays/Toast';
import { sendMutation } from '@/core/api/requests';
import { useServices } from '@/core/device/ServicesContext';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { startSession } from '@/core/session/sessionLifecycle';
import { useAppDispatch } from '@/core/store/hooks';

import { MailRequestForm } from './MailRequestForm';
import { SignUpSteps } from './SignUpSteps';
import { WelcomeScreen } from './WelcomeScreen';
import { credentialMessages, NEW_PASSWORD_HINT, newPasswordSchema } from './credentialRules';

const accountSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email'),
  name: createRequiredText('Enter your name'),
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });

  if (isSent) return <AccountStep email={email} onBack={() => setRequest({ email, isSent: false })} />;
  return (
    <WelcomeScreen
      title="Set up your college"
      message="First, we’ll email you a code to confirm your address."
      emblem={<SignUpSteps currentStep={1} />}
      onBack={goBack}
    >
      <MailRequestForm
        operation="signUp"
        initialEmail={email}
        submitLabel="Send code"
        onSent={(recipient) => setRequest({ email: recipient, isSent: true })}
      />
      <Notice message="Does your college already use Rostra? Ask HR or Management to invite you instead." />
    </WelcomeScreen>
  );
}

function AccountStep({ email, onBack }: { email: string; onBack: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { deviceName } = useServices();
  useAndroidBack(onBack);
  const form = useAppForm({
    schema: accountSchema,
    defaultValues: { code: '', name: '', password: '' },
    errorMessages: credentialMessages,
    async onSubmit(values) {
      const { token, accountId } = await dispatch(
        sendMutation('confirmSignUp', { signUpConfirmation: { ...values, email, deviceName } }),
      );
      await dispatch(startSession({ token, accountId }));
    },
  });
  const resend = useAction(async () => {
    await dispatch(sendMutation('signUp', { mailRequest: { email } }));
    form.resetField('code');
    showToast({ message: 'A new code is on its way' });
  }, credentialMessages);

  return (
    <WelcomeScreen
      title="Create your account"
      message={`Enter the code sent to ${email}. It works for 15 minutes.`}
      emblem={<SignUpSteps currentStep={2} />}
      onBack={onBack}
    >
      <TextField
        form={form}
        name="code"
        label="6-digit code"
        kind="integer"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
        next="name"
      />
      <TextField form={form} name="name" label="Your name" kind="name" autoComplete="name" next="password" />
      <TextField
        form={form}
        name="password"
        label="Choose a password"
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        submits
      />
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <Button label="Create account" isBusy={form.isSubmitting} onPress={form.submit} />
      <Button variant="link" label="Send a new code" isBusy={resend.isBusy} onPress={resend.run} />
    </WelcomeScreen>
  );
}
