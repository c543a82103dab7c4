import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { BackupRecords } from '@/domain/backupFile';
import { formatCount } from '@/format/text';

function describeRecords({ report, dailyLog, chatMessage }: BackupRecords, memberId: string): string {
  const groups: [string, { memberId: string }[]][] = [
    ['report', report.filter(({ kind }) => kind === 'lab')],
    ['home reading', report.filter(({ kind }) => kind === 'home_reading')],
    ['daily log', dailyLog],
    ['coach message', chatMessage],
  ];
  const parts = groups.flatMap(([noun, rows]) => {
    const rowCount = rows.filter((row) => row.memberId === memberId).length;
    return rowCount > 0 ? [formatCount(rowCount, noun)] : [];
  });
  return parts.join(' · ') || 'Profile only';
}

export function BackupContents({ records }: { records: BackupRecords }): ReactElement {
  return (
    <ListGroup>
      {records.member.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar member={member} size={40} />}
          title={member.name}
          subtitle={describeRecords(records, member.id)}
        />
      ))}
    </ListGroup>
  );
}
