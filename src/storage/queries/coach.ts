import type { CoachData } from '@/domain/coach/coachData';
import { trackMarkers } from '@/domain/lab/tracking';
import { buildCoachRequest, HISTORY_MESSAGE_COUNT, type QuestionContext } from '@/domain/coach/coachRequest';
import { summarizeRequest } from '@/domain/coach/contextSummary';
import { createRedactor } from '@/domain/coach/redaction';
import { findTopic } from '@/domain/coach/topic';
import { shiftDate, toLocalDate } from '@/domain/dates';
import { WINDOW_DAY_COUNT } from '@/domain/habits/vitality';
import type { ChatMessage, LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { DeletedRecordError } from '../records/changes';
import { getAiRequest } from '../repositories/aiRequests';
import { listChatMessages, listPendingQuestions, type PendingQuestion, type Question } from '../repositories/chat';
import { listLogs } from '../repositories/dailyLogs';
import { listLatestMarkers } from '../repositories/markers';
import { listMembers, type FamilyMember } from '../repositories/members';
import { loadMemberStatus } from './memberStatus';

// The latest value, the one before it, and one more in case that one repeats a date or cannot be converted.
const VALUE_COUNT_PER_CODE = 3;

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

export async function loadCoachData(session: Session, member: FamilyMember, today: LocalDate): Promise<CoachData> {
  const { goals, latestWeight, vitality, bioAge, attention } = await loadMemberStatus(session, member, today);
  const markers = trackMarkers(await listLatestMarkers(session, member, VALUE_COUNT_PER_CODE));
  const logs = await listLogs(session, member.id, shiftDate(today, 1 - 2 * WINDOW_DAY_COUNT), today);
  const supersededMarkers = attention.markers.filter((marker) => !markers.some(({ id }) => id === marker.id));
  return { member, today, markers, supersededMarkers, logs, goals, latestWeight, vitality, bioAge };
}

export async function loadQuestionContext(
  session: Session,
  { memberId, text }: Pick<Question, 'memberId' | 'text'>,
  today: LocalDate,
): Promise<QuestionContext> {
  const family = await listMembers(session);
  const member = family.find(({ id }) => id === memberId);
  if (!member) throw new DeletedRecordError(`cannot answer a question about member_id=${memberId}: it does not exist`);
  const data = await loadCoachData(session, member, today);
  const history = (await listChatMessages(session, memberId, HISTORY_MESSAGE_COUNT)).reverse();
  const earlierQuestions = history.filter(({ role }) => role === 'user').map((message) => message.text);
  // Redacted, so that a name such as Walker or Ana is not read as a habit or a test.
  const redactText = createRedactor(family);
  const questions = [...earlierQuestions, text].map((question) => redactText(question));
  return { question: text, topic: findTopic(questions, data.markers), data, family, history };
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
