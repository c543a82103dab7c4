import { requestUploadConsent } from '@/components/coach/consent';
import { requestConfirmation } from '@/components/ui/confirmation';
import { isRowChanged } from '@/domain/review/rowStatus';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useRuntime } from '@/hooks/useRuntime';
import { getDraft, setDraftStatus, startExtraction, type DraftKey } from '@/storage/repositories/reportDrafts';

interface DraftActions {
  /** Asks for any missing consent and queues the extraction. Returns false when the user declines. */
  readPages(key: DraftKey): Promise<boolean>;
  enterManually(key: DraftKey): Promise<void>;
  changePages(key: DraftKey): Promise<void>;
}

function confirmLosingCorrections(): Promise<boolean> {
  return requestConfirmation({
    title: 'Read all pages again?',
    message: 'Your corrections to the results that were read will be lost. Results that you added yourself stay.',
    confirmLabel: 'Read again',
    isDestructive: true,
  });
}

/** The transitions between the statuses of an unsaved report. */
export function useDraftActions(): DraftActions {
  const { database } = useRuntime();
  const trackEvent = useAnalytics();
  return {
    async readPages(key) {
      const draft = await database.read((session) => getDraft(session, key.reportId));
      const hasCorrections = draft?.rows.some((row) => row.extraction !== null && isRowChanged(row));
      if (hasCorrections && !(await confirmLosingCorrections())) return false;
      if (!(await requestUploadConsent())) return false;
      trackEvent('report_scanned');
      await database.write((transaction) => startExtraction(transaction, key));
      return true;
    },
    enterManually: ({ reportId }) => database.write((transaction) => setDraftStatus(transaction, reportId, 'review')),
    changePages: ({ reportId }) => database.write((transaction) => setDraftStatus(transaction, reportId, 'draft')),
  };
}
