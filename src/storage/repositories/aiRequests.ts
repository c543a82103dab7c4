import { and, asc, eq, type SQL } from 'drizzle-orm';

import type { Session, Transaction } from '../database';
import { aiRequests } from '../schema/aiRequests';

export type AiRequest = typeof aiRequests.$inferSelect;
export type AiRequestKind = AiRequest['kind'];

type NewAiRequest = Pick<typeof aiRequests.$inferInsert, 'kind' | 'subjectId' | 'memberId' | 'reportId'>;

function matchSubject(kind: AiRequestKind, subjectId: string): SQL | undefined {
  return and(eq(aiRequests.kind, kind), eq(aiRequests.subjectId, subjectId));
}

/** Removes the subject's request. The response of one that is already running is discarded. */
export async function cancelAiRequest(transaction: Transaction, kind: AiRequestKind, subjectId: string): Promise<void> {
  await transaction.delete(aiRequests).where(matchSubject(kind, subjectId));
}

/** Queues a request, replacing any earlier one about the same subject. */
export async function enqueueAiRequest(transaction: Transaction, request: NewAiRequest): Promise<void> {
  await cancelAiRequest(transaction, request.kind, request.subjectId);
  await transaction.insert(aiRequests).values(request);
}

export async function getAiRequest(
  session: Session,
  kind: AiRequestKind,
  subjectId: string,
): Promise<AiRequest | null> {
  const [request] = await session.select().from(aiRequests).where(matchSubject(kind, subjectId));
  return request ?? null;
}

export async function getNextAiRequest(session: Session, kind: AiRequestKind): Promise<AiRequest | null> {
  const [request] = await session
    .select()
    .from(aiRequests)
    .where(eq(aiRequests.kind, kind))
    .orderBy(asc(aiRequests.nextAttemptAt), asc(aiRequests.id))
    .limit(1);
  return request ?? null;
}

export async function postponeAiRequest(
  transaction: Transaction,
  id: number,
  fields: Pick<AiRequest, 'attemptCount' | 'nextAttemptAt'>,
): Promise<void> {
  await transaction.update(aiRequests).set(fields).where(eq(aiRequests.id, id));
}

/** Removes a request, and returns false when it had been cancelled already. */
export async function dequeueAiRequest(transaction: Transaction, id: number): Promise<boolean> {
  const deletedRows = await transaction.delete(aiRequests).where(eq(aiRequests.id, id)).returning();
  return deletedRows.length > 0;
}
