import { findDefinition } from '@/domain/catalog/catalog';
import { convertForComparison, selectUnitEntry } from '@/domain/catalog/conversion';
import type { Limit } from '@/domain/catalog/definition';
import { compareMeasurement, type Direction, type Grade, type Measurement } from './grade';

export type Urgency = 'none' | 'consultation_required' | 'critical';

interface LimitInput extends Measurement {
  code: string;
  unit: string;
  isChild: boolean;
}

interface UrgencyInput extends LimitInput {
  grade: Grade | null;
  direction: Direction | null;
  isInfant: boolean;
}

/** The results of `compareMeasurement` that satisfy each operator. */
const OPERATOR_SIGNS: Record<Limit['operator'], number[]> = { '<': [-1], '<=': [-1, 0], '>=': [0, 1] };

export function getHighestUrgency(urgencies: Urgency[]): Urgency {
  if (urgencies.includes('critical')) return 'critical';
  return urgencies.includes('consultation_required') ? 'consultation_required' : 'none';
}

function isLimitReached(limit: Limit, { code, value, comparator, unit, isChild }: LimitInput): boolean {
  if (limit.ageGroup === (isChild ? 'adult' : 'child')) return false;

  const threshold = selectUnitEntry(code, limit.threshold, unit);
  if (threshold === null) return false;
  const convertedValue = convertForComparison(code, value, unit, threshold.unit);
  if (convertedValue === null) return false;

  const sign = compareMeasurement({ value: convertedValue, comparator }, threshold.entry);
  return OPERATOR_SIGNS[limit.operator].includes(sign);
}

function getLimitDirection(limit: Limit): Direction {
  return limit.operator === '>=' ? 'high' : 'low';
}

/** Returns the side on which `value` is critical for an adult, or null when it is not. */
export function findCriticalDirection(code: string, value: number, unit: string): Direction | null {
  const input = { code, value, unit, comparator: null, isChild: false };
  const limit = findDefinition(code)?.criticalLimits?.find((candidate) => isLimitReached(candidate, input));
  return limit ? getLimitDirection(limit) : null;
}

/** Returns how soon a numeric result needs a doctor. An in-range or ungraded value can reach a limit too. */
export function computeUrgency(input: UrgencyInput): { urgency: Urgency; limitDirection: Direction | null } {
  const definition = findDefinition(input.code);
  const criticalLimit = definition?.criticalLimits?.find((limit) => isLimitReached(limit, input));
  if (criticalLimit) return { urgency: 'critical', limitDirection: getLimitDirection(criticalLimit) };

  const consultationLimit = definition?.consultationLimits?.find((limit) => isLimitReached(limit, input));
  if (consultationLimit) {
    return { urgency: 'consultation_required', limitDirection: getLimitDirection(consultationLimit) };
  }

  const requiresConsultation =
    input.grade === 'severe' ||
    (input.isInfant && input.direction !== null) ||
    (definition?.requiresConsultationAboveRange && input.direction === 'high');
  return { urgency: requiresConsultation ? 'consultation_required' : 'none', limitDirection: null };
}
