import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { Logo } from '@/components/base/Logo';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormScrollView } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { useSignInMutation } from '@/core/api/generated/endpoints';
import { emailSchema } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { startSession } from '@/core/session/sessionLifecycle';
import { useAppDispatch } from '@/core/store/hooks';

const schema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') });

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useAppForm({
    schema,
    defaultValues: { email: '', password: '' },
    errorMessages: { invalid_credentials: 'Email or password incorrect', account_disabled: 'Account disabled' },
    async onSubmit(credentials) {
      const { token, accountId } = await signIn({ credentials }).unwrap();
      await dispatch(startSession({ token, accountId }));
    },
  });
  return (
    <Screen>
      <FormScrollView>
        <Logo />
        <AppText role="heading" variant="largeTitle">
          Welcome to Rostra
        </AppText>
        {form.submitError && <Notice tone="danger" message={form.submitError} />}
        <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" next="password" />
        <TextField form={form} name="password" label="Password" kind="password" submits />
        <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
      </FormScrollView>
    </Screen>
  );
}
