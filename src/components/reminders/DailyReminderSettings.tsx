import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import type { Reminder } from '@/domain/reminders/reminder';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRuntime } from '@/hooks/useRuntime';
import type { FamilyMember } from '@/storage/repositories/members';
import { saveDailyReminder } from '@/storage/repositories/reminders';
import { spacing } from '@/theme/metrics';

import { PermissionBanner } from './PermissionBanner';

const DEFAULT_TIME = '20:00';

interface DailyReminderSettingsProps {
  members: FamilyMember[];
  reminders: Reminder[];
}

export function DailyReminderSettings({ members, reminders }: DailyReminderSettingsProps): ReactElement {
  const { database } = useRuntime();
  const { isMissing, isDenied, requestPermission } = useNotificationPermission();
  const dailyReminders = reminders.filter(({ date }) => date === null);
  const includedIds = dailyReminders.map(({ memberId }) => memberId);
  const time = dailyReminders[0]?.time ?? DEFAULT_TIME;
  const isEnabled = dailyReminders.length > 0;

  function saveReminder(memberIds: string[], nextTime = time): Promise<void> {
    return database.write((transaction) => saveDailyReminder(transaction, memberIds, nextTime));
  }

  async function toggleReminder(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) await saveReminder([]);
    else if (await requestPermission()) await saveReminder(members.filter(({ isOwn }) => isOwn).map(({ id }) => id));
  }

  function toggleMember(memberId: string, isIncluded: boolean): Promise<void> {
    return saveReminder(isIncluded ? [...includedIds, memberId] : includedIds.filter((id) => id !== memberId));
  }

  return (
    <>
      {(isDenied || (isMissing && reminders.length > 0)) && <PermissionBanner />}
      <ListGroup>
        <SwitchRow
          icon="alarm-outline"
          title="Daily reminder"
          subtitle="Skips days already logged"
          value={isEnabled}
          onChange={toggleReminder}
        />
        {isEnabled && (
          <View style={{ paddingTop: spacing.md, paddingBottom: spacing.lg }}>
            <TimeField label="Time" value={time} onChange={(nextTime) => saveReminder(includedIds, nextTime)} />
          </View>
        )}
      </ListGroup>
      {isEnabled && members.length > 1 && (
        <>
          <SectionHeader title="Remind me to log for" />
          <ListGroup>
            {members.map((member) => (
              <SwitchRow
                key={member.id}
                title={member.name}
                leading={<Avatar member={member} size={34} />}
                value={includedIds.includes(member.id)}
                onChange={(isIncluded) => toggleMember(member.id, isIncluded)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
