import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/components/ui/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { discardUnsavedReport } from '@/storage/repositories/reportDrafts';

export function DiscardReportButton({
  reportId,
  isIconOnly,
}: {
  reportId: string;
  isIconOnly?: boolean;
}): ReactElement {
  const { database } = useRuntime();
  const goBack = useGoBack();

  async function discardReport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this report?',
      message: 'It hasn’t been saved. Its pages and results will be removed from Labkin.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => discardUnsavedReport(transaction, reportId));
    goBack();
  }

  const action = { label: 'Discard report', icon: 'trash-outline', onPress: discardReport } as const;
  return isIconOnly ? <IconButton {...action} /> : <Button {...action} variant="destructive" size="small" />;
}
