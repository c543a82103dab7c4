import type { ReactElement } from 'react';

import { MemberEditor } from '@/components/family/MemberEditor';
import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { suggestColor } from '@/domain/family/memberForm';
import { useMembers } from '@/hooks/useMembers';

export default function NewMemberRoute(): ReactElement {
  return (
    <MemberScreenLoader title="New member" query={useMembers()}>
      {(members) => <MemberEditor member={null} defaultColor={suggestColor(members)} />}
    </MemberScreenLoader>
  );
}
