import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatCount, formatList } from '@/format/text';
import type { RestorePlan } from '@/storage/backup/restoreBackup';

export type DeletedItemsAnswer = 'restore' | 'skip';

const OPTIONS: { value: DeletedItemsAnswer; label: string }[] = [
  { value: 'restore', label: 'Bring back' },
  { value: 'skip', label: 'Keep deleted' },
];

interface DeletedItemsQuestionProps {
  plan: RestorePlan;
  answer: DeletedItemsAnswer | null;
  onAnswer(answer: DeletedItemsAnswer): void;
}

export function DeletedItemsQuestion({ plan, answer, onAnswer }: DeletedItemsQuestionProps): ReactElement {
  const itemNames = plan.deletedMembers.map(({ name }) => name);
  if (plan.deletedReports.length > 0) itemNames.push(formatCount(plan.deletedReports.length, 'report'));
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        Bring back what was deleted?
      </Text>
      <Text color="secondary">Deleted since this backup: {formatList(itemNames)}.</Text>
      <SegmentedControl label="Deleted items" options={OPTIONS} value={answer} onChange={onAnswer} />
    </Card>
  );
}
