import { BLOOD_PRESSURE_CODES, findDefinition, getMarkerPanel } from '@/domain/catalog/catalog';
import { findMentions, isCatalogWord } from '@/domain/catalog/mentions';
import type { Panel } from '@/domain/catalog/panels';
import { correctSpelling, splitWords } from '@/domain/catalog/tokens';
import { HABITS, type Habit } from '@/domain/habits/habit';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { findIntents, hasSpecificWord, type Intent } from './intents';
import { findTypedBloodPressure } from './typedBloodPressure';

const SCORES = ['vitality', 'bioAge'] as const;

type Score = (typeof SCORES)[number];

/** What a question is about, and what it asks. */
export interface Topic {
  codes: string[];
  panels: Panel[];
  habits: Habit[];
  scores: Score[];
  intents: Intent[];
  /** True when the question names nothing above, and has a word that the coach does not know. */
  hasUnknownSubject: boolean;
}

const SUBJECT_PATTERNS: Record<Habit | Score, RegExp> = {
  sleep: /\b(sleep\w*|slept|insomnia|bed|bedtime|naps?|habits)\b/,
  water:
    /\b(water|(de)?hydrat\w+|fluids?|drink(s|ing)? (enough|more)|how much (should|does|do) (\w+ ){1,2}drink|habits)\b/,
  steps:
    /\b(steps|step (count|goal)|walk\w*|exercis\w+|active|activity|workouts?|work out|gym|running|moving|habits)\b/,
  weight:
    /\b(weigh\w*|(over|under)weight|obes\w+|bmi|body mass|too (fat|thin|heavy)|lose (\w+ ){0,2}(fat|kg|kilos|pounds|lbs)|calories)\b/,
  vitality:
    /\b(vitality|scores?|streak|log|logs|logged|logging|(do|done|doing) (this|last) week|how was (\w+ ){1,2}week)\b/,
  bioAge: /\b((bio|biological|body|real|heart|cardio|metabolic) ?age|aging|ageing|older than|younger|how old)\b/,
};

const OFTEN_MISSPELLED_WORDS = [
  'cholesterol',
  'triglycerides',
  'glucose',
  'hemoglobin',
  'creatinine',
  'ferritin',
  'thyroid',
  'potassium',
  'pressure',
  'diabetes',
  'platelets',
  'bilirubin',
  'magnesium',
  'biological',
  'vitality',
  'exercise',
];
const QUESTION_START_PATTERN = /^(how|what|why|when|which|is|are|am|was|do|does|did|has|can|could|should|will)s? /;
const FOLLOW_UP_PATTERN =
  /\b(it|its|this(?! week| report| month)|that|thats|these|those|they|them)\b|^(and |but |so )?(why|how|how come|how so)$/;

const SUGAR_PATTERN = /\b(fasting )?(blood )?sugars?\b/g;
const HEART_HEALTH_PATTERN = /\b(heart|cardiovascular)\b(?! (rate|age))/;
/** "Steps" in the sense of actions, not of walking. */
const ACTION_STEPS_PATTERN = /\b(next|what|first) steps\b/;

export function hasSubject({ codes, panels, habits, scores }: Omit<Topic, 'intents' | 'hasUnknownSubject'>): boolean {
  return codes.length + panels.length + habits.length + scores.length > 0;
}

export function selectTopicMarkers<Item extends AssessedMarker>({ codes, panels }: Topic, markers: Item[]): Item[] {
  return markers.filter(({ code }) => codes.includes(code) || panels.includes(getMarkerPanel(code)));
}

export function normalizeQuestion(question: string): string {
  return splitWords(question.replace(/['’[\]]/g, ''))
    .map((word) => correctSpelling(word, OFTEN_MISSPELLED_WORDS))
    .join(' ');
}

/** Returns whether `text` says more than the coach can follow. A statement is more likely to report a symptom. */
export function isPartlyUnderstood(text: string): boolean {
  const unknownWords = Object.values(SUBJECT_PATTERNS)
    .reduce((remainingText, pattern) => remainingText.replace(pattern, ''), text)
    .split(' ')
    .filter((word) => !/\d/.test(word) && !isCatalogWord(word) && hasSpecificWord(word));
  return unknownWords.length >= (QUESTION_START_PATTERN.test(text) ? 2 : 1);
}

/** Returns the codes of the member's results outside the catalog whose printed name occurs in `text`. */
function findCustomCodes(text: string, markers: AssessedMarker[]): string[] {
  return markers
    .filter(({ code }) => !findDefinition(code))
    .filter(({ name }) => {
      const [mainName = ''] = name.split(/[(,]/);
      const phrase = normalizeQuestion(mainName);
      return phrase.length > 2 && ` ${text} `.includes(` ${phrase} `);
    })
    .map(({ code }) => code);
}

function parseQuestion(question: string, markers: AssessedMarker[]): Topic {
  const text = normalizeQuestion(question);
  const intents = findIntents(text);
  // On its own, "sugar" means the blood test unless the question is about food.
  const mentions = findMentions(intents.includes('diet') ? text : text.replace(SUGAR_PATTERN, '$1blood sugar'));
  const isAboutHeart = HEART_HEALTH_PATTERN.test(text);
  const habitText = text.replace(ACTION_STEPS_PATTERN, '');
  const subject = {
    codes: [
      // The weight answer covers BMI, which is usually computed and not measured.
      ...mentions.codes.filter((code) => code !== 'bmi'),
      ...findCustomCodes(text, markers),
      ...(isAboutHeart || findTypedBloodPressure(question) ? BLOOD_PRESSURE_CODES : []),
    ],
    panels: isAboutHeart ? [...mentions.panels, 'lipids' as const] : mentions.panels,
    habits: HABITS.filter((habit) => SUBJECT_PATTERNS[habit].test(habitText)),
    scores: SCORES.filter((score) => SUBJECT_PATTERNS[score].test(text)),
  };
  return { ...subject, intents, hasUnknownSubject: !hasSubject(subject) && hasSpecificWord(text) };
}

/** Returns the topic of the last of `questions`. A follow-up such as "Why is it high?" takes the earlier subject. */
export function findTopic(questions: string[], markers: AssessedMarker[]): Topic {
  const question = questions.at(-1) ?? '';
  const topic = parseQuestion(question, markers);
  const isFollowUp =
    !hasSubject(topic) && !topic.hasUnknownSubject && FOLLOW_UP_PATTERN.test(normalizeQuestion(question));
  if (!isFollowUp || questions.length === 1) return topic;
  return { ...findTopic(questions.slice(0, -1), markers), intents: topic.intents };
}
