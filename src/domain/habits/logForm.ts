import { z } from 'zod';

import { dailyLogSchema } from '@/domain/records';
import { getHabitUnit, type BodyUnits } from './bodyUnits';
import { HABIT_FIELDS, type Habit, type HabitValues } from './habit';
import {
  addToQuantityText,
  createQuantityField,
  createQuantitySchema,
  formatQuantityText,
  type QuantityField,
} from './quantityField';

export type LogFields = Record<Habit, QuantityField>;
export type LogTexts = Record<Habit, string>;

/** The one-tap water amounts, in the display unit. */
export const WATER_PRESETS: Record<BodyUnits['volumeUnit'], number[]> = { ml: [250, 500, 750], floz: [8, 16, 24] };

function mapHabits<Value>(getValue: (habit: Habit) => Value): Record<Habit, Value> {
  return { sleep: getValue('sleep'), water: getValue('water'), steps: getValue('steps'), weight: getValue('weight') };
}

export function createLogFields(initialValues: HabitValues | null, units: BodyUnits): LogFields {
  return mapHabits((habit) => {
    const fieldName = HABIT_FIELDS[habit];
    const initialValue = initialValues?.[fieldName] ?? null;
    return createQuantityField(getHabitUnit(habit, units), dailyLogSchema.shape[fieldName], initialValue);
  });
}

export function formatInitialTexts(fields: LogFields): LogTexts {
  return mapHabits((habit) => formatQuantityText(fields[habit].initialValue, fields[habit].unit));
}

export function createLogSchema(fields: LogFields): z.ZodType<HabitValues, LogTexts> {
  return z
    .object(mapHabits((habit) => createQuantitySchema(fields[habit])))
    .transform(({ sleep, water, steps, weight }) => ({ sleepHours: sleep, waterMl: water, steps, weightKg: weight }));
}

export function hasAnyValue(values: HabitValues): boolean {
  return Object.values(HABIT_FIELDS).some((fieldName) => values[fieldName] !== null);
}

/** Returns the metric value at which a blank stepper starts, or null for a habit that counts up from zero. */
function getStartValue(habit: Habit, ageYears: number): number | null {
  if (habit === 'sleep') return 7;
  // 3 × age + 7 is a common estimate of a child's weight in kilograms.
  return habit === 'weight' ? Math.min(70, 3 * ageYears + 7) : null;
}

export function stepHabitText(
  habit: Habit,
  text: string,
  direction: 1 | -1,
  field: QuantityField,
  ageYears: number,
): string {
  const startValue = getStartValue(habit, ageYears);
  if (text.trim() === '' && startValue !== null) return formatQuantityText(startValue, field.unit);
  return addToQuantityText(text, direction * field.unit.stepSize, field);
}
