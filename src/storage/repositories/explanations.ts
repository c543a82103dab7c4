import { eq, ne } from 'drizzle-orm';

import type { Session, Transaction } from '../database';
import { aiRequests } from '../schema/aiRequests';
import { markerExplanations } from '../schema/coach';
import { cancelAiRequest, enqueueAiRequest } from './aiRequests';

export type StoredExplanation = typeof markerExplanations.$inferSelect;

export async function getExplanation(session: Session, markerId: string): Promise<StoredExplanation | null> {
  const [explanation] = await session
    .select()
    .from(markerExplanations)
    .where(eq(markerExplanations.markerId, markerId));
  return explanation ?? null;
}

export async function deleteExplanation(transaction: Transaction, markerId: string): Promise<void> {
  await transaction.delete(markerExplanations).where(eq(markerExplanations.markerId, markerId));
  await cancelAiRequest(transaction, 'explanation', markerId);
}

export async function enqueueExplanation(
  transaction: Transaction,
  fields: Omit<StoredExplanation, 'status' | 'parts'>,
): Promise<void> {
  const { markerId, memberId, reportId } = fields;
  await deleteExplanation(transaction, markerId);
  await transaction.insert(markerExplanations).values({ ...fields, status: 'pending' });
  await enqueueAiRequest(transaction, { kind: 'explanation', subjectId: markerId, memberId, reportId });
}

export async function updateExplanation(
  transaction: Transaction,
  markerId: string,
  fields: Partial<Pick<StoredExplanation, 'status' | 'requestKey' | 'parts'>>,
): Promise<void> {
  await transaction.update(markerExplanations).set(fields).where(eq(markerExplanations.markerId, markerId));
}

export async function deleteUnfinishedExplanations(transaction: Transaction): Promise<void> {
  await transaction.delete(markerExplanations).where(ne(markerExplanations.status, 'ready'));
  await transaction.delete(aiRequests).where(eq(aiRequests.kind, 'explanation'));
}
