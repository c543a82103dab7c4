import { inArray } from 'drizzle-orm';

import type { Backup, BackupRecords } from '@/domain/backupFile';
import { deriveCopyId } from '@/domain/ids';

import type { Session } from '../database';
import { reassignRecord, type CopiedType } from '../records/copy';
import type { TimestampedRecord } from '../records/merge';
import type { Tombstone } from '../records/tables';
import { listMembers } from '../repositories/members';
import { getSyncState } from '../repositories/syncState';
import { tombstones } from '../schema/records';

// A half-downloaded relink can leave two tombstones that point at each other.
const MAX_PATH_LENGTH = 100;

/** The members that a record is copied to in turn, to get from its id in the file to its id on this phone. */
interface CopyPath {
  memberIds: string[];
  wasDeleted: boolean;
  wasMoved: boolean;
}

export interface LocatedRecords {
  /** The file's records under the ids that they have, or would get, on this phone. */
  records: Pick<BackupRecords, 'member' | CopiedType>;
  ownMemberId: string;
  /** The members and reports in `records` that stand for deleted ones. */
  replacementIds: Set<string>;
}

/** Follows merges and moves, and steps past each deletion, whose tombstone is final, to a new id. */
function followTombstones(tombstonesById: Map<string, Tombstone>, memberId: string, reportId?: string): CopyPath {
  const path: CopyPath = { memberIds: [], wasDeleted: false, wasMoved: false };
  while (path.memberIds.length < MAX_PATH_LENGTH) {
    const tombstone = tombstonesById.get(memberId) ?? (reportId ? tombstonesById.get(reportId) : undefined);
    if (!tombstone) break;
    const replacementMemberId = tombstone.type === 'member' ? deriveCopyId(memberId, memberId) : memberId;
    memberId = tombstone.movedToMemberId ?? replacementMemberId;
    reportId &&= deriveCopyId(memberId, reportId);
    path.memberIds.push(memberId);
    // A merge or move after a deletion shows that the user has already chosen to bring the record back.
    path.wasDeleted = !tombstone.movedToMemberId;
    path.wasMoved ||= !path.wasDeleted;
  }
  return path;
}

export async function locateRecords(session: Session, backup: Backup): Promise<LocatedRecords> {
  const { userId } = await getSyncState(session);
  const localMemberIds = new Set((await listMembers(session)).map(({ id }) => id));
  const finalTombstones = await session
    .select()
    .from(tombstones)
    .where(inArray(tombstones.type, ['member', 'report']));
  const tombstonesById = new Map(finalTombstones.map((tombstone) => [tombstone.id, tombstone]));
  const isFromOtherAccount = backup.userId !== null && backup.userId !== userId;

  function findPath(memberId: string, reportId?: string): CopyPath {
    const isKnown = localMemberIds.has(memberId) || tombstonesById.has(memberId);
    if (!userId || !isFromOtherAccount || isKnown) return followTombstones(tombstonesById, memberId, reportId);
    const copyId = deriveCopyId(userId, memberId);
    const path = followTombstones(tombstonesById, copyId, reportId && deriveCopyId(copyId, reportId));
    return { ...path, memberIds: [copyId, ...path.memberIds] };
  }

  const { member, dailyLog, report, marker, chatMessage } = backup.records;
  const paths = new Map([
    ...member.map(({ id }) => [id, findPath(id)] as const),
    ...report.map(({ id, memberId }) => [id, findPath(memberId, id)] as const),
  ]);
  const locateMemberId = (id: string): string => paths.get(id)?.memberIds.at(-1) ?? id;
  const locateRecord = <Record extends TimestampedRecord<CopiedType>>(record: Record, parentId: string): Record =>
    (paths.get(parentId)?.memberIds ?? []).reduce(reassignRecord, record);
  const wasDeleted = ({ id }: { id: string }): boolean => paths.get(id)?.wasDeleted === true;
  // The profile of a member that was merged into another must not overwrite that other profile.
  const isMergedAway = ({ id }: { id: string }): boolean =>
    paths.get(id)?.wasMoved === true && localMemberIds.has(locateMemberId(id));

  return {
    records: {
      member: member.filter((row) => !isMergedAway(row)).map((row) => ({ ...row, id: locateMemberId(row.id) })),
      dailyLog: dailyLog.map((row) => locateRecord(row, row.memberId)),
      report: report.map((row) => locateRecord(row, row.id)),
      marker: marker.map((row) => locateRecord(row, row.reportId)),
      chatMessage: chatMessage.map((row) => locateRecord(row, row.memberId)),
    },
    ownMemberId: locateMemberId(backup.ownMemberId),
    replacementIds: new Set([
      ...member.filter(wasDeleted).map(({ id }) => locateMemberId(id)),
      ...report.filter(wasDeleted).map((row) => locateRecord(row, row.id).id),
    ]),
  };
}
