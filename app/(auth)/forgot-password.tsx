import { useLocalSearchParams } from 'expo-router';

import { ForgotPasswordScreen } from '@/domains/auth/ForgotPasswordScreen';

export default function ForgotPasswordRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <ForgotPasswordScreen initialEmail={email} />;
}
