import type { ReactNode } from 'react';

import { UnsavedReportRow } from '@/components/family/UnsavedReportRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listUnsavedReports } from '@/storage/repositories/reportDrafts';

/** Lists the member's unsaved reports, so that the user resumes one instead of scanning it again. */
export function UnfinishedReports({ memberId }: { memberId: string }): ReactNode {
  const { data = [] } = useDatabaseQuery(['unsavedReports', memberId], (session) =>
    listUnsavedReports(session, memberId),
  );
  if (data.length === 0) return null;
  return (
    <>
      <SectionHeader title="Not finished yet" />
      <ListGroup>
        {data.map((report) => (
          <UnsavedReportRow key={report.reportId} report={report} />
        ))}
      </ListGroup>
    </>
  );
}
