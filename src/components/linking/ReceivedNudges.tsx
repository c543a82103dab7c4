import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { countDaysBetween, toLocalDate } from '@/domain/dates';
import type { Nudge } from '@/domain/records';
import { getNudgeUrl, RECEIVED_NUDGE_TEXTS } from '@/domain/reminders/reminder';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { listReceivedNudges } from '@/storage/repositories/nudges';
import { updatePreferences, usePreferences } from '@/stores/preferences';

const VISIBLE_DAY_COUNTS = { log: 1, checkup: 14 };
const ACTION_LABELS = { log: 'Log today', checkup: 'Plan a checkup' };

export function ReceivedNudges({ isLoggedToday }: { isLoggedToday: boolean }): ReactNode {
  const today = useToday();
  const { data: nudges = [] } = useDatabaseQuery(['receivedNudges'], listReceivedNudges);
  const dismissedNudgeIds = usePreferences((preferences) => preferences.dismissedNudgeIds);

  function isVisible({ id, kind, createdAt, deliveredAt }: Nudge): boolean {
    if (dismissedNudgeIds[kind] === id || (kind === 'log' && isLoggedToday)) return false;
    return countDaysBetween(toLocalDate(new Date(deliveredAt ?? createdAt)), today) < VISIBLE_DAY_COUNTS[kind];
  }

  return nudges.filter(isVisible).map(({ id, kind, memberId }) => (
    <Banner
      key={id}
      tone="accent"
      icon="notifications"
      title={RECEIVED_NUDGE_TEXTS[kind].title}
      message={RECEIVED_NUDGE_TEXTS[kind].body}
      actions={[
        { label: ACTION_LABELS[kind], onPress: () => router.navigate(getNudgeUrl(kind, memberId)) },
        {
          label: 'Dismiss',
          onPress: () => updatePreferences({ dismissedNudgeIds: { ...dismissedNudgeIds, [kind]: id } }),
        },
      ]}
    />
  ));
}
