import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useMembers } from '@/hooks/useMembers';

export function ProfileSection(): ReactElement | null {
  const ownMember = useMembers().data?.find(({ isOwn }) => isOwn);
  if (!ownMember) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar member={ownMember} />}
        title={ownMember.name}
        subtitle="Your profile and goals"
        onPress={() => router.navigate(`/member/${ownMember.id}/edit`)}
      />
    </ListGroup>
  );
}
