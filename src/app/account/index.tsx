import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AccountActions } from '@/components/account/AccountActions';
import { RejectedRecordsBanner } from '@/components/account/RejectedRecordsBanner';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SyncDecisionCard } from '@/components/account/SyncDecisionCard';
import { SyncStatusCard } from '@/components/account/SyncStatusCard';
import { useSyncSummary } from '@/components/account/useSyncSummary';
import { LinkRow } from '@/components/linking/LinkRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { useGoBack } from '@/components/ui/useGoBack';
import { useAccountEmail } from '@/hooks/useAccountEmail';
import { useMembers } from '@/hooks/useMembers';
import { useRuntime } from '@/hooks/useRuntime';

export default function AccountRoute(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: 'sign-in' }>();
  const goBack = useGoBack();
  const email = useAccountEmail();
  const decision = useStore(useRuntime().sync, (state) => state.decision);
  const { hasSynced } = useSyncSummary();
  const { data: members } = useMembers();
  const ownMember = members?.find(({ isOwn }) => isOwn);
  const needsProfile = hasSynced && members !== undefined && !ownMember;
  const canContinue = from === 'sign-in' && hasSynced && ownMember && !decision;

  if (!email) {
    return (
      <StackScreen title="Account">
        <SignInPrompt title="You’re signed out" message="Everything on this phone is still here. Sign in to sync it." />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Account"
      subtitle={email}
      footer={
        needsProfile ? (
          <Button label="Set up my profile" onPress={() => router.replace('/onboarding/profile')} />
        ) : (
          canContinue && <Button label="Continue" onPress={goBack} />
        )
      }
    >
      {decision ? <SyncDecisionCard decision={decision} /> : <SyncStatusCard />}
      <RejectedRecordsBanner />
      {needsProfile && (
        <Banner
          tone="accent"
          title="Your account is empty"
          message="Set up your profile, or join the relative who invited you."
        />
      )}
      {!decision && (
        <ListGroup>
          <LinkRow member={ownMember} />
        </ListGroup>
      )}
      <AccountActions />
    </StackScreen>
  );
}
