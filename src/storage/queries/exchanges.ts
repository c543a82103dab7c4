import { buildCoachRequest } from '@/domain/coach/coachRequest';
import { summarizeRequest } from '@/domain/coach/contextSummary';
import { toLocalDate } from '@/domain/dates';
import type { ChatMessage, LocalDate } from '@/domain/records';
import type { Session } from '../database';
import { getAiRequest } from '../repositories/aiRequests';
import { listChatMessages, listPendingQuestions, type PendingQuestion } from '../repositories/chat';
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

/** Returns the unanswered questions and the latest `exchangeCount` answered ones, newest first. */
export async function listExchanges(
  session: Session,
  memberId: string,
  today: LocalDate,
  exchangeCount: number,
): Promise<Exchange[]> {
  const messages = await listChatMessages(session, memberId, 2 * exchangeCount);
  const exchanges = messages.flatMap(
    ({ id, role, text, contextSummary, createdAt }, index): Omit<Exchange, 'date'>[] => {
      const nextMessage = messages[index - 1];
      const reply = nextMessage?.role === 'coach' ? nextMessage : null;
      return role === 'user' ? [{ id, questionText: text, contextSummary, createdAt, reply, unanswered: null }] : [];
    },
  );
  for (const question of await listPendingQuestions(session, memberId)) {
    const { id, text, createdAt } = question;
    const attemptCount = (await getAiRequest(session, 'coach', id))?.attemptCount ?? 0;
    const contextSummary = summarizeRequest(buildCoachRequest(await loadQuestionContext(session, question, today)));
    exchanges.push({
      id,
      questionText: text,
      contextSummary,
      createdAt,
      reply: null,
      unanswered: { ...question, attemptCount },
    });
  }
  return exchanges
    .sort((first, second) => second.createdAt - first.createdAt)
    .map((exchange) => ({ ...exchange, date: toLocalDate(new Date(exchange.createdAt)) }));
}
