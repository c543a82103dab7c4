import { BACKUP_HEADER, backupRecordsSchema, type Backup } from '@/domain/backupFile';
import { toLocalDate } from '@/domain/dates';
import type { RecordType } from '@/domain/records';

import type { Session } from '../database';
import { loadFamilyStatus } from '../queries/memberStatus';
import { selectRows } from '../records/rows';
import { getMemberId, type RecordRow } from '../records/tables';
import { getSyncState } from '../repositories/syncState';

/** Returns every record, with the current scores. A restore ignores the scores and computes them again. */
export async function createBackup(session: Session, now: Date): Promise<Backup & { scores: object[] }> {
  const date = toLocalDate(now);
  const statuses = await loadFamilyStatus(session, date);
  const ownMember = statuses.find(({ member }) => member.isOwn)?.member;
  if (!ownMember) throw new Error('cannot create a backup without an own member');

  // An unfinished download can hold records whose member or report has not arrived yet.
  const memberIds = new Set(statuses.map(({ member }) => member.id));
  async function listRecords<Type extends RecordType>(type: Type): Promise<RecordRow<Type>[]> {
    return (await selectRows(session, type)).filter((row) => memberIds.has(getMemberId(row)));
  }
  const reports = await listRecords('report');
  const reportIds = new Set(reports.map(({ id }) => id));

  return {
    ...BACKUP_HEADER,
    exportedAt: now.toISOString(),
    userId: (await getSyncState(session)).userId,
    ownMemberId: ownMember.id,
    scores: statuses.map(({ member, vitality, bioAge }) => ({ memberId: member.id, date, vitality, bioAge })),
    records: backupRecordsSchema.parse({
      member: await listRecords('member'),
      dailyLog: await listRecords('dailyLog'),
      report: reports,
      marker: (await listRecords('marker')).filter(({ reportId }) => reportIds.has(reportId)),
      chatMessage: await listRecords('chatMessage'),
      nudge: await listRecords('nudge'),
    }),
  };
}
