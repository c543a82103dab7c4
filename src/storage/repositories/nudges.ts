import { and, desc, eq } from 'drizzle-orm';

import { nudgeSchema, type Nudge } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { DeletedRecordError, getServerTime } from '../records/changes';
import { mergeRecords } from '../records/merge';
import type { RecordRow } from '../records/tables';
import { nudges } from '../schema/records';
import { getOwnMember } from './members';

/** Returns the newest nudge of each kind that is addressed to `memberId`. */
export async function listLatestNudges(session: Session, memberId: string): Promise<RecordRow<'nudge'>[]> {
  const rows: RecordRow<'nudge'>[] = [];
  for (const kind of nudgeSchema.shape.kind.options) {
    const condition = and(eq(nudges.memberId, memberId), eq(nudges.kind, kind));
    rows.push(...(await session.select().from(nudges).where(condition).orderBy(desc(nudges.createdAt)).limit(1)));
  }
  return rows;
}

export async function listReceivedNudges(session: Session): Promise<Nudge[]> {
  const ownMember = await getOwnMember(session);
  return ownMember ? listLatestNudges(session, ownMember.id) : [];
}

/** Stores a nudge for the next sync to send. */
export async function enqueueNudge(transaction: Transaction, memberId: string, kind: Nudge['kind']): Promise<void> {
  const sender = await getOwnMember(transaction);
  if (!sender) throw new DeletedRecordError(`cannot nudge member_id=${memberId}: the phone has no own member`);
  const nudge = { id: transaction.createId(), memberId, fromMemberId: sender.id, kind, deliveredAt: null };
  // The server sets the timestamp of a nudge, so its copy must win over this one.
  await mergeRecords(transaction, 'nudge', [{ ...nudge, createdAt: await getServerTime(transaction), updatedAt: 0 }]);
}
