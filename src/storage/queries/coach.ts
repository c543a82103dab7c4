import type { CoachData } from '@/domain/coach/coachData';
import { trackMarkers } from '@/domain/lab/tracking';
import { HISTORY_MESSAGE_COUNT, type QuestionContext } from '@/domain/coach/coachRequest';
import { createRedactor } from '@/domain/coach/redaction';
import { findTopic } from '@/domain/coach/topic';
import { getWindowStart } from '@/domain/dates';
import { WINDOW_DAY_COUNT } from '@/domain/habits/vitality';
import type { LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { DeletedRecordError } from '../records/changes';
import { listChatMessages, type Question } from '../repositories/chat';
import { listLogs } from '../repositories/dailyLogs';
import { listLatestMarkers } from '../repositories/markers';
import { listMembers, type FamilyMember } from '../repositories/members';
import { loadMemberStatus } from './memberStatus';

// The latest value, the one before it, and one more in case that one repeats a date or cannot be converted.
const REPORT_COUNT_PER_CODE = 3;

export async function loadCoachData(session: Session, member: FamilyMember, today: LocalDate): Promise<CoachData> {
  const { goals, latestWeight, vitality, bioAge, attention } = await loadMemberStatus(session, member, today);
  const markers = trackMarkers(await listLatestMarkers(session, member, REPORT_COUNT_PER_CODE));
  const logs = await listLogs(session, member.id, getWindowStart(today, 2 * WINDOW_DAY_COUNT), today);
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
