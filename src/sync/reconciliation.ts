import { findMemberPairs, selectMergedPairs, type MemberPair } from '@/domain/duplicateMembers';
import type { Session, Transaction } from '@/storage/database';
import { deleteRecords, updateRecord } from '@/storage/records/changes';
import { mergeMembers, replaceMemberId } from '@/storage/records/moveMember';
import { selectRows } from '@/storage/records/rows';
import { getOwnMember, listMembers, markOwnMember, type FamilyMember } from '@/storage/repositories/members';
import { getSyncState, INITIAL_SYNC_STATE, updateSyncState } from '@/storage/repositories/syncState';
import { tombstones } from '@/storage/schema/records';
import { syncCursors } from '@/storage/schema/sync';

// What happens to the data that a phone already has when it signs in to an account.

/** Gives data that was synced with another account new ids, so that it uploads to the account `userId`. */
export async function adoptForeignData(transaction: Transaction, userId: string): Promise<void> {
  const ownMember = await getOwnMember(transaction);
  await transaction.delete(tombstones);
  await transaction.delete(syncCursors);
  for (const member of await selectRows(transaction, 'member')) {
    // A link to the other account does not carry over, so the relation has to identify the own member.
    const relation = member.id === ownMember?.id ? 'self' : member.relation;
    await replaceMemberId(transaction, { ...member, relation }, userId);
  }
  await updateSyncState(transaction, { ...INITIAL_SYNC_STATE, userId });
}

/** Pairs the members that only this phone has with those downloaded from the account. */
export async function findAccountPairs(session: Session): Promise<MemberPair[]> {
  const { phoneMembers, accountMembers } = await splitMembers(session);
  return findMemberPairs(phoneMembers, accountMembers);
}

type MemberLists = Record<'phoneMembers' | 'accountMembers', FamilyMember[]>;

async function splitMembers(session: Session): Promise<MemberLists> {
  const { userId } = await getSyncState(session);
  const members = await listMembers(session);
  const phoneMembers = members.filter(({ organizerUserId }) => organizerUserId === null);
  const accountMembers = members.filter(({ organizerUserId }) => organizerUserId !== null);
  return { phoneMembers: markOwnMember(phoneMembers, userId), accountMembers: markOwnMember(accountMembers, userId) };
}

/** Merges the certain pairs and those in `confirmedIds`, leaves one own member, and lets uploads start. */
export async function reconcileMembers(transaction: Transaction, confirmedIds: readonly string[]): Promise<void> {
  for (const { incoming, existing } of selectMergedPairs(await findAccountPairs(transaction), confirmedIds)) {
    await mergeMembers(transaction, incoming, existing);
    await deleteRecords(transaction, 'member', [incoming.id], existing.id);
  }
  const { phoneMembers, accountMembers } = await splitMembers(transaction);
  const phoneOwner = phoneMembers.find(({ isOwn }) => isOwn);
  if (phoneOwner && accountMembers.some(({ isOwn }) => isOwn)) {
    await updateRecord(transaction, 'member', phoneOwner.id, { relation: 'other' });
  }
  await updateSyncState(transaction, { isReconciled: true });
}
