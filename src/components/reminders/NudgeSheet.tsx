import { type ReactElement, useState } from 'react';

import { LinkedNudge } from '@/components/linking/LinkedNudge';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { composeNudgeMessage, type NudgeKind } from '@/domain/reminders/reminder';
import { useAccountEmail } from '@/hooks/useAccountEmail';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/platform/ServicesContext';
import { listLogs } from '@/storage/repositories/dailyLogs';
import type { FamilyMember } from '@/storage/repositories/members';

import { NUDGE_KIND_LABELS } from './labels';
import { ReminderForm } from './ReminderForm';
import { UpcomingReminders } from './UpcomingReminders';

const KIND_OPTIONS = (['log', 'checkup'] as const).map((value) => ({ value, label: NUDGE_KIND_LABELS[value] }));

interface NudgeSheetProps {
  member: FamilyMember;
  onClose: () => void;
}

export function NudgeSheet({ member, onClose }: NudgeSheetProps): ReactElement {
  const { fileSharing } = useServices();
  const today = useToday();
  const isLinked = useAccountEmail() !== null && member.linkedUserId !== null;
  const { data: isLoggedToday = false } = useDatabaseQuery(
    ['isLogged', member.id, today],
    async (session) => (await listLogs(session, member.id, today, today)).length > 0,
  );
  const [chosenKind, setChosenKind] = useState<NudgeKind | null>(null);
  const kind = chosenKind ?? (isLoggedToday ? 'checkup' : 'log');

  return (
    <Sheet title={`Nudge ${member.name}`} onClose={onClose}>
      <SegmentedControl label="Nudge about" options={KIND_OPTIONS} value={kind} onChange={setChosenKind} />
      {isLinked && <LinkedNudge memberId={member.id} kind={kind} />}
      <SectionHeader title="Remind on this phone" />
      <ReminderForm member={member} kind={kind} isLoggedToday={isLoggedToday} isPrimary={!isLinked} onSaved={onClose} />
      <SectionHeader title="Or reach them now" />
      <Button
        label="Send as a message"
        icon="share-outline"
        variant="secondary"
        onPress={() => fileSharing.shareMessage(composeNudgeMessage(kind, member.name))}
      />
      <UpcomingReminders members={[member]} />
    </Sheet>
  );
}
