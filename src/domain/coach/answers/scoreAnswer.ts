import { formatFixed, formatSigned } from '@/format/numbers';
import { formatCount, formatList } from '@/format/text';

import { MIN_LOGGED_DAY_COUNT, type Contribution } from '@/domain/bioAge/contributions';
import { composeAdvice } from '@/domain/habits/advice';
import { formatHabitValue } from '@/domain/habits/bodyUnits';
import { HABIT_LABELS } from '@/domain/habits/habit';
import type { VitalityPart } from '@/domain/habits/vitality';
import { getBuiltInExplanation } from '@/domain/lab/explanation';
import { BMI_SOURCE, formatBulletList, HABITS_SOURCE, type Answer, type AnswerData } from './answer';
import { formatMarkerNames, getMemberName, getPossessive } from './wording';

function describePart({ name, value, points, maxPoints }: VitalityPart, { units }: AnswerData): string {
  const formatValue = (amount: number): string =>
    name === 'streak' ? formatCount(amount, 'day') : formatHabitValue(name, amount, units);
  return `${HABIT_LABELS[name]}: ${Math.round(points)} of ${Math.round(maxPoints)} points (${value === null ? 'not logged' : formatValue(value)})`;
}

export function answerAboutVitality(data: AnswerData): Answer {
  const { vitality, markers, units } = data;
  if (data.ageYears < 1) return { paragraphs: ['There is no Vitality Score for a baby under 1.'] };
  if (!vitality) {
    return {
      paragraphs: [
        `The Vitality Score rates the last 7 days of sleep, water, steps and logging, out of 100. Nothing is logged for ${getMemberName(data)} in that time, and one log is enough to start.`,
      ],
    };
  }
  return {
    paragraphs: [
      formatBulletList(
        `${getPossessive(data)} Vitality Score is **${vitality.score} of 100**. It rates the last 7 days against the daily goals.`,
        vitality.parts.map((part) => describePart(part, data)),
      ),
      composeAdvice(vitality, markers, units),
    ],
    sources: [HABITS_SOURCE],
  };
}

function composeBioAgeAdvice(
  largestContribution: Contribution | undefined,
  { vitality, markers, units }: AnswerData,
): string | null {
  if (largestContribution?.source.kind === 'lab' && largestContribution.years > 0) {
    const { decisiveMarker } = largestContribution.source;
    return `The most to gain is in ${formatMarkerNames([decisiveMarker])}. ${getBuiltInExplanation(decisiveMarker).lifestyle}`;
  }
  return vitality && composeAdvice(vitality, markers, units);
}

export function answerAboutBioAge(data: AnswerData): Answer {
  const { bioAge } = data;
  if (bioAge.status === 'child') {
    return { paragraphs: ['Biological age is only estimated for adults, because it uses adult ranges.'] };
  }
  if (bioAge.status === 'insufficient_data') {
    return {
      paragraphs: [
        `There is no biological age for ${getMemberName(data)} yet. It needs a saved report, or ${MIN_LOGGED_DAY_COUNT} logs in the last 7 days.`,
      ],
    };
  }

  const { deltaYears, chronoAge } = bioAge;
  const comparison =
    deltaYears === 0
      ? 'the same as'
      : `${formatFixed(Math.abs(deltaYears), 1)} years ${deltaYears > 0 ? 'above' : 'below'}`;
  const contributions = [...bioAge.contributions].sort((first, second) => second.years - first.years);
  const lines = [
    ...contributions,
    ...bioAge.adjustments.map(({ years }) => ({ label: 'Limit of the estimate', years })),
  ]
    .filter(({ years }) => years !== 0)
    .map(({ label, years }) => `• ${label}: ${formatSigned(years)}`);
  const missingLabels = contributions.filter(({ source }) => source.kind === 'missing').map(({ label }) => label);
  return {
    paragraphs: [
      `${getPossessive(data)} biological age is **${formatFixed(bioAge.bioAge, 1)}**, which is ${comparison} the actual age of ${formatFixed(chronoAge, 1)}. It is an estimate from a points system, not a measurement.`,
      lines.length > 0 && ['Years added or taken off:', ...lines].join('\n'),
      missingLabels.length > 0 && `Not counted: ${formatList(missingLabels)}.`,
      composeBioAgeAdvice(contributions[0], data),
    ],
    markers: contributions.flatMap(({ source }) => (source.kind === 'lab' ? source.markers : [])),
    sources: [HABITS_SOURCE, BMI_SOURCE],
  };
}
