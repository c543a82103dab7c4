import { addMonths } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { parseLocalDate, toLocalDate } from '@/domain/dates';
import type { LocalDate, Member } from '@/domain/records';
import { isCheckupDue } from '@/domain/reminders/checkup';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { updateRecord } from '@/storage/records/changes';

import { PermissionBanner } from './PermissionBanner';

const INTERVALS = [
  { monthCount: 1, label: '1 month' },
  { monthCount: 3, label: '3 months' },
  { monthCount: 6, label: '6 months' },
  { monthCount: 12, label: '1 year' },
];

interface CheckupSheetProps {
  member: Pick<Member, 'id' | 'name' | 'nextCheckupDate'>;
  onClose: () => void;
}

export function CheckupSheet({ member, onClose }: CheckupSheetProps): ReactElement {
  const { database } = useRuntime();
  const today = useToday();
  const { isDenied, requestPermission } = useNotificationPermission();
  const [date, setDate] = useState(member.nextCheckupDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = date !== null && date >= today;
  const isDirty = date !== member.nextCheckupDate;
  const isDue = isCheckupDue(member, today);
  const options = INTERVALS.map(({ monthCount, label }) => ({
    label,
    value: toLocalDate(addMonths(parseLocalDate(today), monthCount)),
  }));

  function writeDate(nextCheckupDate: LocalDate | null): Promise<void> {
    return database.write((transaction) => updateRecord(transaction, 'member', member.id, { nextCheckupDate }));
  }

  async function saveDate(): Promise<void> {
    setIsSubmitted(true);
    if (!isValid) return;
    // The write triggers the scheduling, so the permission has to be settled first.
    const isPermissionGranted = await requestPermission();
    await writeDate(date);
    if (!isPermissionGranted && !isDenied) return;
    showToast('Checkup date saved');
    onClose();
  }

  async function clearDate(): Promise<void> {
    await writeDate(null);
    showToast(isDue ? 'Checkup marked as done' : 'Checkup date removed');
    onClose();
  }

  return (
    <Sheet title="Next checkup" subtitle={member.name} isDirty={isDirty} onClose={onClose}>
      <ChoiceChips label="From today" options={options} value={date} onChange={setDate} />
      <DateField
        label="Checkup date"
        value={date}
        minimumDate={today}
        onChange={setDate}
        error={isSubmitted && !isValid ? 'Choose today or a later date.' : null}
        hint="Labkin reminds you that morning. Ask the doctor how soon to recheck."
      />
      {isDenied && !isDirty && (
        <PermissionBanner message="The date is saved. For a reminder on the day, allow notifications in your phone’s settings." />
      )}
      <Button label={isDenied && !isDirty ? 'Done' : 'Save date'} onPress={saveDate} />
      {member.nextCheckupDate !== null && (
        <Button
          label={isDue ? 'Mark as done' : 'Remove date'}
          variant={isDue ? 'secondary' : 'neutral'}
          onPress={clearDate}
        />
      )}
    </Sheet>
  );
}
