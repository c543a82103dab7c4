import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountErrorBanner } from '@/components/account/AccountErrorBanner';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/useRuntime';
import type { FamilyMember } from '@/storage/repositories/members';
import { unlinkMember } from '@/sync/linking';

import { LinkTerms } from './LinkTerms';

export function LinkedScreen({ member }: { member: FamilyMember }): ReactElement {
  const runtime = useRuntime();
  const otherParty = member.isOwn ? 'the relative who invited you' : member.name;
  const unlinking = useMutation({
    mutationFn: () => unlinkMember(runtime, member.id),
    onSuccess() {
      showToast('Unlinked');
      // The relative's copy has a new id, so the screens under this one no longer have a member.
      router.dismissTo('/');
    },
  });

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Unlink this profile?',
      message: `You keep the profile as it is now, and so does ${otherParty}. Nothing new is shared. Their copy stays with them even if you later delete yours or your account.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) unlinking.mutate();
  }

  return (
    <StackScreen
      title="Linked profile"
      subtitle={member.name}
      footer={
        <Button label="Unlink profile" variant="destructive" isLoading={unlinking.isPending} onPress={confirmUnlink} />
      }
    >
      <Intro icon="link" title="This profile is linked" message={`You share it with ${otherParty}.`} />
      <AccountErrorBanner error={unlinking.error} />
      <LinkTerms side={member.isOwn ? 'relative' : 'organizer'} />
    </StackScreen>
  );
}
