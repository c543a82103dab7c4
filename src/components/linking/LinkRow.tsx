import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { FamilyMember } from '@/storage/repositories/members';

/** Opens the link of a linked member, an invitation for a relative, or joining for the phone's user. */
export function LinkRow({ member }: { member: FamilyMember | undefined }): ReactElement {
  if (!member || (member.isOwn && !member.linkedUserId)) {
    const subtitle = 'Enter the code that a relative sent you';
    return (
      <ListRow icon="link" title="Join a family" subtitle={subtitle} onPress={() => router.navigate('/account/join')} />
    );
  }
  const linkedSubtitle = member.isOwn ? 'Shared with the relative who invited you' : 'They log from their own account';
  return (
    <ListRow
      icon="link"
      title={member.linkedUserId ? 'Linked' : 'Invite to Labkin'}
      subtitle={member.linkedUserId ? linkedSubtitle : 'Let them log from their own phone'}
      onPress={() => router.navigate(`/member/${member.id}/link`)}
    />
  );
}
