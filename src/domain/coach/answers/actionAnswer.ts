import { formatMeasurement } from '@/format/markers';

import { getMarkerName, getMarkerPanel } from '@/domain/catalog/catalog';
import { composeAdvice } from '@/domain/habits/advice';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { getBuiltInExplanation } from '@/domain/lab/explanation';
import { isCritical, isUrgent } from '@/domain/lab/attention';
import { sortBySeverity } from '@/domain/lab/summary';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { isActionable } from '@/domain/coach/coachData';
import { formatBulletList, HABITS_SOURCE, type Answer, type AnswerData } from './answer';
import {
  describeMissingReport,
  describeMovement,
  formatDate,
  formatMarkerNames,
  getMemberName,
  getPossessive,
} from './wording';

const MAX_QUESTION_COUNT = 4;
const MAX_LIFESTYLE_STEP_COUNT = 2;

/** Returns the results to raise with a doctor, worst first. */
function listFindings<Item extends AssessedMarker>(markers: Item[]): Item[] {
  return markers.filter((marker) => isActionable(marker) || isUrgent(marker));
}

/** Results of one panel, such as glucose and HbA1c, lead to the same advice. */
function selectWorstOfEachPanel(markers: TrackedMarker[]): TrackedMarker[] {
  const panels = markers.map(({ code }) => getMarkerPanel(code));
  return markers.filter(({ code }, index) => panels.indexOf(getMarkerPanel(code)) === index);
}

function composeDoctorQuestion(marker: TrackedMarker, data: AnswerData): string {
  const { kind } = marker.change;
  const result = `${getMarkerName(marker)} was **${formatMeasurement(marker)}** on ${formatDate(marker.reportDate, data)}`;
  if (kind === 'improved') return `${result}, ${describeMovement(marker)}. Is that enough, and what is the target?`;
  const question = isUrgent(marker) ? 'Does it need another test, or treatment?' : 'What could be causing it?';
  return kind === 'further_out' ? `${result}, ${describeMovement(marker)}. ${question}` : `${result}. ${question}`;
}

export function answerWithDoctorQuestions(markers: TrackedMarker[], data: AnswerData): Answer {
  const findings = listFindings(markers);
  const otherFindings = findings.slice(MAX_QUESTION_COUNT);
  const generalQuestions =
    findings.length > 0
      ? ['Could a medicine or supplement be affecting these results?', 'When should the tests be repeated?']
      : [
          `Which checks and vaccinations are due at age ${data.ageYears}?`,
          'Does family history call for any other test?',
          'When should the next checkup be?',
        ];
  const savedQuestions = data.member.doctorQuestions.trim();
  return {
    paragraphs: [
      formatBulletList('Questions to take to the doctor:', [
        ...findings.slice(0, MAX_QUESTION_COUNT).map((marker) => composeDoctorQuestion(marker, data)),
        otherFindings.length > 0 && `What about ${formatMarkerNames(otherFindings)}?`,
        ...generalQuestions,
      ]),
      savedQuestions && `Already on your list: ${savedQuestions}`,
      'The Results tab can make a summary for the doctor to print or share.',
    ],
    markers: findings,
    sources: savedQuestions ? ['Saved questions'] : [],
  };
}

export function answerAboutSeeingDoctor(data: AnswerData): Answer {
  const findings = sortBySeverity(listFindings([...data.markers, ...data.supersededMarkers.filter(isUrgent)]));
  const [worstMarker, ...otherMarkers] = findings;
  if (!worstMarker) {
    const hasUngradedNumber = data.markers.some(({ value, assessment }) => value !== null && assessment.grade === null);
    return {
      paragraphs: [
        data.markers.length === 0
          ? describeMissingReport(data)
          : `No saved result for ${getMemberName(data)} calls for a visit by itself.`,
        hasUngradedNumber && 'Some results could not be graded, so a doctor needs to judge those.',
        'Symptoms are worth a doctor’s time, whatever the tests show.',
      ],
      markers: data.markers,
    };
  }
  return {
    paragraphs: [
      `${getPossessive(data)} ${formatMarkerNames([worstMarker])} (**${formatMeasurement(worstMarker)}** on ${formatDate(worstMarker.reportDate, data)}) is the first result to raise.`,
      getBuiltInExplanation(worstMarker).seeDoctor,
      otherMarkers.length > 0 &&
        `Mention ${formatMarkerNames(otherMarkers)} at the same visit. One test is not a diagnosis.`,
    ],
    markers: findings,
  };
}

export function describeNextCheckup(data: AnswerData): string {
  const date = data.member.nextCheckupDate;
  if (date === null) {
    return 'No checkup date is set. Ask the doctor when to test again, and set the date on the dashboard for a reminder.';
  }
  return `The next checkup ${date < data.today ? 'was due on' : 'is set for'} **${formatDate(date, data)}**.`;
}

export function answerWithNextSteps(data: AnswerData): Answer {
  const { markers, vitality, units } = data;
  const findings = listFindings(markers);
  const [worstMarker] = findings;
  const doctorMarkers = findings.filter((marker) => marker === worstMarker || isUrgent(marker));
  const lifestyleMarkers = findings.some(isCritical)
    ? []
    : selectWorstOfEachPanel(markers.filter(isActionable)).slice(0, MAX_LIFESTYLE_STEP_COUNT);
  const steps = [
    worstMarker &&
      `**Start with ${formatMarkerNames(doctorMarkers)}.** ${getBuiltInExplanation(worstMarker).seeDoctor}`,
    ...lifestyleMarkers.map(
      (marker) => `**For ${formatMarkerNames([marker])}:** ${getBuiltInExplanation(marker).lifestyle}`,
    ),
    `**Habits:** ${vitality ? composeAdvice(vitality, markers, units) : 'Fill in the daily log for a few days to see where there is room.'}`,
    markers.length === 0 ? `**Results:** ${describeMissingReport(data)}` : describeNextCheckup(data),
  ];
  return {
    paragraphs: [formatBulletList(`Next steps for ${getMemberName(data)}, most important first:`, steps)],
    markers: [...doctorMarkers, ...lifestyleMarkers],
    sources: vitality ? [HABITS_SOURCE] : [],
  };
}
