import { isCritical } from '@/domain/lab/attention';
import { formatCount } from '@/format/text';

import type { AssessedMarker } from '@/domain/lab/assessment';
import { formatHabitNumber, formatHabitValue, type BodyUnits } from './bodyUnits';
import type { Vitality, VitalityPart } from './vitality';

const MAX_SUGGESTED_STEP_INCREASE = 1000;
const STEPS_PER_MINUTE = 100;
/** With an urgent result for one of these codes, drinking more can be harmful. */
const FLUID_SENSITIVE_CODES = new Set(['egfr', 'creatinine', 'sodium']);

/** Water lowers sodium further, so any low sodium counts. */
export function isFluidSensitive(latestMarkers: AssessedMarker[]): boolean {
  return latestMarkers.some(
    ({ code, assessment }) =>
      (FLUID_SENSITIVE_CODES.has(code) && assessment.urgency !== 'none') ||
      (code === 'sodium' && assessment.direction === 'low'),
  );
}

export function countMissingPoints(part: VitalityPart): number {
  return part.maxPoints - part.points;
}

/** Returns the part with the most points to gain, or null when no part that is safe to advise on lacks a whole point. */
export function findWeakestPart(vitality: Vitality, latestMarkers: AssessedMarker[]): VitalityPart | null {
  const [weakestPart] = vitality.parts
    .filter((part) => countMissingPoints(part) >= 1 && !(part.name === 'water' && isFluidSensitive(latestMarkers)))
    .sort((first, second) => countMissingPoints(second) - countMissingPoints(first));
  return weakestPart ?? null;
}

function formatPoints(points: number): string {
  return formatCount(Math.max(1, Math.round(points)), 'point');
}

function describeImprovement(part: VitalityPart, units: BodyUnits): string {
  const { name, value, goal } = part;
  const missingPoints = formatPoints(countMissingPoints(part));
  if (value === null) return `Nothing is logged for ${name} in the last 7 days. It is worth up to ${missingPoints}.`;
  if (name === 'streak') {
    const remainingDays = formatCount(goal - value, value === 0 ? 'day' : 'more day');
    return `Logging ${remainingDays} without a gap would complete the streak and add ${missingPoints}.`;
  }

  const average = formatHabitValue(name, value, units);
  if (name === 'sleep') {
    const [comparison, action] = value < goal ? ['under', 'An earlier bedtime'] : ['over', 'A regular wake-up time'];
    return `Sleep averages ${average}, ${comparison} the ${formatHabitValue(name, goal, units)} goal. ${action} could add ${missingPoints}.`;
  }
  if (name === 'water') {
    return `Water averages ${average} a day. Another ${formatHabitValue(name, goal - value, units)} would reach the goal and add ${missingPoints}.`;
  }
  const minuteCount = Math.ceil(Math.min(goal - value, MAX_SUGGESTED_STEP_INCREASE) / STEPS_PER_MINUTE);
  const gainedPoints = (Math.min(goal - value, minuteCount * STEPS_PER_MINUTE) / goal) * part.maxPoints;
  return `Steps average ${formatHabitNumber(name, value, units)} a day. Walking ${formatCount(minuteCount, 'minute')} more each day would add about ${formatPoints(gainedPoints)}.`;
}

/** Returns one line of advice from a member's own numbers. */
export function composeAdvice(vitality: Vitality, latestMarkers: AssessedMarker[], units: BodyUnits): string {
  const hasOpenCriticalResult = latestMarkers.some((marker) => isCritical(marker) && marker.acknowledgedAt === null);
  if (hasOpenCriticalResult) return 'Get medical advice about the latest results before changing any habits.';

  const weakestPart = findWeakestPart(vitality, latestMarkers);
  if (weakestPart) return describeImprovement(weakestPart, units);
  return `A score of ${vitality.score} with a full streak. Keep the same routine.`;
}
