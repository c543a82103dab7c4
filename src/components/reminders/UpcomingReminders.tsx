import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/components/ui/toast';
import type { Member } from '@/domain/records';
import { computeTriggerTime } from '@/domain/reminders/reminder';
import { useReminders } from '@/hooks/useReminders';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { deleteReminder } from '@/storage/repositories/reminders';

import { formatReminderTime, NUDGE_KIND_LABELS } from './labels';

/** The single reminders of `members` that are still to come, each with a button to cancel it. */
export function UpcomingReminders({
  members,
}: {
  members: Pick<Member, 'id' | 'name' | 'color'>[];
}): ReactElement | null {
  const { database } = useRuntime();
  const today = useToday();
  const { data: reminders = [], dataUpdatedAt } = useReminders();

  async function cancelReminder(reminderId: string): Promise<void> {
    await database.write((transaction) => deleteReminder(transaction, reminderId));
    showToast('Reminder cancelled');
  }

  const rows = reminders.flatMap(({ id, memberId, kind, date, time }) => {
    const member = members.find((candidate) => candidate.id === memberId);
    if (!member || date === null || computeTriggerTime(date, time) <= dataUpdatedAt) return [];
    const title = `${NUDGE_KIND_LABELS[kind]} for ${member.name}`;
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={formatReminderTime(date, time, today)}
        leading={<Avatar member={member} size={34} />}
        trailing={
          <IconButton
            label={`Cancel reminder: ${title}`}
            icon="trash-outline"
            variant="plain"
            onPress={() => cancelReminder(id)}
          />
        }
      />
    );
  });

  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coming up" />
      <ListGroup>{rows}</ListGroup>
    </>
  );
}
