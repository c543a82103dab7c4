import { useState, type ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { JoinConsent } from '@/components/linking/JoinConsent';
import { JoinForm } from '@/components/linking/JoinForm';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccountEmail } from '@/hooks/useAccountEmail';
import { useMembers } from '@/hooks/useMembers';
import type { InviteClaim, InvitePreview } from '@/sync/linking';

export default function JoinRoute(): ReactElement {
  const email = useAccountEmail();
  const birthDate = useMembers().data?.find(({ isOwn }) => isOwn)?.birthDate ?? '';
  const [{ claim, preview }, setStep] = useState<{ claim: InviteClaim; preview?: InvitePreview }>({
    claim: { code: '', birthDate },
  });

  if (!email) {
    return (
      <StackScreen title="Join a family">
        <SignInPrompt title="Sign in to join" message="An invitation links your own account to your relative’s." />
      </StackScreen>
    );
  }
  return preview ? (
    <JoinConsent claim={claim} preview={preview} onBack={() => setStep({ claim })} />
  ) : (
    <JoinForm
      initialClaim={claim}
      onPreview={(enteredClaim, result) => setStep({ claim: enteredClaim, preview: result })}
    />
  );
}
