import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/forms/TextField';
import { isApiError } from '@/core/api/errors';
import type { Credentials } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useServices } from '@/core/device/ServicesContext';
import { emailSchema } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { startSession } from '@/core/session/sessionLifecycle';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { SignInCodeScreen } from '@/domains/twoStep/SignInCodeScreen';

import { WelcomeScreen } from './WelcomeScreen';
import { credentialMessages, currentPasswordSchema } from './credentialRules';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

function SessionEndNotice() {
  const endReason = useAppSelector((state) => state.session.endReason);
  if (endReason === 'disabled') return <Notice tone="danger" message="Account disabled" />;
  if (endReason === 'expired')
    return <Notice tone="primary" message="Your session ended. Your drafts are kept for when you sign in again." />;
  return null;
}

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const { deviceName } = useServices();
  const [credentialsAwaitingCode, setCredentialsAwaitingCode] = useState<Credentials>();

  async function signIn(credentials: Credentials) {
    const { token, accountId } = await dispatch(
      sendMutation('signIn', { credentials: { ...credentials, deviceName } }),
    );
    await dispatch(startSession({ token, accountId }));
  }

  const form = useAppForm({
    schema,
    defaultValues: { email: '', password: '' },
    errorMessages: credentialMessages,
    async onSubmit(credentials) {
      try {
        await signIn(credentials);
      } catch (error) {
        if (!isApiError(error) || error.code !== 'two_step_code_required') throw error;
        setCredentialsAwaitingCode(credentials);
      }
    },
  });
  const openForgotPassword = () =>
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });

  if (credentialsAwaitingCode) {
    return (
      <SignInCodeScreen
        onSubmit={(code) => signIn({ ...credentialsAwaitingCode, code })}
        onBack={() => setCredentialsAwaitingCode(undefined)}
      />
    );
  }
  return (
    <WelcomeScreen title="Welcome to Rostra" message="Your college’s day, in one place.">
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : <SessionEndNotice />}
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="username"
        placeholder="name@college.edu"
        next="password"
      />
      <Column gap="xs">
        <TextField form={form} name="password" label="Password" kind="password" submits />
        <View style={{ alignSelf: 'flex-end' }}>
          <Button variant="link" label="Forgot password?" onPress={openForgotPassword} />
        </View>
        <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
      </Column>
      <Row wrap gap="xs" style={{ marginTop: 'auto', justifyContent: 'center' }}>
        <AppText variant="caption" color="muted">
          New college?
        </AppText>
        <Button variant="link" label="Set it up" onPress={() => router.push('/sign-up')} />
      </Row>
    </WelcomeScreen>
  );
}
