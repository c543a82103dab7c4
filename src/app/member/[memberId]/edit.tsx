import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberEditor } from '@/components/family/MemberEditor';
import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { useMember } from '@/hooks/useMembers';

export default function EditMemberRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <MemberScreenLoader title="Edit profile" query={useMember(memberId)}>
      {(member) => <MemberEditor key={member.id} member={member} />}
    </MemberScreenLoader>
  );
}
