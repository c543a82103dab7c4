import { z } from 'zod';

import { deriveDailyLogId } from './ids';
import { recordSchemas } from './records';

export const BACKUP_HEADER = { format: 'labkin-backup', version: 1 } as const;

/** Ten years of logs and reports for eight members take about 10 MB. */
export const MAX_BACKUP_BYTE_COUNT = 100 * 1024 * 1024;

const timestampField = { updatedAt: z.int().nonnegative() };

const headerSchema = z.object({ format: z.literal(BACKUP_HEADER.format), version: z.int() });

// Parsing strips unknown keys, which is how an export omits sync state.
export const backupRecordsSchema = z.object({
  member: z.array(recordSchemas.member.extend(timestampField)),
  dailyLog: z.array(recordSchemas.dailyLog.extend(timestampField)),
  report: z.array(recordSchemas.report.extend(timestampField)),
  marker: z.array(recordSchemas.marker.extend(timestampField)),
  chatMessage: z.array(recordSchemas.chatMessage.extend(timestampField)),
  nudge: z.array(recordSchemas.nudge.extend(timestampField)),
});

const backupSchema = headerSchema.extend({
  exportedAt: z.iso.datetime(),
  /** The account that the data was synced with, or null. */
  userId: z.uuid().nullable(),
  ownMemberId: z.uuid(),
  records: backupRecordsSchema,
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupRecords = Backup['records'];
export type BackupErrorCode = 'not_a_backup' | 'damaged' | 'newer_version' | 'too_large';

function hasConsistentIds({ ownMemberId, records }: Backup): boolean {
  const { member, dailyLog, report, marker, chatMessage, nudge } = records;
  const children = [dailyLog, report, marker, chatMessage, nudge].flat();
  const memberIds = new Set(member.map(({ id }) => id));
  const memberIdsByReportId = new Map(report.map(({ id, memberId }) => [id, memberId]));
  return (
    new Set([...memberIds, ...children.map(({ id }) => id)]).size === member.length + children.length &&
    memberIds.has(ownMemberId) &&
    children.every(({ memberId }) => memberIds.has(memberId)) &&
    marker.every(({ reportId, memberId }) => memberIdsByReportId.get(reportId) === memberId) &&
    dailyLog.every(({ id, memberId, date }) => id === deriveDailyLogId(memberId, date))
  );
}

export function parseBackup(text: string): { backup: Backup } | { errorCode: BackupErrorCode } {
  let json: unknown;
  try {
    // trim() also removes the byte order mark that some editors add.
    json = JSON.parse(text.trim());
  } catch {
    return { errorCode: text.includes(BACKUP_HEADER.format) ? 'damaged' : 'not_a_backup' };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) return { errorCode: 'not_a_backup' };
  if (header.data.version > BACKUP_HEADER.version) return { errorCode: 'newer_version' };
  const { data: backup } = backupSchema.safeParse(json);
  return backup && hasConsistentIds(backup) ? { backup } : { errorCode: 'damaged' };
}
