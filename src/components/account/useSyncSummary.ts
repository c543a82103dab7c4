import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import { formatRelativeDate, formatTime } from '@/format/dates';
import { formatCount } from '@/format/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { getSyncState } from '@/storage/repositories/syncState';
import { useIsOnline } from '@/stores/connectivity';
import { countUnsyncedChanges } from '@/sync/outbox';
import type { Tone } from '@/theme/colors';

import { describeAccountError } from './errorText';

interface SyncHeadline {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

interface SyncSummary extends SyncHeadline {
  hasSynced: boolean;
  lastSyncText: string;
  changeCount: number;
  /** The completed fraction of a download of several pages. */
  downloadFraction: number | null;
}

function formatSyncTime(time: number, today: LocalDate): string {
  return `${formatRelativeDate(toLocalDate(new Date(time)), today)}, ${formatTime(time)}`;
}

/** Describes the sync of a signed-in phone in the user's words. */
export function useSyncSummary(): SyncSummary {
  const { isSyncing, progress, error, decision } = useStore(useRuntime().sync);
  const isOnline = useIsOnline();
  const today = useToday();
  const { data: { lastSyncAt = null, changeCount = 0 } = {} } = useDatabaseQuery(['syncSummary'], async (session) => ({
    lastSyncAt: (await getSyncState(session)).lastSyncAt,
    changeCount: await countUnsyncedChanges(session),
  }));
  const hasSynced = lastSyncAt !== null && decision?.kind !== 'foreign_data';

  function selectHeadline(): SyncHeadline {
    if (decision) return { icon: 'help-circle', tone: 'moderate', title: 'Sync needs your answer' };
    if (!isOnline) {
      const message = 'Changes are saved on this phone and will sync when you reconnect.';
      return { icon: 'cloud-offline', tone: 'neutral', title: 'Offline', message };
    }
    if (isSyncing)
      return { icon: 'sync', tone: 'accent', title: progress?.remainingCount ? 'Downloading your data…' : 'Syncing…' };
    if (error)
      return { icon: 'alert-circle', tone: 'severe', title: 'Sync failed', message: describeAccountError(error) };
    if (changeCount > 0)
      return { icon: 'cloud-upload', tone: 'mild', title: `${formatCount(changeCount, 'change')} waiting` };
    return { icon: 'cloud-done', tone: 'normal', title: hasSynced ? 'Up to date' : 'Connecting…' };
  }

  return {
    ...selectHeadline(),
    hasSynced,
    lastSyncText: hasSynced ? formatSyncTime(lastSyncAt, today) : 'Not yet',
    changeCount,
    downloadFraction: progress?.remainingCount
      ? progress.downloadedCount / (progress.downloadedCount + progress.remainingCount)
      : null,
  };
}
