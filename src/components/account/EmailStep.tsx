import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { requestSignInCode } from '@/sync/session';

import { AccountErrorBanner } from './AccountErrorBanner';
import { getErrorCode } from './errorText';

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: INVALID_EMAIL_MESSAGE })),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { api } = useRuntime();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const request = useMutation({
    mutationFn: (email: string) => requestSignInCode(api, email),
    onSuccess: (_result, email) => onCodeSent(email),
    onError(error) {
      if (getErrorCode(error) === 'invalid_request') form.setError('email', { message: INVALID_EMAIL_MESSAGE });
    },
  });
  const sendCode = form.handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email);
  });

  return (
    <StackScreen
      title="Sign in"
      footer={
        <>
          {getErrorCode(request.error) !== 'invalid_request' && <AccountErrorBanner error={request.error} />}
          <Button label="Email me a code" isLoading={request.isPending} onPress={sendCode} />
        </>
      }
    >
      <Intro
        icon="cloud-done"
        title="Back up and sync"
        message="Keep your family’s results safe, use them on another phone, and link with relatives."
      />
      <Card>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          hint="No password. A new address creates an account."
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={sendCode}
        />
      </Card>
      <Text variant="caption" color="secondary" align="center">
        Signing in stores profiles, logs, results and chats in your account. Page images stay on this phone. Labkin also
        works without an account.
      </Text>
    </StackScreen>
  );
}
