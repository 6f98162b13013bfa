import { useState } from 'react';
import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { Column } from '@/components/base/Stack';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import type { Reauthentication } from '@/core/api/generated/endpoints';
import { useAppForm } from '@/core/forms/useAppForm';
import { PasswordSheet } from '@/domains/auth/PasswordSheet';
import { currentPasswordSchema } from '@/domains/auth/credentialRules';

import { CodeField } from './CodeField';
import { CodeKindButton } from './CodeKindButton';
import { type CodeKind, codeSchemas, twoStepMessages } from './twoStepRules';

type Props = {
  title: string;
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  onConfirm: (reauthentication: Reauthentication) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the password, and for a code when the member has two-step sign-in. `onConfirm` closes it. */
export function ReauthenticationSheet({ needsCode, ...props }: Props & { needsCode: boolean }) {
  return needsCode ? <PasswordAndCodeSheet {...props} /> : <PasswordSheet errorMessages={twoStepMessages} {...props} />;
}

function PasswordAndCodeSheet({ message, onConfirm, ...sheetProps }: Props) {
  const [codeKind, setCodeKind] = useState<CodeKind>('authenticator');
  const form = useAppForm({
    schema: z.object({ password: currentPasswordSchema, code: codeSchemas[codeKind] }),
    defaultValues: { password: '', code: '' },
    errorMessages: twoStepMessages,
    onSubmit: onConfirm,
  });

  function changeCodeKind(nextKind: CodeKind) {
    form.resetField('code');
    setCodeKind(nextKind);
  }

  // A typed password is not unsaved work, so closing asks no question.
  return (
    <FormSheet form={{ ...form, hasChanges: false }} {...sheetProps}>
      <AppText color="muted">{message}</AppText>
      <TextField form={form} name="password" label="Your password" kind="password" next="code" />
      <Column gap="none">
        <CodeField form={form} name="code" codeKind={codeKind} submits={!sheetProps.isDestructive} />
        <CodeKindButton codeKind={codeKind} onChange={changeCodeKind} />
      </Column>
    </FormSheet>
  );
}
