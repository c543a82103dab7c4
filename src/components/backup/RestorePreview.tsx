import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Backup } from '@/domain/backupFile';
import { toLocalDate } from '@/domain/dates';
import { formatLongDate } from '@/format/dates';
import { useRuntime } from '@/hooks/useRuntime';
import { restoreBackup, type RestorePlan } from '@/storage/backup/restoreBackup';

import { BackupContents } from './BackupContents';
import { DeletedItemsQuestion, type DeletedItemsAnswer } from './DeletedItemsQuestion';
import { listConfirmedIds, MemberPairQuestions, type PairAnswers } from './MemberPairQuestions';

const PAIR_SOURCES = { existing: 'On this phone', incoming: 'In the backup' };

interface RestorePreviewProps {
  backup: Backup;
  plan: RestorePlan;
  onRestored(): void;
}

export function RestorePreview({ backup, plan, onRestored }: RestorePreviewProps): ReactElement {
  const { database } = useRuntime();
  const [answers, setAnswers] = useState<PairAnswers>({});
  const [deletedItemsAnswer, setDeletedItemsAnswer] = useState<DeletedItemsAnswer | null>(null);
  const restoresDeleted = deletedItemsAnswer === 'restore';
  const mergedMemberIds = listConfirmedIds(answers);
  const restore = useMutation({
    mutationFn: () =>
      database.write((transaction) => restoreBackup(transaction, backup, { mergedMemberIds, restoresDeleted })),
    onSuccess: onRestored,
  });

  const questions = plan.memberPairs.filter(({ isCertain }) => !isCertain);
  const hasDeletedItems = plan.deletedMembers.length > 0 || plan.deletedReports.length > 0;
  const isAnswered =
    questions.every(({ incoming }) => incoming.id in answers) && (!hasDeletedItems || deletedItemsAnswer !== null);

  return (
    <StackScreen
      title="Restore a backup"
      subtitle={`Exported ${formatLongDate(toLocalDate(new Date(backup.exportedAt)))}`}
      footer={
        <>
          {restore.isError && (
            <Banner
              tone="severe"
              icon="alert-circle"
              message="The backup couldn’t be restored, and nothing was changed. Check that this phone has free storage."
            />
          )}
          <Button
            label="Restore"
            isDisabled={!isAnswered}
            isLoading={restore.isPending}
            onPress={() => restore.mutate()}
          />
        </>
      }
    >
      <MemberPairQuestions pairs={questions} sources={PAIR_SOURCES} answers={answers} onChange={setAnswers} />
      {hasDeletedItems && (
        <DeletedItemsQuestion plan={plan} answer={deletedItemsAnswer} onAnswer={setDeletedItemsAnswer} />
      )}
      <SectionHeader title="In this file" />
      <BackupContents records={backup.records} />
      <Banner
        tone="neutral"
        title="Page images are not included"
        message="Results come back without the photos or PDFs they were read from. Anything newer on this phone is kept."
      />
    </StackScreen>
  );
}
