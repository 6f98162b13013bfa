import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { z } from 'zod';

import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useAndroidBack } from '@/components/layout/useAndroidBack';
import { useAppForm } from '@/core/forms/useAppForm';
import { WelcomeScreen } from '@/domains/auth/WelcomeScreen';

import { CodeField } from './CodeField';
import { CodeKindButton } from './CodeKindButton';
import { type CodeKind, codeSchemas, twoStepMessages } from './twoStepRules';

const wordingByKind = {
  authenticator: {
    icon: LockKeyhole,
    title: 'Enter your code',
    message: 'Open your authenticator app and find the 6 digits for Rostra.',
  },
  recovery: {
    icon: LifeBuoy,
    title: 'Lost your phone?',
    message: 'Enter one of the recovery codes that you saved. Each works once.',
  },
};

type Props = { onSubmit: (code: string) => Promise<unknown>; onBack: () => void };

/** The step of Sign-in that follows a correct password. */
export function SignInCodeScreen({ onSubmit, onBack }: Props) {
  const [codeKind, setCodeKind] = useState<CodeKind>('authenticator');
  useAndroidBack(onBack);
  const form = useAppForm({
    schema: z.object({ code: codeSchemas[codeKind] }),
    defaultValues: { code: '' },
    errorMessages: twoStepMessages,
    onSubmit: ({ code }) => onSubmit(code),
  });
  const { icon, title, message } = wordingByKind[codeKind];

  function changeCodeKind(nextKind: CodeKind) {
    form.reset();
    setCodeKind(nextKind);
  }

  return (
    <WelcomeScreen title={title} message={message} emblem={<IconTile icon={icon} size={64} />} onBack={onBack}>
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <CodeField form={form} name="code" codeKind={codeKind} autoFocus submits />
      <Column gap="xs">
        <Button label="Verify" isBusy={form.isSubmitting} onPress={form.submit} />
        <CodeKindButton codeKind={codeKind} onChange={changeCodeKind} />
      </Column>
      {codeKind === 'recovery' && <Notice message="No codes left? HR or Management can reset your two-step sign-in." />}
    </WelcomeScreen>
  );
}
