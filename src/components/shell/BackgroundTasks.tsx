import { useEffect } from 'react';

import { coachHandler } from '@/ai/coach';
import { explanationHandler } from '@/ai/explanations';
import { extractionHandler } from '@/ai/extractionHandler';
import { startAiWorker } from '@/ai/queue';
import { useScanRecovery } from '@/components/scan/useScanRecovery';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useAutoSync } from '@/hooks/useAutoSync';
import { useConnectivityMonitor } from '@/hooks/useConnectivityMonitor';
import { useNotificationSchedule } from '@/hooks/useNotificationSchedule';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/runtime';
import { deleteUnreferencedPages } from '@/storage/pageCleanup';
import { watchAccountDeletion } from '@/sync/accountDeletion';
import { startNudgeDelivery } from '@/sync/nudges';

const AI_HANDLERS = [extractionHandler, explanationHandler, coachHandler];
// A younger file can be a photo that awaits recovery, or an export that another app is still reading.
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60_000;

function startPageCleanup({ database, services }: Runtime): () => void {
  void deleteUnreferencedPages(database, services.pageFiles);
  return database.subscribe((tableNames) => {
    if (tableNames.has('report_pages')) void deleteUnreferencedPages(database, services.pageFiles);
  });
}

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks(): null {
  const runtime = useRuntime();
  const trackEvent = useAnalytics();
  useConnectivityMonitor();
  useAutoSync();
  useNotificationSchedule();
  useScanRecovery();
  useEffect(() => trackEvent('app_opened'), [trackEvent]);
  useEffect(() => {
    void runtime.services.fileSharing.deleteTemporaryFiles(Date.now() - TEMPORARY_FILE_LIFETIME_MS);
  }, [runtime]);
  useEffect(() => {
    const stopFunctions = [
      startPageCleanup(runtime),
      startNudgeDelivery(runtime),
      watchAccountDeletion(runtime),
      ...AI_HANDLERS.map((handler) => startAiWorker(runtime, handler)),
    ];
    return () => stopFunctions.forEach((stopTask) => stopTask());
  }, [runtime]);
  return null;
}
