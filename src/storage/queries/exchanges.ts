import { buildCoachRequest } from '@/domain/coach/coachRequest';
import { summarizeRequest } from '@/domain/coach/contextSummary';
import { toLocalDate } from '@/domain/dates';
import type { ChatMessage, LocalDate } from '@/domain/records';
import type { Session } from '../database';
import { getAiRequest } from '../repositories/aiRequests';
import { listChatMessages, listPendingQuestions, type PendingQuestion, type Question } from '../repositories/chat';
import { loadQuestionContext } from './coach';

export type UnansweredQuestion = PendingQuestion & { attemptCount: number };

/** A question with its reply or, until that arrives, with the state of its request. */
export interface Exchange {
  id: string;
  questionText: string;
  contextSummary: string;
  createdAt: number;
  date: LocalDate;
  reply: ChatMessage | null;
  unanswered: UnansweredQuestion | null;
}

function createExchange({ id, text, createdAt }: Question, contextSummary: string): Exchange {
  const date = toLocalDate(new Date(createdAt));
  return { id, questionText: text, contextSummary, createdAt, date, reply: null, unanswered: null };
}

/** Returns the unanswered questions and the latest `exchangeCount` answered ones, newest first. */
export async function listExchanges(
  session: Session,
  memberId: string,
  today: LocalDate,
  exchangeCount: number,
): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  const messages = await listChatMessages(session, memberId, 2 * exchangeCount);
  for (const [index, message] of messages.entries()) {
    if (message.role !== 'user') continue;
    const newerMessage = messages[index - 1];
    const reply = newerMessage?.role === 'coach' ? newerMessage : null;
    exchanges.push({ ...createExchange(message, message.contextSummary), reply });
  }
  for (const question of await listPendingQuestions(session, memberId)) {
    const attemptCount = (await getAiRequest(session, 'coach', question.id))?.attemptCount ?? 0;
    const request = buildCoachRequest(await loadQuestionContext(session, question, today));
    const unanswered = { ...question, attemptCount };
    exchanges.push({ ...createExchange(question, summarizeRequest(request)), unanswered });
  }
  return exchanges.sort((first, second) => second.createdAt - first.createdAt);
}
