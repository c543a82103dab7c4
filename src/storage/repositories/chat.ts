import { desc, eq, type SQL } from 'drizzle-orm';

import type { ChatMessage } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { deleteRecords, saveRecords } from '../records/changes';
import { NO_LIMIT } from '../records/rows';
import { pendingQuestions } from '../schema/coach';
import { chatMessages } from '../schema/records';
import { cancelAiRequest, enqueueAiRequest } from './aiRequests';

export type PendingQuestion = typeof pendingQuestions.$inferSelect;
export type Question = Pick<PendingQuestion, 'id' | 'memberId' | 'text' | 'createdAt'>;

/** Returns a member's messages, newest first. */
export function listChatMessages(session: Session, memberId: string, limit = NO_LIMIT): Promise<ChatMessage[]> {
  return session
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.memberId, memberId))
    .orderBy(desc(chatMessages.createdAt))
    .limit(limit);
}

function selectPendingQuestions(session: Session, condition?: SQL): Promise<PendingQuestion[]> {
  return session.select().from(pendingQuestions).where(condition).orderBy(desc(pendingQuestions.createdAt));
}

/** Returns the unanswered questions about one member, or about all without `memberId`, newest first. */
export function listPendingQuestions(session: Session, memberId?: string): Promise<PendingQuestion[]> {
  return selectPendingQuestions(session, memberId === undefined ? undefined : eq(pendingQuestions.memberId, memberId));
}

export async function getPendingQuestion(session: Session, questionId: string): Promise<PendingQuestion | null> {
  const [question] = await selectPendingQuestions(session, eq(pendingQuestions.id, questionId));
  return question ?? null;
}

/** Returns the time of the newest message or unanswered question, or null for an empty conversation. */
export async function getLastMessageTime(session: Session, memberId: string): Promise<number | null> {
  const entries = [
    ...(await listChatMessages(session, memberId, 1)),
    ...(await listPendingQuestions(session, memberId)),
  ];
  return entries.length === 0 ? null : Math.max(...entries.map(({ createdAt }) => createdAt));
}

/** Returns an unsaved question that sorts after the whole conversation, even when the clock went backwards. */
export async function createQuestion(transaction: Transaction, memberId: string, text: string): Promise<Question> {
  // The millisecond after a question is reserved for its reply.
  const createdAt = Math.max(transaction.now, ((await getLastMessageTime(transaction, memberId)) ?? 0) + 2);
  return { id: transaction.createId(), memberId, text, createdAt };
}

export async function deletePendingQuestion(transaction: Transaction, questionId: string): Promise<void> {
  await transaction.delete(pendingQuestions).where(eq(pendingQuestions.id, questionId));
  await cancelAiRequest(transaction, 'coach', questionId);
}

export async function enqueueQuestion(transaction: Transaction, question: Question): Promise<void> {
  await deletePendingQuestion(transaction, question.id);
  await transaction.insert(pendingQuestions).values({ ...question, status: 'pending', errorCode: null });
  await enqueueAiRequest(transaction, { kind: 'coach', subjectId: question.id, memberId: question.memberId });
}

export async function markQuestionFailed(
  transaction: Transaction,
  questionId: string,
  errorCode: string,
): Promise<void> {
  await transaction
    .update(pendingQuestions)
    .set({ status: 'failed', errorCode })
    .where(eq(pendingQuestions.id, questionId));
}

/** Stores `question` and its reply together, so that no other phone ever sees the question as unanswered. */
export async function saveExchange(
  transaction: Transaction,
  question: Question,
  { source, text, contextSummary }: Pick<ChatMessage, 'source' | 'text' | 'contextSummary'>,
): Promise<void> {
  const { memberId, createdAt } = question;
  await deletePendingQuestion(transaction, question.id);
  await saveRecords(transaction, 'chatMessage', [
    { ...question, role: 'user', source, contextSummary },
    { id: transaction.createId(), memberId, role: 'coach', source, text, contextSummary: '', createdAt: createdAt + 1 },
  ]);
}

export async function clearConversation(transaction: Transaction, memberId: string): Promise<void> {
  for (const { id } of await listPendingQuestions(transaction, memberId)) await deletePendingQuestion(transaction, id);
  const messageIds = (await listChatMessages(transaction, memberId)).map(({ id }) => id);
  await deleteRecords(transaction, 'chatMessage', messageIds);
}
