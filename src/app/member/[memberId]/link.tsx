import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { InviteScreen } from '@/components/linking/InviteScreen';
import { LinkedScreen } from '@/components/linking/LinkedScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccountEmail } from '@/hooks/useAccountEmail';
import { useMember } from '@/hooks/useMembers';

export default function LinkRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useMember(memberId);
  const email = useAccountEmail();
  if (!email) {
    return (
      <StackScreen title="Link" subtitle={query.data?.name}>
        <SignInPrompt
          title="Sign in to link a profile"
          message="A linked profile is shared between two Labkin accounts."
        />
      </StackScreen>
    );
  }
  return (
    <MemberScreenLoader title="Link" query={query}>
      {(member) => (member.linkedUserId ? <LinkedScreen member={member} /> : <InviteScreen member={member} />)}
    </MemberScreenLoader>
  );
}
