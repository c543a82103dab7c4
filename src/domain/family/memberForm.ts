import { z } from 'zod';

import { computeAgeYears } from '@/domain/dates';
import { getHabitUnit, type BodyUnits } from '@/domain/habits/bodyUnits';
import { ADULT_GOALS, getDefaultGoals, type Goals } from '@/domain/habits/goals';
import type { GoalHabit } from '@/domain/habits/habit';
import { createQuantityField, createQuantitySchema, formatQuantityText } from '@/domain/habits/quantityField';
import { memberSchema, type LocalDate, type Member, type MemberColor } from '@/domain/records';
import { createHeightSchema, formatHeightTexts, type HeightTexts } from './heightField';
import { createProfileSchema } from './profileForm';

export const GOAL_FIELDS = { sleep: 'sleepGoalHours', water: 'waterGoalMl', steps: 'stepsGoal' } as const;

type GoalTexts = Record<(typeof GOAL_FIELDS)[GoalHabit], string>;

export type MemberFields = Omit<Member, 'id' | 'createdAt' | 'nextCheckupDate' | 'doctorQuestions'>;
export type MemberFormValues = Omit<MemberFields, 'heightCm' | keyof GoalTexts> & GoalTexts & { heightCm: HeightTexts };

/** Returns the colour that the fewest of `members` have. */
export function suggestColor(members: Pick<Member, 'color'>[]): MemberColor {
  const countUses = (color: MemberColor): number => members.filter((member) => member.color === color).length;
  return memberSchema.shape.color.options.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** Returns the adult goals while `birthDate` is blank. */
export function getFormDefaultGoals(birthDate: LocalDate, today: LocalDate): Goals {
  return birthDate === '' ? ADULT_GOALS : getDefaultGoals(computeAgeYears(birthDate, today));
}

function formatGoalTexts(member: Partial<Member>, units: BodyUnits): GoalTexts {
  const formatGoal = (habit: GoalHabit): string =>
    formatQuantityText(member[GOAL_FIELDS[habit]] ?? null, getHabitUnit(habit, units));
  return { sleepGoalHours: formatGoal('sleep'), waterGoalMl: formatGoal('water'), stepsGoal: formatGoal('steps') };
}

export function createMemberFormValues(member: Partial<Member>, units: BodyUnits): Partial<MemberFormValues> {
  const {
    name = '',
    birthDate = '',
    sex,
    relation,
    color,
    heightCm = null,
    hasWaterGoal = true,
    hasStepsGoal = true,
  } = member;
  return {
    name,
    birthDate,
    sex,
    relation,
    color,
    hasWaterGoal,
    hasStepsGoal,
    heightCm: formatHeightTexts(heightCm),
    ...formatGoalTexts(member, units),
  };
}

/** A hidden goal field keeps its stored value, so that an error which cannot be seen never blocks saving. */
function resetHiddenGoals(values: MemberFormValues, storedTexts: GoalTexts, today: LocalDate): MemberFormValues {
  const { sleep, water, steps } = getFormDefaultGoals(values.birthDate, today);
  return {
    ...values,
    sleepGoalHours: sleep !== null ? values.sleepGoalHours : storedTexts.sleepGoalHours,
    waterGoalMl: water !== null && values.hasWaterGoal ? values.waterGoalMl : storedTexts.waterGoalMl,
    stepsGoal: steps !== null && values.hasStepsGoal ? values.stepsGoal : storedTexts.stepsGoal,
  };
}

export function createMemberFormSchema(
  member: Partial<Member>,
  units: BodyUnits,
  today: LocalDate,
): z.ZodType<MemberFields, MemberFormValues> {
  const { shape } = memberSchema;
  function createGoalSchema(habit: GoalHabit): z.ZodType<number | null, string> {
    const fieldName = GOAL_FIELDS[habit];
    return createQuantitySchema(
      createQuantityField(getHabitUnit(habit, units), shape[fieldName], member[fieldName] ?? null),
    );
  }
  const fieldsSchema = createProfileSchema(today).extend({
    relation: z.enum(shape.relation.options, 'Choose a relation.'),
    heightCm: createHeightSchema(units.heightUnit, member.heightCm ?? null),
    color: shape.color,
    sleepGoalHours: createGoalSchema('sleep'),
    waterGoalMl: createGoalSchema('water'),
    stepsGoal: createGoalSchema('steps'),
    hasWaterGoal: shape.hasWaterGoal,
    hasStepsGoal: shape.hasStepsGoal,
  });
  return z
    .custom<MemberFormValues>()
    .transform((values) => resetHiddenGoals(values, formatGoalTexts(member, units), today))
    .pipe(fieldsSchema);
}
