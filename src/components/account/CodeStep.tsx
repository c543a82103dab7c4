import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/useRuntime';
import { requestSignInCode, signIn } from '@/sync/session';

import { AccountErrorBanner } from './AccountErrorBanner';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { describeAccountError, getErrorCode } from './errorText';

const RESEND_DELAY_SECONDS = 30;

/** Counts from the clock, because timers stop while the user is in their mail app. */
function useCountdown(): { remainingSeconds: number; restartCountdown(): void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.max(0, Math.round((now - startTime) / 1000));
  return { remainingSeconds: RESEND_DELAY_SECONDS - elapsedSeconds, restartCountdown: () => setStartTime(Date.now()) };
}

interface CodeStepProps {
  email: string;
  onBack(): void;
  onSignedIn(): void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps): ReactElement {
  const runtime = useRuntime();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown();
  const verification = useMutation({ mutationFn: (digits: string) => signIn(runtime, email, digits) });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(runtime.api, email),
    onSuccess() {
      setCode('');
      verification.reset();
      restartCountdown();
      showToast('New code sent');
    },
  });

  function submitCode(digits: string): void {
    verification.mutate(digits, { onSuccess: onSignedIn });
  }

  function changeCode(digits: string): void {
    if (verification.isPending || digits === code) return;
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  const errorCode = getErrorCode(verification.error);
  const isCodeRejected = errorCode === 'wrong_code' || errorCode === 'code_expired';
  const canResend = remainingSeconds <= 0 || errorCode === 'code_expired';

  return (
    <StackScreen
      title="Enter your code"
      onBack={onBack}
      footer={
        <>
          <AccountErrorBanner error={resend.error ?? (isCodeRejected ? null : verification.error)} />
          <Button
            label="Sign in"
            isDisabled={code.length < CODE_LENGTH || isCodeRejected}
            isLoading={verification.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <Intro
        icon="mail-unread"
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <Card>
        <CodeInput code={code} isInvalid={isCodeRejected} onChange={changeCode} />
        {isCodeRejected && <FieldMessage error={describeAccountError(verification.error)} />}
      </Card>
      {canResend ? (
        <Button
          label="Send a new code"
          variant="secondary"
          size="small"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      ) : (
        <Text variant="subhead" color="secondary" align="center">
          You can ask for a new code in {remainingSeconds} s
        </Text>
      )}
    </StackScreen>
  );
}
