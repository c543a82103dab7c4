import { router } from 'expo-router';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/useRuntime';
import { recoverInterruptedScan } from '@/storage/pageImport';

/** Returns the user to their scan when Android ended the app while the camera was open. */
export function useScanRecovery(): void {
  const runtime = useRuntime();
  useEffect(() => {
    recoverInterruptedScan(runtime).then(
      (reportId) => reportId && router.navigate(`/report/${reportId}/review`),
      () => showErrorToast('Your last photo couldn’t be added. Please take it again.'),
    );
  }, [runtime]);
}
