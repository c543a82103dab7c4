import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { NudgeKind } from '@/domain/reminders/reminder';
import { formatDateTime, formatTime } from '@/format/dates';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/hooks/useRuntime';
import type { RecordRow } from '@/storage/records/tables';
import { listLatestNudges, enqueueNudge } from '@/storage/repositories/nudges';
import { useIsOnline } from '@/stores/connectivity';

// The server accepts one nudge of a kind per member in this time.
const COOLDOWN_MS = 3_600_000;

function describeDelivery(nudge: RecordRow<'nudge'>, isOnline: boolean): string {
  if (nudge.deliveredAt !== null) return 'Delivered';
  if (nudge.remoteVersion > 0) return 'Arrives when they next open Labkin';
  return isOnline ? 'Sending…' : 'Sends when you’re back online';
}

export function LinkedNudge({ memberId, kind }: { memberId: string; kind: NudgeKind }): ReactElement {
  const { database } = useRuntime();
  const trackEvent = useAnalytics();
  const isOnline = useIsOnline();
  const [openedAt] = useState(Date.now);
  const { data: nudges } = useDatabaseQuery(['latestNudges', memberId], (session) =>
    listLatestNudges(session, memberId),
  );
  const nudge = nudges?.find((row) => row.kind === kind);
  const nextAllowedAt = nudge ? nudge.createdAt + COOLDOWN_MS : 0;
  const isCoolingDown = nextAllowedAt > openedAt;

  async function sendNudge(): Promise<void> {
    await database.write((transaction) => enqueueNudge(transaction, memberId, kind));
    trackEvent('nudge_sent');
  }

  return (
    <>
      {nudge && (
        <Banner
          tone={nudge.deliveredAt === null ? 'neutral' : 'normal'}
          icon={nudge.deliveredAt === null ? 'time' : 'checkmark-done'}
          title={describeDelivery(nudge, isOnline)}
          message={
            isCoolingDown
              ? `You can send another after ${formatTime(nextAllowedAt)}.`
              : `Last nudge: ${formatDateTime(nudge.createdAt)}`
          }
        />
      )}
      {nudges && !isCoolingDown && <Button label="Nudge in Labkin" icon="notifications" onPress={sendNudge} />}
    </>
  );
}
