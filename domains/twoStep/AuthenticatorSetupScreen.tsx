import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormScrollView } from '@/components/forms/FormScreen';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAndroidBack } from '@/components/layout/useAndroidBack';
import type { AuthenticatorKey } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useServices } from '@/core/device/ServicesContext';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch } from '@/core/store/hooks';

import { CodeField } from './CodeField';
import { RecoveryCodesScreen } from './RecoveryCodesScreen';
import { SecretText } from './SecretText';
import { codeSchemas, formatKey, twoStepMessages } from './twoStepRules';
import { useCopyText } from './useCopyText';

const schema = z.object({ code: codeSchemas.authenticator });

type Props = { authenticatorKey: AuthenticatorKey; onClose: () => void };

/** Hands a new key to an authenticator app, confirms it, and shows the recovery codes. */
export function AuthenticatorSetupScreen(props: Props) {
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  if (!recoveryCodes) return <KeyStep {...props} onConfirmed={setRecoveryCodes} />;
  return <RecoveryCodesScreen codes={recoveryCodes} onDone={props.onClose} />;
}

function KeyStep({ authenticatorKey, onClose, onConfirmed }: Props & { onConfirmed: (codes: string[]) => void }) {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const [isAppMissing, setIsAppMissing] = useState(false);
  const copyKey = useCopyText(authenticatorKey.key, 'Key copied');
  useAndroidBack(onClose);
  const form = useAppForm({
    schema,
    defaultValues: { code: '' },
    errorMessages: twoStepMessages,
    async onSubmit({ code }) {
      const authenticatorConfirmation = { code };
      const { recoveryCodes } = await dispatch(sendMutation('confirmTwoStepSetup', { authenticatorConfirmation }));
      onConfirmed(recoveryCodes);
    },
  });

  function openAuthenticator() {
    setIsAppMissing(false);
    links.openUrl(authenticatorKey.url).catch(() => setIsAppMissing(true));
  }

  return (
    <Screen
      header={<NavigationHeader title="Set up your app" onBack={onClose} />}
      footer={
        <>
          {form.submitError && <Notice tone="danger" message={form.submitError} />}
          <Button label="Confirm" isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormScrollView>
        <StepCard stepNumber={1} title="Add Rostra to an authenticator" detail="Any authenticator app works.">
          <Button compact variant="tinted" icon={ExternalLink} label="Open authenticator" onPress={openAuthenticator} />
          {isAppMissing && (
            <Notice tone="warning" message="No authenticator app opened. Install one, or enter the key below in it." />
          )}
          <AppText variant="caption" color="muted" align="center">
            Or enter this key in it yourself
          </AppText>
          <SecretText text={formatKey(authenticatorKey.key)} />
          <Button compact variant="neutral" icon={Copy} label="Copy key" onPress={copyKey} />
        </StepCard>
        <StepCard stepNumber={2} title="Enter its code" detail="The 6 digits change every 30 seconds.">
          <CodeField form={form} name="code" codeKind="authenticator" submits />
        </StepCard>
      </FormScrollView>
    </Screen>
  );
}

type StepProps = { stepNumber: number; title: string; detail: string; children: ReactNode };

function StepCard({ stepNumber, title, detail, children }: StepProps) {
  return (
    <Card>
      <Row>
        <IconTile text={String(stepNumber)} />
        <Column gap="none" grow>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
