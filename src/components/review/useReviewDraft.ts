import { useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { isRowChanged } from '@/domain/review/rowStatus';
import { buildSavedRows } from '@/domain/review/savedRows';
import { useRuntime } from '@/hooks/useRuntime';
import type { ReportCapture } from '@/storage/queries/reportCapture';
import { deleteDraft, saveDraft, type ReportDraft } from '@/storage/repositories/reportDrafts';

export type ReviewValues = Pick<ReportDraft, 'rows' | 'reportDate'>;

export function hasChanges({ rows, reportDate }: ReviewValues): boolean {
  return reportDate !== null || rows.some(isRowChanged);
}

function getInitialValues({ draft, savedReport, savedMarkers }: ReportCapture): ReviewValues {
  const draftRows = draft?.rows ?? [];
  return {
    rows: savedReport ? buildSavedRows(savedMarkers, draftRows) : draftRows,
    reportDate: draft?.reportDate ?? null,
  };
}

/** Holds the rows and the chosen date in state, and stores each change so that it survives a restart. */
export function useReviewDraft(capture: ReportCapture): [ReviewValues, (changes: Partial<ReviewValues>) => void] {
  const { database } = useRuntime();
  const [values, setValues] = useState(() => getInitialValues(capture));

  function changeValues(changes: Partial<ReviewValues>): void {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    database
      .write((transaction) =>
        capture.savedReport && !hasChanges(nextValues)
          ? deleteDraft(transaction, capture.reportId)
          : saveDraft(transaction, capture, { status: 'review', ...nextValues }),
      )
      .catch(() => showErrorToast('Your changes couldn’t be stored. Free up storage before you leave this screen.'));
  }

  return [values, changeValues];
}
