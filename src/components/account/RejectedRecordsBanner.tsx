import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { RecordType } from '@/domain/records';
import { formatCount, formatList } from '@/format/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMembers } from '@/hooks/useMembers';
import { listRejectedRecords } from '@/sync/outbox';

const RECORD_LABELS: Record<RecordType, string> = {
  member: 'the profile',
  dailyLog: 'a daily log',
  report: 'a report',
  marker: 'a result',
  chatMessage: 'a coach message',
  nudge: 'a nudge',
};

export function RejectedRecordsBanner(): ReactNode {
  const { data: records = [] } = useDatabaseQuery(['rejectedRecords'], listRejectedRecords);
  const { data: members = [] } = useMembers();
  if (records.length === 0) return null;
  const descriptions = members.flatMap(({ id, name }) =>
    records.filter(({ memberId }) => memberId === id).map(({ type }) => `${RECORD_LABELS[type]} for ${name}`),
  );
  return (
    <Banner
      tone="moderate"
      title={`${formatCount(records.length, 'change')} couldn’t sync`}
      message={`The server didn’t accept ${formatList([...new Set(descriptions)], 'and')}. Everything is still on this phone, and Labkin tries again with each sync.`}
    />
  );
}
