import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CheckupSheet } from '@/components/reminders/CheckupSheet';
import { Banner } from '@/components/ui/Banner';
import { countDaysBetween, toLocalDate } from '@/domain/dates';
import type { Nudge } from '@/domain/records';
import { getNudgeUrl, RECEIVED_NUDGE_TEXTS } from '@/domain/reminders/reminder';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import type { MemberStatus } from '@/storage/queries/memberStatus';
import { listReceivedNudges } from '@/storage/repositories/nudges';
import { updatePreferences, usePreferences } from '@/stores/preferences';

const VISIBLE_DAY_COUNTS = { log: 1, checkup: 14 };
const ACTION_LABELS = { log: 'Log today', checkup: 'Plan a checkup' };

export function ReceivedNudges({ ownStatus }: { ownStatus: MemberStatus }): ReactElement {
  const { member, isLoggedToday } = ownStatus;
  const [isCheckupSheetOpen, setIsCheckupSheetOpen] = useState(false);
  const today = useToday();
  const { data: nudges = [] } = useDatabaseQuery(['receivedNudges'], listReceivedNudges);
  const dismissedNudgeIds = usePreferences((preferences) => preferences.dismissedNudgeIds);

  function isVisible({ id, kind, createdAt, deliveredAt }: Nudge): boolean {
    if (dismissedNudgeIds[kind] === id || (kind === 'log' && isLoggedToday)) return false;
    return countDaysBetween(toLocalDate(new Date(deliveredAt ?? createdAt)), today) < VISIBLE_DAY_COUNTS[kind];
  }

  function dismissNudge({ id, kind }: Nudge): void {
    updatePreferences({ dismissedNudgeIds: { ...dismissedNudgeIds, [kind]: id } });
  }

  function followNudge(nudge: Nudge): void {
    if (nudge.kind === 'log') return router.navigate(getNudgeUrl(nudge.kind, nudge.memberId));
    dismissNudge(nudge);
    setIsCheckupSheetOpen(true);
  }

  return (
    <>
      {nudges.filter(isVisible).map((nudge) => (
        <Banner
          key={nudge.id}
          tone="accent"
          icon="notifications"
          title={RECEIVED_NUDGE_TEXTS[nudge.kind].title}
          message={RECEIVED_NUDGE_TEXTS[nudge.kind].body}
          actions={[
            { label: ACTION_LABELS[nudge.kind], onPress: () => followNudge(nudge) },
            { label: 'Dismiss', onPress: () => dismissNudge(nudge) },
          ]}
        />
      ))}
      {isCheckupSheetOpen && <CheckupSheet member={member} onClose={() => setIsCheckupSheetOpen(false)} />}
    </>
  );
}
