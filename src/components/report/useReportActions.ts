import { router } from 'expo-router';

import { requestReportExplanations } from '@/ai/explanations';
import { requestConfirmation } from '@/components/ui/confirmation';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { formatLongDate } from '@/format/dates';
import { formatCount, formatPossessive, joinSentences } from '@/format/text';
import { useRuntime } from '@/hooks/useRuntime';
import type { ReportDetailData } from '@/storage/queries/reportDetail';
import { deleteRecords } from '@/storage/records/changes';
import { moveReport } from '@/storage/records/copy';
import type { FamilyMember } from '@/storage/repositories/members';

interface ReportActions {
  confirmMove: (destination: FamilyMember) => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

/** `onDone` runs after a confirmed action is stored, before the screen is left. */
export function useReportActions(data: ReportDetailData, onDone: () => void): ReportActions {
  const { report, member, markers, localPageCount, hasUnsavedEdits } = data;
  const { database } = useRuntime();
  const goBack = useGoBack(`/member/${member.id}`);

  async function confirmMove(destination: FamilyMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Move to ${destination.name}?`,
      message: joinSentences(
        `The results leave ${formatPossessive(member.name)} history and are graded again for ${destination.name}.`,
        destination.linkedUserId !== null && !destination.isOwn && 'They will see them on their own phone.',
        hasUnsavedEdits && 'Your unsaved edits to this report will be lost.',
      ),
      confirmLabel: 'Move',
    });
    if (!isConfirmed) return;
    const movedReportId = await database.write(async (transaction) => {
      const reportId = await moveReport(transaction, report.id, destination.id);
      await requestReportExplanations(transaction, reportId);
      return reportId;
    });
    onDone();
    showToast('Report moved');
    router.replace(`/report/${movedReportId}`);
  }

  async function confirmDeletion(): Promise<void> {
    const pages = localPageCount > 0 ? ` and ${formatCount(localPageCount, 'page')}` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this report?',
      message: joinSentences(
        `${formatPossessive(member.name)} report of ${formatLongDate(report.reportDate)} will be deleted,`,
        `with its ${formatCount(markers.length, 'result')}${pages}. This can’t be undone.`,
      ),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => deleteRecords(transaction, 'report', [report.id]));
    onDone();
    showToast('Report deleted');
    goBack();
  }

  return { confirmMove, confirmDeletion };
}
