import { addMinutes, format, roundToNearestHours } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Row } from '@/components/ui/Row';
import { TimeField } from '@/components/ui/TimeField';
import { showToast } from '@/components/ui/toast';
import { shiftDate, toLocalDate } from '@/domain/dates';
import type { LocalDate, Member } from '@/domain/records';
import { computeTriggerTime, type NudgeKind } from '@/domain/reminders/reminder';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { saveSingleReminder } from '@/storage/repositories/reminders';

import { formatReminderTime } from './labels';
import { PermissionBanner } from './PermissionBanner';

const MIN_SUGGESTED_DELAY_MINUTES = 15;

interface Schedule {
  date: LocalDate;
  time: string;
}

interface ReminderFormProps {
  member: Pick<Member, 'id' | 'name'>;
  kind: NudgeKind;
  isLoggedToday: boolean;
  /** Whether this is the main action of the sheet. */
  isPrimary: boolean;
  onSaved: () => void;
}

function suggestSchedule(): Schedule {
  const instant = roundToNearestHours(addMinutes(new Date(), MIN_SUGGESTED_DELAY_MINUTES), { roundingMethod: 'ceil' });
  return { date: toLocalDate(instant), time: format(instant, 'HH:mm') };
}

function isInPast({ date, time }: Schedule): boolean {
  return computeTriggerTime(date, time) <= Date.now();
}

/** Schedules one reminder on this phone. */
export function ReminderForm({ member, kind, isLoggedToday, isPrimary, onSaved }: ReminderFormProps): ReactElement {
  const { database } = useRuntime();
  const today = useToday();
  const { isDenied, requestPermission } = useNotificationPermission();
  const [suggestion] = useState(suggestSchedule);
  const [edits, setEdits] = useState<Partial<Schedule>>({});
  const [error, setError] = useState<string | null>(null);
  const isTodaySkipped = kind === 'log' && isLoggedToday;
  const schedule = { ...suggestion, ...(isTodaySkipped && { date: shiftDate(today, 1) }), ...edits };

  function editSchedule(changes: Partial<Schedule>): void {
    setEdits({ ...edits, ...changes });
    setError(null);
  }

  async function saveReminder(): Promise<void> {
    if (isInPast(schedule)) {
      setError('That time has passed. Choose a later one.');
    } else if (isTodaySkipped && schedule.date === today) {
      setError(`${member.name} has already logged today. Choose a later day.`);
    } else if (await requestPermission()) {
      await database.write((transaction) =>
        saveSingleReminder(transaction, { memberId: member.id, kind, ...schedule }),
      );
      showToast(`Reminder set: ${formatReminderTime(schedule.date, schedule.time, today)}`);
      onSaved();
    }
  }

  return (
    <>
      <Row align="flex-start" isWrapping>
        <View style={styles.date}>
          <DateField
            label="Day"
            value={schedule.date}
            minimumDate={today}
            onChange={(date) => editSchedule({ date })}
          />
        </View>
        <View style={styles.time}>
          <TimeField label="Time" value={schedule.time} onChange={(time) => editSchedule({ time })} />
        </View>
      </Row>
      <FieldMessage error={error} />
      {isDenied && <PermissionBanner />}
      <Button
        label="Set reminder"
        icon="notifications-outline"
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={saveReminder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 2, maxWidth: '100%' },
  time: { flexGrow: 1 },
});
