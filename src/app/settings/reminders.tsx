import type { ReactElement } from 'react';

import { DailyReminderSettings } from '@/components/reminders/DailyReminderSettings';
import { UpcomingReminders } from '@/components/reminders/UpcomingReminders';
import { Banner } from '@/components/ui/Banner';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useMembers } from '@/hooks/useMembers';
import { useReminders } from '@/hooks/useReminders';

export default function RemindersRoute(): ReactElement {
  const { data: members = [] } = useMembers();
  const remindersQuery = useReminders();
  return (
    <StackScreen title="Reminders" subtitle="On this phone" fallbackHref="/settings">
      <QueryContent query={remindersQuery}>
        {(reminders) => <DailyReminderSettings members={members} reminders={reminders} />}
      </QueryContent>
      <UpcomingReminders members={members} />
      <Banner
        tone="neutral"
        message="For a one-time reminder, tap Nudge on someone’s card. Reminders show names, never health values."
      />
    </StackScreen>
  );
}
