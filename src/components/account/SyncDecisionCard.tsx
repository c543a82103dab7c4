import { useState, type ReactElement } from 'react';

import { listConfirmedIds, MemberPairQuestions, type PairAnswers } from '@/components/backup/MemberPairQuestions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Intro } from '@/components/ui/Intro';
import type { MemberPair } from '@/domain/duplicateMembers';
import { formatCount, formatList } from '@/format/text';
import { useMembers } from '@/hooks/useMembers';
import { useRuntime } from '@/hooks/useRuntime';
import type { Transaction } from '@/storage/database';
import { eraseDatabase } from '@/storage/eraseDatabase';
import { countUnsyncedChanges } from '@/sync/outbox';
import { adoptForeignData, reconcileMembers } from '@/sync/reconciliation';
import { resolveHeldDeletions, type HeldDeletion } from '@/sync/restoredRecords';
import type { SyncDecision } from '@/sync/runSync';
import { signOut } from '@/sync/session';

const PAIR_SOURCES = { existing: 'In your account', incoming: 'On this phone' };

/** Returns a function that stores the user's answer and continues the sync. */
function useResolveDecision(): (applyAnswer: (transaction: Transaction) => Promise<void>) => Promise<void> {
  const { database, sync } = useRuntime();
  return async (applyAnswer) => {
    await database.write(applyAnswer);
    sync.setState({ decision: null });
    void sync.getState().requestSync();
  };
}

function ForeignDataCard({ userId }: { userId: string }): ReactElement {
  const runtime = useRuntime();
  const resolveDecision = useResolveDecision();
  const names = (useMembers().data ?? []).map(({ name }) => name);

  async function removeData(): Promise<void> {
    const changeCount = await runtime.database.read(countUnsyncedChanges);
    const losses = ['Page images', ...(changeCount > 0 ? [formatCount(changeCount, 'unsynced change')] : [])];
    const isConfirmed = await requestConfirmation({
      title: 'Remove it from this phone?',
      message: `${formatList(losses, 'and')} will be lost. The rest stays in the other account, unless that account was deleted.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await resolveDecision(eraseDatabase);
  }

  return (
    <Card>
      <Intro
        icon="swap-horizontal"
        tone="moderate"
        title="This phone has data from another account"
        message={`It holds the records of ${formatList(names, 'and')}. Nothing is uploaded until you choose.`}
      />
      <Button
        label="Add it to this account"
        onPress={() => resolveDecision((transaction) => adoptForeignData(transaction, userId))}
      />
      <Button label="Remove it from this phone" variant="destructive" onPress={removeData} />
      <Button label="Cancel and sign out" variant="neutral" onPress={() => signOut(runtime)} />
    </Card>
  );
}

function HeldDeletionsCard({ deletions }: { deletions: HeldDeletion[] }): ReactElement {
  const resolveDecision = useResolveDecision();
  const members = (useMembers().data ?? []).filter((member) => deletions.some(({ id }) => id === member.id));
  const reportCount = deletions.filter(({ type }) => type === 'report').length;
  const items = [...members.map(({ name }) => name), ...(reportCount > 0 ? [formatCount(reportCount, 'report')] : [])];
  const submitAnswer = (keepsRecords: boolean): Promise<void> =>
    resolveDecision((transaction) => resolveHeldDeletions(transaction, keepsRecords));
  return (
    <Card>
      <Intro
        icon="arrow-undo"
        tone="moderate"
        title="Keep what you restored?"
        message={`Your backup brought back ${formatList(items, 'and')}, which had been deleted from your account.`}
      />
      <Button label="Keep and sync" onPress={() => submitAnswer(true)} />
      <Button label="Delete from this phone too" variant="destructive" onPress={() => submitAnswer(false)} />
    </Card>
  );
}

function MemberPairsForm({ pairs }: { pairs: MemberPair[] }): ReactElement {
  const resolveDecision = useResolveDecision();
  const [answers, setAnswers] = useState<PairAnswers>({});
  const confirmedIds = listConfirmedIds(answers);
  return (
    <>
      <MemberPairQuestions pairs={pairs} sources={PAIR_SOURCES} answers={answers} onChange={setAnswers} />
      <Button
        label="Continue syncing"
        isDisabled={pairs.some(({ incoming }) => !answers[incoming.id])}
        onPress={() => resolveDecision((transaction) => reconcileMembers(transaction, confirmedIds))}
      />
    </>
  );
}

export function SyncDecisionCard({ decision }: { decision: SyncDecision }): ReactElement {
  if (decision.kind === 'foreign_data') return <ForeignDataCard userId={decision.userId} />;
  if (decision.kind === 'held_deletions') return <HeldDeletionsCard deletions={decision.deletions} />;
  return <MemberPairsForm pairs={decision.pairs} />;
}
