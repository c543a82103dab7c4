import { BLOOD_PRESSURE_CODES } from '@/domain/catalog/catalog';
import { BLANK_MEASUREMENT } from '@/domain/records';
import { formatMarkerValue, formatMeasurement } from '@/format/markers';

import { joinSentences } from '@/format/text';
import { assessMarker, type Assessment } from '@/domain/lab/assessment';
import { getBuiltInExplanation } from '@/domain/lab/explanation';
import { GRADES } from '@/domain/lab/grade';
import { getHighestUrgency } from '@/domain/lab/urgency';
import type { TrackedMarker } from '@/domain/lab/tracking';
import type { Answer, AnswerData } from './answer';
import { describePosition, describePositionWithRange, formatDate, getPossessive } from './wording';

const CHILD_NOTE = 'A child’s range depends on age and height, so a doctor needs to judge it.';
const CRITICAL_ADVICE = [
  'Measure it again now. If it is still at this level, **get medical advice now**.',
  'Call emergency services for chest pain, breathlessness, sudden weakness or trouble speaking.',
];

function describePair(systolicPosition: string, diastolicPosition: string): string {
  return `The top number is ${systolicPosition}, and the bottom number is ${diastolicPosition}.`;
}

/** Describes the systolic and diastolic value of one reading together. Returns '' when `markers` holds no such pair. */
export function describeBloodPressure(markers: TrackedMarker[], data: AnswerData): string {
  const [systolic, diastolic] = BLOOD_PRESSURE_CODES.map((code) => markers.find((marker) => marker.code === code));
  if (!systolic || !diastolic || systolic.reportId !== diastolic.reportId) return '';

  const position = describePosition(systolic.assessment);
  const reading = `**${formatMarkerValue(systolic)}/${formatMeasurement(diastolic)}** on ${formatDate(systolic.reportDate, data)}`;
  const { previous: previousSystolic } = systolic.change;
  const { previous: previousDiastolic } = diastolic.change;
  return joinSentences(
    position === describePosition(diastolic.assessment)
      ? `${getPossessive(data)} blood pressure was ${reading}, which is ${position}.`
      : `${getPossessive(data)} blood pressure was ${reading}. ${describePair(describePositionWithRange(systolic), describePositionWithRange(diastolic))}`,
    systolic.assessment.ungradedReason === 'child' && CHILD_NOTE,
    previousSystolic &&
      previousSystolic.reportId === previousDiastolic?.reportId &&
      `The reading before was ${formatMarkerValue(previousSystolic)}/${formatMarkerValue(previousDiastolic)}, on ${formatDate(previousSystolic.reportDate, data)}.`,
  );
}

/** Grades a reading that is typed in the question, so that it is never answered with an older, saved one. */
export function answerTypedBloodPressure(values: number[], data: AnswerData): Answer {
  const results = BLOOD_PRESSURE_CODES.map((code, index) => ({
    code,
    textValue: null,
    reportKind: 'home_reading' as const,
    assessment: assessMarker(
      { ...BLANK_MEASUREMENT, code, value: values[index] ?? null, unit: 'mmHg' },
      data.member,
      data.today,
    ),
  }));
  const urgency = getHighestUrgency(results.map(({ assessment }) => assessment.urgency));
  const getGradeIndex = ({ grade }: Assessment): number => GRADES.indexOf(grade ?? 'normal');
  const [worstResult] = results
    .filter(({ assessment }) => assessment.urgency === urgency && (urgency !== 'none' || getGradeIndex(assessment) > 0))
    .sort((first, second) => getGradeIndex(second.assessment) - getGradeIndex(first.assessment));
  const explanation = worstResult && getBuiltInExplanation(worstResult);
  const [systolicPosition = '', diastolicPosition = ''] = results.map(({ assessment }) => describePosition(assessment));
  const reading = `**${values.join('/')} mmHg**`;
  return {
    paragraphs: [
      systolicPosition === diastolicPosition
        ? `A blood pressure of ${reading} is ${systolicPosition}.`
        : `That is a blood pressure of ${reading}. ${describePair(systolicPosition, diastolicPosition)}`,
      data.isChild && CHILD_NOTE,
      ...(urgency === 'critical' ? CRITICAL_ADVICE : [explanation?.lifestyle, explanation?.seeDoctor]),
      'A number in a question is not saved. To keep it, add it as a home reading from the dashboard.',
    ],
    sources: ['The reading in the question'],
  };
}
