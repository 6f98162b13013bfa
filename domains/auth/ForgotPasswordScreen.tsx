import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { goBack } from '@/components/layout/Header';

import { MailRequestForm } from './MailRequestForm';
import { WelcomeScreen } from './WelcomeScreen';

export function ForgotPasswordScreen({ initialEmail = '' }: { initialEmail?: string }) {
  const [{ email, isSent }, setRequest] = useState({ email: initialEmail, isSent: false });

  if (isSent) {
    return (
      <WelcomeScreen
        title="Check your email"
        message={`If ${email} has an account, a link to choose a new password is on its way. It works for 1 hour.`}
        emblem={<IconTile icon={MailCheck} tone="success" size={64} />}
        onBack={goBack}
      >
        <Button label="Back to sign in" onPress={goBack} />
        <Button
          variant="link"
          label="Nothing arrived? Try again"
          onPress={() => setRequest({ email, isSent: false })}
        />
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen
      title="Forgot password?"
      message="We’ll email you a link to choose a new one."
      emblem={<IconTile icon={KeyRound} size={64} />}
      onBack={goBack}
    >
      <MailRequestForm
        operation="forgotPassword"
        initialEmail={email}
        submitLabel="Send link"
        onSent={(recipient) => setRequest({ email: recipient, isSent: true })}
      />
    </WelcomeScreen>
  );
}
