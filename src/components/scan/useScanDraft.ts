import { useState } from 'react';

import type { LocalDate } from '@/domain/records';
import { useRuntime } from '@/hooks/useRuntime';
import { assignDraft, saveDraft, type DraftKey } from '@/storage/repositories/reportDrafts';

export interface ScanValues {
  /** Null until the draft is stored. */
  reportId: string | null;
  memberId: string | null;
  reportDate: LocalDate | null;
}

interface ScanDraft extends ScanValues {
  /** True after an action that needed a member, until one is chosen. */
  isMemberMissing: boolean;
  changeValues(changes: Partial<ScanValues>): Promise<void>;
  /** Stores the draft and returns its key, or returns null while no member is chosen. */
  storeDraft(): Promise<DraftKey | null>;
}

/** The member and date of a scan. Nothing is stored before the first `storeDraft`. */
export function useScanDraft(initialValues: ScanValues): ScanDraft {
  const { database } = useRuntime();
  const [values, setValues] = useState(initialValues);
  const [isMemberRequired, setIsMemberRequired] = useState(false);

  async function storeValues({ reportId, memberId, reportDate }: ScanValues): Promise<DraftKey | null> {
    setIsMemberRequired(true);
    if (memberId === null) return null;
    const key = await database.write(async (transaction) => {
      const draftKey = { reportId: reportId ?? transaction.createId(), memberId };
      await saveDraft(transaction, draftKey, { status: 'draft', reportDate, scannedAt: transaction.now });
      await assignDraft(transaction, draftKey);
      return draftKey;
    });
    setValues((currentValues) => ({ ...currentValues, reportId: key.reportId }));
    return key;
  }

  return {
    ...values,
    isMemberMissing: isMemberRequired && values.memberId === null,
    async changeValues(changes) {
      const nextValues = { ...values, ...changes };
      // Set before the write, because a `storeDraft` during it would otherwise store the previous values.
      setValues(nextValues);
      if (values.reportId !== null) await storeValues(nextValues);
    },
    storeDraft: () => storeValues(values),
  };
}
