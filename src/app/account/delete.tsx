import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AccountErrorBanner } from '@/components/account/AccountErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useAccountEmail } from '@/hooks/useAccountEmail';
import { useMembers } from '@/hooks/useMembers';
import { useRuntime } from '@/hooks/useRuntime';
import type { FamilyMember } from '@/storage/repositories/members';
import { useIsOnline } from '@/stores/connectivity';
import { deleteAccount } from '@/sync/accountDeletion';
import { spacing } from '@/theme/metrics';

function describeKeptCopies(members: FamilyMember[]): string {
  const linkSentences = members
    .filter(({ linkedUserId }) => linkedUserId !== null)
    .map(({ name, isOwn }) =>
      isOwn
        ? 'The relative who invited you keeps your profile and what they added to it. What you added is deleted.'
        : `${name} keeps a copy of their own profile.`,
    );
  return [...linkSentences, 'A copy that someone kept after an earlier unlink stays with them.'].join(' ');
}

export default function DeleteAccountRoute(): ReactElement {
  const runtime = useRuntime();
  const email = useAccountEmail();
  const isOnline = useIsOnline();
  const { data: members = [] } = useMembers();
  const hasForeignData = useStore(runtime.sync, (state) => state.decision?.kind === 'foreign_data');
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAccount(runtime),
    onSuccess: () => showToast('Account deleted'),
  });

  return (
    <StackScreen
      title="Delete account"
      subtitle={email ?? undefined}
      footer={
        <>
          <TextField
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoCorrect={false}
            value={confirmation}
            onChangeText={setConfirmation}
          />
          <AccountErrorBanner error={deletion.error} />
          <Button
            label="Delete my account"
            variant="destructive"
            isDisabled={!isOnline || confirmation.trim().toUpperCase() !== 'DELETE'}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      {!isOnline && (
        <Banner
          tone="mild"
          icon="cloud-offline"
          title="You’re offline"
          message="Connect to the internet to delete your account."
        />
      )}
      <Intro
        icon="trash"
        tone="severe"
        title="This can’t be undone"
        message={
          hasForeignData
            ? 'Every profile, log, report and chat is removed from this account. The other account’s data stays on this phone.'
            : 'Every profile, log, report and chat is removed from your account and from this phone. To keep a copy, export your data first.'
        }
      />
      <Card style={{ gap: spacing.lg }}>
        <IconParagraph
          icon="phone-portrait-outline"
          title="Your other phones"
          text="They are signed out and keep what is on them."
        />
        <IconParagraph
          icon="people-outline"
          title="What relatives keep"
          text={describeKeptCopies(hasForeignData ? [] : members)}
        />
      </Card>
    </StackScreen>
  );
}
