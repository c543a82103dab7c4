import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';

export default function SignInRoute(): ReactElement {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onBack={() => setStep({ email, isCodeSent: false })}
      onSignedIn={() => router.replace('/account?from=sign-in')}
    />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={(address) => setStep({ email: address, isCodeSent: true })} />
  );
}
