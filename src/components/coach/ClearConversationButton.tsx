import type { ReactNode } from 'react';

import { requestConfirmation } from '@/components/ui/confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import type { Member } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/hooks/useRuntime';
import { clearConversation, getLastMessageTime } from '@/storage/repositories/chat';

export function ClearConversationButton({ member }: { member: Member }): ReactNode {
  const { database } = useRuntime();
  const { data: lastMessageTime = null } = useDatabaseQuery(['lastMessageTime', member.id], (session) =>
    getLastMessageTime(session, member.id),
  );

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this conversation?',
      message: `Every question and answer about ${member.name} will be deleted. Results and logs stay.`,
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => clearConversation(transaction, member.id));
    showToast('Conversation cleared');
  }

  return (
    lastMessageTime !== null && <IconButton label="Clear conversation" icon="trash-outline" onPress={confirmAndClear} />
  );
}
