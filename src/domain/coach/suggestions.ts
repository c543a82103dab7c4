import { getResultName } from '@/domain/catalog/catalog';
import { findWeakestPart } from '@/domain/habits/advice';
import { selectLatestReportMarkers, type TrackedMarker } from '@/domain/lab/tracking';
import { isActionable, type CoachData } from './coachData';

export const DOCTOR_VISIT_QUESTION = 'What should I ask the doctor?';

const MAX_SUGGESTION_COUNT = 4;
const PRONOUNS = {
  self: { subject: 'I', possessive: 'my' },
  f: { subject: 'she', possessive: 'her' },
  m: { subject: 'he', possessive: 'his' },
};

function composeMarkerQuestion(marker: TrackedMarker, possessive: string): string {
  const name = getResultName(marker);
  const { direction } = marker.assessment;
  return direction ? `What causes ${possessive} ${direction} ${name}?` : `What does ${possessive} ${name} mean?`;
}

/** Returns questions that the member's data can answer, without those in `askedQuestions`. */
export function suggestQuestions(data: CoachData, askedQuestions: string[]): string[] {
  const { member, markers, vitality, bioAge } = data;
  const { subject, possessive } = PRONOUNS[member.isOwn ? 'self' : member.sex];
  const [worstMarker, secondMarker] = markers.filter(isActionable);
  const weakestHabit = vitality && findWeakestPart(vitality, markers)?.name;
  const questions = [
    worstMarker
      ? composeMarkerQuestion(worstMarker, possessive)
      : markers.length > 0 && `How do ${possessive} results look?`,
    worstMarker && `What should ${subject} eat?`,
    worstMarker && DOCTOR_VISIT_QUESTION,
    selectLatestReportMarkers(data.markers).some(({ change }) => change.previous) &&
      'What changed since the last report?',
    weakestHabit &&
      weakestHabit !== 'streak' &&
      `How can ${subject} improve ${possessive} ${weakestHabit === 'water' ? 'hydration' : weakestHabit}?`,
    `What should ${subject} do next?`,
    secondMarker && composeMarkerQuestion(secondMarker, possessive),
    bioAge.status === 'ready' && `What affects ${possessive} biological age?`,
    vitality ? `How can ${subject} raise ${possessive} Vitality Score?` : 'What is the Vitality Score?',
    data.goals.sleep !== null && `How much sleep should ${subject} get?`,
  ].filter((question) => typeof question === 'string');
  return [...new Set(questions)]
    .filter((question) => !askedQuestions.includes(question))
    .slice(0, MAX_SUGGESTION_COUNT);
}
