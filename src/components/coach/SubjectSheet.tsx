import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/records';

interface SubjectSheetProps {
  members: Member[];
  /** The members that fit the question. When none does, all are offered. */
  candidateIds: string[];
  onSelect: (memberId: string) => Promise<void>;
  onClose: () => void;
}

export function SubjectSheet({ members, candidateIds, onSelect, onClose }: SubjectSheetProps): ReactElement {
  const hasCandidates = candidateIds.length > 0;
  return (
    <Sheet title="Who is this about?" onClose={onClose}>
      <Text variant="subhead" color="secondary">
        {hasCandidates
          ? 'The coach answers from one person’s data at a time.'
          : 'Nobody in your family here fits that question. Choose someone, or add the person on the Family tab.'}
      </Text>
      <ListGroup>
        {members
          .filter(({ id }) => !hasCandidates || candidateIds.includes(id))
          .map((member) => (
            <ListRow
              key={member.id}
              title={member.name}
              leading={<Avatar member={member} size={36} />}
              onPress={() => onSelect(member.id)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
