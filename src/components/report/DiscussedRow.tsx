import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Report } from '@/domain/records';
import { useRuntime } from '@/hooks/useRuntime';
import { updateRecord } from '@/storage/records/changes';

/** A ListGroup row that acknowledges the urgent results of a report or a home reading. */
export function DiscussedRow({ report }: { report: Report }): ReactElement {
  const { database } = useRuntime();

  function setAcknowledged(isAcknowledged: boolean): Promise<void> {
    return database.write((transaction) =>
      updateRecord(transaction, 'report', report.id, { acknowledgedAt: isAcknowledged ? transaction.now : null }),
    );
  }

  return (
    <SwitchRow
      title="Discussed with a doctor"
      subtitle="Takes the warning off the Family screen"
      value={report.acknowledgedAt !== null}
      onChange={setAcknowledged}
    />
  );
}
