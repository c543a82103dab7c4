import { type ReactElement, useState } from 'react';

import { SummaryRow } from '@/components/ui/SummaryRow';
import type { Member } from '@/domain/records';
import { describeCheckupTiming, isCheckupDue } from '@/domain/reminders/checkup';
import { formatLongDate } from '@/format/dates';
import { useToday } from '@/hooks/useToday';

import { CheckupSheet } from './CheckupSheet';

/** A ListGroup row that shows the member's next checkup and opens the sheet that sets it. */
export function CheckupRow({ member }: { member: Pick<Member, 'id' | 'name' | 'nextCheckupDate'> }): ReactElement {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = member.nextCheckupDate;
  const tone = isCheckupDue(member, today) ? 'moderate' : 'neutral';

  return (
    <>
      <SummaryRow
        label="Next checkup"
        value={date ? formatLongDate(date) : 'Set a date'}
        badge={date ? { label: describeCheckupTiming(date, today), tone } : null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CheckupSheet member={member} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
