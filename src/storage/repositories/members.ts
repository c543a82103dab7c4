import { asc, eq, getTableColumns } from 'drizzle-orm';

import type { Member } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { saveRecords } from '../records/changes';
import { members } from '../schema/records';
import { memberAccess } from '../schema/sync';
import { getSyncState } from './syncState';

export interface FamilyMember extends Member {
  /** True for the phone's user: the member linked to their account, or else the one whose relation is `self`. */
  isOwn: boolean;
  linkedUserId: string | null;
  organizerUserId: string | null;
}

export type NewMember = Pick<Member, 'name' | 'birthDate' | 'sex' | 'relation'> & Partial<Omit<Member, 'createdAt'>>;

const MEMBER_DEFAULTS = {
  heightCm: null,
  color: 'green',
  sleepGoalHours: null,
  waterGoalMl: null,
  stepsGoal: null,
  hasWaterGoal: true,
  hasStepsGoal: true,
  nextCheckupDate: null,
  doctorQuestions: '',
} as const;

export function markOwnMember(rows: Omit<FamilyMember, 'isOwn'>[], userId: string | null): FamilyMember[] {
  const ownMember =
    rows.find((row) => userId !== null && row.linkedUserId === userId) ?? rows.find((row) => row.relation === 'self');
  return rows.map((row) => ({ ...row, isOwn: row === ownMember }));
}

/** Returns the members in the order in which they were added. */
export async function listMembers(session: Session): Promise<FamilyMember[]> {
  const { linkedUserId, organizerUserId } = memberAccess;
  const rows = await session
    .select({ ...getTableColumns(members), linkedUserId, organizerUserId })
    .from(members)
    .leftJoin(memberAccess, eq(memberAccess.memberId, members.id))
    .orderBy(asc(members.createdAt), asc(members.id));
  return markOwnMember(rows, (await getSyncState(session)).userId);
}

export async function getMember(session: Session, memberId: string): Promise<FamilyMember | null> {
  return (await listMembers(session)).find(({ id }) => id === memberId) ?? null;
}

export async function getOwnMember(session: Session): Promise<FamilyMember | null> {
  return (await listMembers(session)).find(({ isOwn }) => isOwn) ?? null;
}

export async function createMember(transaction: Transaction, fields: NewMember): Promise<Member> {
  // Strictly increasing, so that members added in one transaction keep their order.
  const createdAt = Math.max(transaction.now, ...(await listMembers(transaction)).map((other) => other.createdAt + 1));
  const member = { ...MEMBER_DEFAULTS, id: transaction.createId(), ...fields, createdAt };
  await saveRecords(transaction, 'member', [member]);
  return member;
}
