import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { useRuntime } from '@/hooks/useRuntime';
import { countMemberRecords } from '@/storage/queries/memberRecordCounts';
import { deleteRecords } from '@/storage/records/changes';
import type { FamilyMember } from '@/storage/repositories/members';
import { getSyncState } from '@/storage/repositories/syncState';

import { describeDeletion } from './deletionText';

export function DeleteMemberButton({
  member,
  onDeleted,
}: {
  member: FamilyMember;
  onDeleted: () => void;
}): ReactElement {
  const { database } = useRuntime();

  async function confirmDeletion(): Promise<void> {
    const counts = await database.read((session) => countMemberRecords(session, member.id));
    const { userId } = await database.read(getSyncState);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${member.name}?`,
      message: describeDeletion(counts, userId !== null, member.linkedUserId !== null),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => deleteRecords(transaction, 'member', [member.id]));
    onDeleted();
  }

  return <Button label="Delete member" icon="trash-outline" variant="destructive" onPress={confirmDeletion} />;
}
