import type { Backup } from '@/domain/backupFile';
import { findMemberPairs, mergeProfileDetails, selectMergedPairs, type MemberPair } from '@/domain/duplicateMembers';
import type { Member, Relation, Report } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { updateRecord } from '../records/changes';
import { COPIED_TYPES } from '../records/copy';
import { reuseExistingIds } from '../records/existingCopies';
import { mergeRecords } from '../records/merge';
import { mergeMembers, redirectMember } from '../records/moveMember';
import { selectRows } from '../records/rows';
import { getMemberId, listFinalIds } from '../records/tables';
import { getOwnMember, listMembers } from '../repositories/members';
import { getSyncState } from '../repositories/syncState';
import { restoredRecords } from '../schema/sync';
import { locateRecords } from './locateRecords';

/** What the user has to decide before a restore. */
export interface RestorePlan {
  memberPairs: MemberPair[];
  deletedMembers: Member[];
  /** Deleted reports, except those of `deletedMembers`. */
  deletedReports: Report[];
}

export interface RestoreChoices {
  /** The incoming members of `memberPairs` that the user confirmed to be the same person. */
  mergedMemberIds: string[];
  restoresDeleted: boolean;
}

async function listMembersAndReports(session: Session): Promise<(Member | Report)[]> {
  return [...(await selectRows(session, 'member')), ...(await selectRows(session, 'report'))];
}

export async function planRestore(session: Session, backup: Backup): Promise<RestorePlan> {
  const { records, ownMemberId, replacementIds } = await locateRecords(session, backup);
  const localIds = new Set((await listMembersAndReports(session)).map(({ id }) => id));
  const isDeleted = ({ id }: { id: string }): boolean => replacementIds.has(id) && !localIds.has(id);
  const incomingMembers = records.member
    .filter(({ id }) => !localIds.has(id))
    .map((member) => ({ ...member, isOwn: member.id === ownMemberId }));
  const otherMembers = (await listMembers(session)).filter(({ id }) => !records.member.some((row) => row.id === id));
  return {
    memberPairs: findMemberPairs(incomingMembers, otherMembers),
    deletedMembers: records.member.filter(isDeleted),
    deletedReports: records.report.filter((report) => isDeleted(report) && localIds.has(report.memberId)),
  };
}

async function mergePair(transaction: Transaction, backup: Backup, { incoming, existing }: MemberPair): Promise<void> {
  const { userId } = await getSyncState(transaction);
  const wasRestored = (await transaction.select().from(restoredRecords)).some(({ id }) => id === existing.id);
  const fileOwner = backup.records.member.find(({ id }) => id === incoming.id && id === backup.ownMemberId);
  if (!fileOwner || !existing.isOwn || userId !== null || wasRestored) {
    await updateRecord(transaction, 'member', existing.id, mergeProfileDetails(incoming, existing));
    await redirectMember(transaction, incoming.id, existing.id);
    return;
  }
  // The phone's owner exists nowhere else, so the file's id is kept: a later sign-in then finds the same records.
  await mergeRecords(transaction, 'member', [{ ...fileOwner, relation: 'self' }]);
  await mergeMembers(transaction, existing, fileOwner);
  await redirectMember(transaction, existing.id, fileOwner.id);
}

/** Keeps exactly one own member: the phone's, or the file's on a phone that has none. */
function resolveRelation(member: Member, fileOwnerId: string, ownMember: Member | null): Relation {
  if (member.id === (ownMember?.id ?? fileOwnerId)) return ownMember?.relation ?? 'self';
  return member.relation === 'self' ? 'other' : member.relation;
}

/** Merges `backup` by its own timestamps. Nudges are left to sync, because restoring one would send it again. */
export async function restoreBackup(transaction: Transaction, backup: Backup, choices: RestoreChoices): Promise<void> {
  const initialIds = new Set((await listMembersAndReports(transaction)).map(({ id }) => id));
  const { memberPairs } = await planRestore(transaction, backup);
  for (const pair of selectMergedPairs(memberPairs, choices.mergedMemberIds))
    await mergePair(transaction, backup, pair);

  const { records, ownMemberId, replacementIds } = await locateRecords(transaction, backup);
  const isDeclined = (id: string): boolean => !choices.restoresDeleted && replacementIds.has(id) && !initialIds.has(id);
  const ownMember = await getOwnMember(transaction);
  const members = records.member
    .filter(({ id }) => !isDeclined(id))
    .map((member) => ({ ...member, relation: resolveRelation(member, ownMemberId, ownMember) }));
  await mergeRecords(transaction, 'member', members);

  const memberIds = new Set((await listMembers(transaction)).map(({ id }) => id));
  const copies = await reuseExistingIds<{ updatedAt: number }>(transaction, records);
  for (const type of COPIED_TYPES) {
    const rows = copies[type].filter((row) => memberIds.has(row.memberId) && !listFinalIds(type, row).some(isDeclined));
    await mergeRecords(transaction, type, rows);
  }

  for (const row of (await listMembersAndReports(transaction)).filter(({ id }) => !initialIds.has(id))) {
    const type = 'memberId' in row ? 'report' : 'member';
    await transaction.insert(restoredRecords).values({ id: row.id, type, memberId: getMemberId(row) });
  }
}
