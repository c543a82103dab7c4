import { router } from 'expo-router';

import { requestReportExplanations } from '@/ai/explanations';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { LocalDate } from '@/domain/records';
import { listMarkerContents } from '@/domain/review/rowParsing';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useRuntime } from '@/hooks/useRuntime';
import { saveNewReport, saveReportEdits } from '@/storage/repositories/reportConfirmation';
import { deleteDraft, type DraftKey } from '@/storage/repositories/reportDrafts';

import { confirmDuplicate, confirmWarnings } from './saveConfirmations';
import { hasChanges, type ReviewValues } from './useReviewDraft';

/**
 * Returns the function that saves valid `values` and leaves Review.
 * Leaving an edit in any other way asks first; a new report is kept as a draft.
 */
export function useSaveReport(
  key: DraftKey,
  values: ReviewValues,
  isEdit: boolean,
): (date: LocalDate) => Promise<void> {
  const { reportId, memberId } = key;
  const { rows } = values;
  const { database } = useRuntime();
  const trackEvent = useAnalytics();
  const allowLeave = useDiscardGuard(isEdit && hasChanges(values), () =>
    database.write((transaction) => deleteDraft(transaction, reportId)),
  );

  async function saveEdits(): Promise<void> {
    await database.write(async (transaction) => {
      await saveReportEdits(transaction, key, values.reportDate, rows);
      await requestReportExplanations(transaction, reportId);
    });
    showToast('Changes saved');
    allowLeave();
    router.dismissTo(`/report/${reportId}`);
  }

  async function saveReport(reportDate: LocalDate): Promise<void> {
    if (!(await confirmWarnings(rows))) return;
    if (!(await confirmDuplicate(database, { memberId, reportDate, results: listMarkerContents(rows) }))) return;
    await database.write(async (transaction) => {
      await saveNewReport(transaction, key, reportDate, rows);
      await requestReportExplanations(transaction, reportId);
    });
    showToast('Report saved');
    trackEvent('report_saved');
    router.replace(`/report/${reportId}`);
  }

  return isEdit ? saveEdits : saveReport;
}
