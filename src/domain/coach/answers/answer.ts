import type { CoachData } from '@/domain/coach/coachData';
import type { BodyUnits } from '@/domain/habits/bodyUnits';
import type { AssessedMarker } from '@/domain/lab/assessment';

const MAX_LIST_LENGTH = 8;

export const HABITS_SOURCE = '7-day habits';
export const BMI_SOURCE = 'Weight and height';

export interface AnswerData extends CoachData {
  /** The question in lower case, without punctuation. */
  normalizedQuestion: string;
  ageYears: number;
  isChild: boolean;
  units: BodyUnits;
}

/** A reply or a part of one, with the data that it used. */
export interface Answer {
  /** Falsy entries are left out. */
  paragraphs: (string | false | null | undefined)[];
  markers?: AssessedMarker[];
  /** Other data used, such as "7-day sleep". */
  sources?: string[];
}

export function joinAnswers(...answers: (Answer | false | null | undefined)[]): Required<Answer> {
  const parts = answers.filter((answer) => !!answer);
  return {
    paragraphs: [...new Set(parts.flatMap((part) => part.paragraphs).filter(Boolean))],
    markers: parts.flatMap((part) => part.markers ?? []),
    sources: parts.flatMap((part) => part.sources ?? []),
  };
}

/** Returns `heading` and a bulleted list of the distinct `items`, or an empty string when there is none. */
export function formatBulletList(heading: string, items: Answer['paragraphs']): string {
  const lines = [...new Set(items.filter(Boolean))].map((item) => `• ${item}`);
  if (lines.length === 0) return '';
  const overflowLine = lines.length > MAX_LIST_LENGTH && `• ${lines.length - MAX_LIST_LENGTH} more on the Results tab`;
  return [heading, ...lines.slice(0, MAX_LIST_LENGTH), overflowLine].filter(Boolean).join('\n');
}
