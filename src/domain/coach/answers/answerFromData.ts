import { findTypedBloodPressure, NUMBER_PAIR_PATTERN } from '@/domain/coach/typedBloodPressure';
import { joinPatterns } from '@/domain/patterns';
import { formatMarkerValue } from '@/format/markers';

import { getMarkerName } from '@/domain/catalog/catalog';
import { computeAgeYears } from '@/domain/dates';
import type { BodyUnits } from '@/domain/habits/bodyUnits';
import { ADULT_AGE_YEARS } from '@/domain/lab/assessment';
import type { ChatMessage } from '@/domain/records';
import { isCritical, isUrgent } from '@/domain/lab/attention';
import type { QuestionContext } from '@/domain/coach/coachRequest';
import type { Intent } from '@/domain/coach/intents';
import { SAFETY_LINE } from '@/domain/coach/messageText';
import {
  hasSubject,
  isPartlyUnderstood,
  normalizeQuestion,
  selectTopicMarkers,
  type Topic,
} from '@/domain/coach/topic';
import {
  answerAboutSeeingDoctor,
  answerWithDoctorQuestions,
  answerWithNextSteps,
  describeNextCheckup,
} from './actionAnswer';
import { formatBulletList, joinAnswers, type Answer, type AnswerData } from './answer';
import { answerTypedBloodPressure } from './bloodPressureAnswer';
import { answerAboutDiet } from './dietAnswer';
import { answerAboutHabit } from './habitAnswer';
import { answerAboutMarkers } from './markerAnswer';
import { answerAboutChanges, answerWithOverview } from './reportAnswer';
import { answerAboutBioAge, answerAboutVitality } from './scoreAnswer';
import { answerAboutSymptoms } from './symptomAnswer';
import { formatMarkerNames, getMemberName, getPossessive } from './wording';

const MAX_LISTED_MARKER_COUNT = 8;
/** Numbers that are not the value of a result. */
const NON_VALUE_PATTERN = joinPatterns(
  [
    /\b20\d\d\b/, // years
    /\b(?:ca|type) ?[\d.-]+\b/, // "CA 19-9", "type 2"
    /\b\d+[ -]?(?:year|yr|month|week|day|hour)s?\b/, // durations
    /\b\d+[ -]?(?:h|oh|st|nd|rd|th)\b/, // "2 h", "25-OH" and ordinals
  ],
  'gi',
);

const DECIMAL_NUMBER_PATTERN = /\b\d+(?:[.,]\d+)?/g;

const CAPABILITIES = formatBulletList('You can ask me about:', [
  'A result or a group of them, such as LDL or the kidneys',
  'Sleep, water, steps or weight',
  'The Vitality Score or biological age',
  'What changed, what to eat, what to ask the doctor or what to do next',
]);

const EMERGENCY_NOTE = 'If someone is suddenly or seriously unwell, or in danger, call your local emergency number.';
const UNSAVED_VALUE_ADVICE =
  'If it is a new result, add it with Scan to have it graded. If it seems very high or low, get medical advice without waiting.';

const LIMITATION_NOTES: Partial<Record<Intent, string>> = {
  medicine:
    'I can’t advise on medicines, supplements or doses. Ask a doctor or pharmacist before starting, stopping or changing any.',
  diagnosis: 'Only a doctor can make a diagnosis, and results in range do not rule one out.',
  pregnancy:
    'Labkin’s ranges and advice are not made for pregnancy or breastfeeding. Check with a midwife or doctor first.',
  smoking:
    'Labkin doesn’t track smoking. Stopping does more for the heart than any other change, and a doctor or pharmacist can help with it.',
  stress:
    'Labkin doesn’t track stress, which can raise blood pressure and blood sugar. Steady sleep and a daily walk help. Tell a doctor if it lasts.',
  safety: 'I can’t say what is safe for one person. A doctor who knows their history can.',
};

/** The answers to a question without a subject. */
const GENERAL_ANSWERS: Partial<Record<Intent, (data: AnswerData) => Answer>> = {
  doctorQuestions: (data) => answerWithDoctorQuestions(data.markers, data),
  recheck: (data) => joinAnswers({ paragraphs: [describeNextCheckup(data)] }, answerAboutSeeingDoctor(data)),
  diagnosis: answerWithOverview,
  diet: (data) => answerAboutDiet(data.markers, data),
  change: answerAboutChanges,
  seeDoctor: answerAboutSeeingDoctor,
  causes: answerWithOverview,
  improve: answerWithNextSteps,
  overview: answerWithOverview,
  meaning: answerWithOverview,
  thanks: () => ({ paragraphs: ['You’re welcome. Ask again whenever you like.'] }),
  greeting: () => ({ paragraphs: ['Hello. I answer from the results and logs saved on this phone.', CAPABILITIES] }),
};
// These still make sense beside a word that the coach does not know. "Is zinc worrying?" does not.
const SELF_CONTAINED_INTENTS: Intent[] = ['doctorQuestions', 'recheck', 'diagnosis'];

/** No list of phrases finds every emergency, so "his heart is all over the place" must not just get his cholesterol. */
function describeUnknownWords({ normalizedQuestion }: AnswerData): Answer {
  return {
    paragraphs: [isPartlyUnderstood(normalizedQuestion) && `I only understood part of that. ${EMERGENCY_NOTE}`],
  };
}

function answerWithoutSubject({ intents, hasUnknownSubject }: Topic, data: AnswerData): Answer {
  const [buildAnswer] = intents.flatMap((intent) => GENERAL_ANSWERS[intent] ?? []);
  const isUnderstood = !hasUnknownSubject || intents.some((intent) => SELF_CONTAINED_INTENTS.includes(intent));
  if (buildAnswer && isUnderstood) return joinAnswers(describeUnknownWords(data), buildAnswer(data));
  if (buildAnswer && (intents.includes('diet') || intents.includes('overview'))) {
    return joinAnswers(
      { paragraphs: [`I only understood part of that, so this is a general answer. ${EMERGENCY_NOTE}`] },
      buildAnswer(data),
    );
  }
  if (intents.some((intent) => intent in LIMITATION_NOTES)) return describeUnknownWords(data);
  return {
    paragraphs: [
      `That question is beyond me: I can’t match it to a result, habit or score saved for ${getMemberName(data)}. For anything medical, ask a doctor or pharmacist.`,
      EMERGENCY_NOTE,
      CAPABILITIES,
    ],
  };
}

/** Returns true when `question` quotes a number that is not the saved value of any of its markers. */
function hasUnsavedValue(question: string, markers: AnswerData['markers']): boolean {
  const numbers = question.replace(NON_VALUE_PATTERN, '').match(DECIMAL_NUMBER_PATTERN) ?? [];
  const values = numbers.map((text) => Number(text.replace(',', '.')));
  return values.length > 0 && !markers.some(({ value }) => value !== null && values.includes(value));
}

function answerAboutSubject(question: string, topic: Topic, data: AnswerData): Answer {
  const typedBloodPressure = findTypedBloodPressure(question);
  if (typedBloodPressure) {
    const hasOtherValue = hasUnsavedValue(question.replace(NUMBER_PAIR_PATTERN, ''), []);
    return joinAnswers(answerTypedBloodPressure(typedBloodPressure, data), {
      paragraphs: [
        hasOtherValue && `**I have not checked any other number in your question.** ${UNSAVED_VALUE_ADVICE}`,
      ],
    });
  }

  const { intents, habits, scores } = topic;
  const markers = selectTopicMarkers(topic, data.markers);
  const isAboutMarkers = topic.codes.length + topic.panels.length > 0;
  const advisedMarkers = isAboutMarkers ? markers : data.markers;
  return joinAnswers(
    isAboutMarkers &&
      hasUnsavedValue(question, markers) && {
        paragraphs: [`**I have not checked the number in your question.** ${UNSAVED_VALUE_ADVICE}`],
      },
    answerAboutMarkers(topic, data),
    ...habits.map((habit) => answerAboutHabit(habit, data)),
    scores.includes('vitality') && answerAboutVitality(data),
    scores.includes('bioAge') && answerAboutBioAge(data),
    intents.includes('diet') && answerAboutDiet(advisedMarkers, data),
    intents.includes('doctorQuestions') && answerWithDoctorQuestions(advisedMarkers, data),
    intents.includes('recheck') && { paragraphs: [describeNextCheckup(data)] },
  );
}

function answerAboutTopic(question: string, topic: Topic, data: AnswerData): Required<Answer> {
  const limitations = { paragraphs: topic.intents.map((intent) => LIMITATION_NOTES[intent]) };
  const symptomAnswer = answerAboutSymptoms(data);
  if (!hasSubject(topic)) return joinAnswers(limitations, symptomAnswer ?? answerWithoutSubject(topic, data));
  return joinAnswers(
    limitations,
    symptomAnswer ?? describeUnknownWords(data),
    answerAboutSubject(question, topic, data),
  );
}

/** Good news about one result never leaves an urgent one unmentioned. */
function mentionOtherUrgentResults({ markers: usedMarkers }: Required<Answer>, data: AnswerData): Answer | null {
  const markers = data.markers.filter((marker) => isUrgent(marker) && !usedMarkers.some(({ id }) => id === marker.id));
  if (usedMarkers.length === 0 || markers.length === 0) return null;
  const timing = markers.some(isCritical) ? 'now' : 'promptly';
  const adverb = usedMarkers.some(isUrgent) ? ' also' : '';
  return {
    paragraphs: [
      `${getPossessive(data)} ${formatMarkerNames(markers)} should${adverb} be shown to a doctor ${timing}.`,
    ],
    markers,
  };
}

function summarizeUsedData({ markers, sources }: Required<Answer>): string {
  const results = [...new Set(markers.map((marker) => `${getMarkerName(marker)} ${formatMarkerValue(marker)}`))];
  const otherCount = results.length - MAX_LISTED_MARKER_COUNT;
  const listedResults = otherCount > 0 ? [...results.slice(0, MAX_LISTED_MARKER_COUNT), `${otherCount} more`] : results;
  return [listedResults.join(' · '), [...new Set(sources)].join(' · ')].filter(Boolean).join('\n');
}

/** Answers a question on the device, from the member's data and the catalog's texts. */
export function answerFromData(
  context: QuestionContext,
  units: BodyUnits,
): Pick<ChatMessage, 'text' | 'contextSummary'> {
  const { question, topic } = context;
  const ageYears = computeAgeYears(context.data.member.birthDate, context.data.today);
  const data = {
    ...context.data,
    ageYears,
    isChild: ageYears < ADULT_AGE_YEARS,
    units,
    normalizedQuestion: normalizeQuestion(question),
  };
  const mainAnswer = answerAboutTopic(question, topic, data);
  const answer = joinAnswers(mainAnswer, mentionOtherUrgentResults(mainAnswer, data));
  return { text: [...answer.paragraphs, SAFETY_LINE].join('\n\n'), contextSummary: summarizeUsedData(answer) };
}
