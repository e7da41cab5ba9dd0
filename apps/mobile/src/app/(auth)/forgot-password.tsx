import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ForgotPasswordScreen } from '@/features/auth/forgot-password-screen';

export default function ForgotPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <ForgotPasswordScreen initialEmail={email} />;
}
