import { roundToDecimals } from '@/domain/arithmetic';
import { countDaysBetween } from '@/domain/dates';
import { GOAL_HABITS, HABIT_FIELDS, HABITS, type HabitValues } from '@/domain/habits/habit';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { isFlagged, needsAttention } from '@/domain/lab/attention';
import { selectLatestReportMarkers, type TrackedMarker } from '@/domain/lab/tracking';
import type { ChatMessage } from '@/domain/records';
import { computeHabitTrend, type CoachData, type HabitTrend } from './coachData';
import {
  buildMarkerResult,
  buildMeasurementText,
  buildMemberProfile,
  type MarkerResult,
  type MeasurementText,
  type MemberProfile,
} from './explainRequest';
import { removeSafetyLine } from './messageText';
import type { Person } from './person';
import { createRedactor, type Redactor } from './redaction';
import { hasSubject, selectTopicMarkers, type Topic } from './topic';

export const MAX_QUESTION_LENGTH = 2000;
export const HISTORY_MESSAGE_COUNT = 6;
const MAX_MARKER_COUNT = 60;

type Dated<Fields> = Fields & { daysAgo: number };
type CoachMarker = Dated<MarkerResult> & { previous: Dated<MeasurementText> | null };

export interface CoachRequest {
  member: MemberProfile;
  markers: CoachMarker[];
  habits: (HabitTrend & { habit: keyof HabitValues })[];
  vitalityScore: number | null;
  biologicalAgeDeltaYears: number | null;
  history: Pick<ChatMessage, 'role' | 'text'>[];
  question: string;
}

export interface QuestionContext {
  question: string;
  topic: Topic;
  data: CoachData;
  family: Person[];
  /** The latest messages about the same member, oldest first. */
  history: Pick<ChatMessage, 'role' | 'source' | 'text'>[];
}

function listRelevantMarkers(topic: Topic, data: CoachData): AssessedMarker[] {
  if (!hasSubject(topic)) {
    const isAboutReport = topic.intents.includes('overview') || topic.intents.includes('change');
    return [...data.markers.filter(isFlagged), ...(isAboutReport ? selectLatestReportMarkers(data.markers) : [])];
  }
  const contributions =
    topic.scores.includes('bioAge') && data.bioAge.status === 'ready' ? data.bioAge.contributions : [];
  const scoreMarkers = contributions.flatMap(({ source }) => (source.kind === 'lab' ? source.markers : []));
  return [...selectTopicMarkers(topic, data.markers), ...scoreMarkers];
}

function buildCoachMarker(marker: TrackedMarker, { today }: CoachData, redactText: Redactor): CoachMarker {
  // A report synced from a time zone further east can be dated tomorrow.
  const countDaysAgo = ({ reportDate }: AssessedMarker): number => Math.max(0, countDaysBetween(reportDate, today));
  const { previous } = marker.change;
  return {
    ...buildMarkerResult(marker, redactText),
    daysAgo: countDaysAgo(marker),
    previous: previous && { ...buildMeasurementText(previous, redactText), daysAgo: countDaysAgo(previous) },
  };
}

function buildHabitAggregates(topic: Topic, data: CoachData): CoachRequest['habits'] {
  const roundAverage = (average: number | null): number | null => average && roundToDecimals(average, 1);
  return (topic.habits.includes('weight') ? HABITS : GOAL_HABITS).map((habit) => {
    const { average, previousAverage, goal } = computeHabitTrend(data, habit);
    return {
      habit: HABIT_FIELDS[habit],
      average: roundAverage(average),
      previousAverage: roundAverage(previousAverage),
      goal,
    };
  });
}

/** Returns everything that leaves the phone with a question. */
export function buildCoachRequest({ question, topic, data, family, history }: QuestionContext): CoachRequest {
  const redactText = createRedactor(family);
  const relevantCodes = new Set(listRelevantMarkers(topic, data).map(({ code }) => code));
  const { bioAge, vitality } = data;
  return {
    member: buildMemberProfile(data.member, data.today),
    markers: [
      ...data.markers.filter((marker) => relevantCodes.has(marker.code)),
      ...data.markers.filter((marker) => !relevantCodes.has(marker.code) && needsAttention(marker)),
    ]
      .slice(0, MAX_MARKER_COUNT)
      .map((marker) => buildCoachMarker(marker, data, redactText)),
    habits: buildHabitAggregates(topic, data),
    vitalityScore: topic.scores.includes('vitality') && vitality ? vitality.score : null,
    biologicalAgeDeltaYears: topic.scores.includes('bioAge') && bioAge.status === 'ready' ? bioAge.deltaYears : null,
    // An exchange that was answered on the phone stays on the phone.
    history: history
      .filter(({ source }) => source === 'model')
      .map(({ role, text }) => ({ role, text: redactText(removeSafetyLine(text), MAX_QUESTION_LENGTH) }))
      .filter(({ text }) => text !== ''),
    question: redactText(question, MAX_QUESTION_LENGTH),
  };
}
