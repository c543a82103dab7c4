import { isCritical } from '@/domain/lab/attention';
import { formatFixed } from '@/format/numbers';

import { joinSentences } from '@/format/text';
import { computeBmiContribution } from '@/domain/bioAge/contributions';
import { isFluidSensitive } from '@/domain/habits/advice';
import { formatHabitValue } from '@/domain/habits/bodyUnits';
import { HABIT_FIELDS, type GoalHabit, type Habit } from '@/domain/habits/habit';
import { computeHabitTrend, type HabitTrend } from '@/domain/coach/coachData';
import { BMI_SOURCE, type Answer, type AnswerData } from './answer';
import { formatDate, getMemberName, getPossessive } from './wording';

// In metric units. A smaller difference is day-to-day noise.
const MIN_DIFFERENCES: Record<Habit, number> = { sleep: 0.25, water: 100, steps: 300, weight: 0.3 };
// Recommended sleep is a band around the goal, so only a larger excess gets advice.
const MAX_SLEEP_EXCESS_HOURS = 1.5;
const POOR_SLEEP_PATTERN = /\b(cant|cannot|wont|trouble|insomnia|badly|poorly|sleep better|wak(e|es|ing) up)\b/;
const HEALTHY_BMI = { low: 18.5, high: 24.9 };

const TIPS: Record<GoalHabit, { adult: string; child: string }> = {
  sleep: {
    adult:
      'Move bedtime 15 minutes earlier for a week, get up at the same time each day, and have no caffeine after lunch.',
    child:
      'Keep the same calm bedtime routine every night, start it 15 minutes earlier, and leave screens outside the bedroom.',
  },
  water: {
    adult:
      'A glass with every meal and a bottle within reach add up quickly. Any fluid limit from a doctor comes first.',
    child: 'Offer water with every meal and snack, and keep a cup within reach.',
  },
  steps: {
    adult:
      'A 10-minute walk after one meal adds about 1,000 steps. Build up week by week, and stop with pain or dizziness.',
    child: 'Outdoor play and walking part of the way to school are the easiest ways to add steps.',
  },
};

function describeTrend(habit: Habit, { average, previousAverage }: HabitTrend, { units }: AnswerData): string | null {
  if (average === null || previousAverage === null) return null;
  const difference = average - previousAverage;
  const subject = habit === 'weight' ? 'The 7-day average' : 'That';
  if (Math.abs(difference) < MIN_DIFFERENCES[habit]) return `${subject} is about the same as the week before.`;
  return `${subject} is ${difference > 0 ? 'up' : 'down'} from ${formatHabitValue(habit, previousAverage, units)} the week before.`;
}

function describeGoalProgress(habit: GoalHabit, average: number, goal: number | null, { units }: AnswerData): string {
  if (goal === null) return '';
  const goalText = `the goal of ${formatHabitValue(habit, goal, units)}`;
  if (Math.abs(average - goal) < MIN_DIFFERENCES[habit]) return `, right around ${goalText}`;
  return `, ${average < goal ? 'under' : 'over'} ${goalText}`;
}

function describeAverage(habit: GoalHabit, { average, goal }: HabitTrend, data: AnswerData): string {
  if (average === null) return `Nothing is logged under ${habit} for ${getMemberName(data)} in the last 7 days.`;
  const noun = habit === 'steps' ? 'activity' : habit;
  const value = formatHabitValue(habit, average, data.units);
  const period = habit === 'sleep' ? 'night' : 'day';
  const progress = describeGoalProgress(habit, average, goal, data);
  return `${getPossessive(data)} ${noun} averaged **${value}** a ${period} over the last 7 days${progress}.`;
}

function describeLastLog(habit: GoalHabit, data: AnswerData): string | null {
  const [lastLog] = data.logs
    .filter((log) => log[HABIT_FIELDS[habit]] !== null)
    .sort((first, second) => second.date.localeCompare(first.date));
  if (!lastLog) return null;
  const value = formatHabitValue(habit, lastLog[HABIT_FIELDS[habit]] ?? 0, data.units);
  return `The last log, on ${formatDate(lastLog.date, data)}, was ${value}.`;
}

function composeHabitAdvice(habit: GoalHabit, { average, goal }: HabitTrend, data: AnswerData): string | null {
  if (habit === 'water' && data.ageYears < 1) {
    return 'A baby under 1 gets fluid from breast milk or formula. Ask a doctor before giving water.';
  }
  if (goal === null) return `There is no ${habit} goal for ${getMemberName(data)}, so I give no advice on it.`;
  if (habit === 'water' && isFluidSensitive(data.markers)) {
    return 'A kidney or sodium result needs a doctor, so ask how much to drink before changing anything.';
  }
  if (habit === 'sleep' && POOR_SLEEP_PATTERN.test(data.normalizedQuestion)) {
    return 'A fixed wake-up time, morning daylight, a cool dark room and no screens in the last hour all help. See a doctor if poor sleep lasts for weeks or comes with loud snoring.';
  }
  if (average === null) {
    return `The goal is ${formatHabitValue(habit, goal, data.units)}. Log a few days and I can compare.`;
  }
  if (habit === 'sleep' && average > goal + MAX_SLEEP_EXCESS_HOURS) {
    return 'A regular wake-up time helps. Long sleep that does not refresh is worth telling a doctor about.';
  }
  if (average > goal - MIN_DIFFERENCES[habit]) return 'Keep the same routine.';
  return data.markers.some(isCritical)
    ? 'Get medical advice about the latest results before changing this.'
    : TIPS[habit][data.isChild ? 'child' : 'adult'];
}

function answerAboutGoalHabit(habit: GoalHabit, data: AnswerData): Answer {
  const trend = computeHabitTrend(data, habit);
  return {
    paragraphs: [
      joinSentences(
        describeAverage(habit, trend, data),
        describeTrend(habit, trend, data),
        describeLastLog(habit, data),
      ),
      composeHabitAdvice(habit, trend, data),
    ],
    sources: [`7-day ${habit}`],
  };
}

function describeBmi({ isChild, member, latestWeight, markers }: AnswerData): string | null {
  if (isChild) {
    return 'A child’s weight is judged on growth charts, not by adult BMI. Ask a doctor before changing what a child eats.';
  }
  const { source } = computeBmiContribution(
    member.heightCm,
    latestWeight,
    markers.find(({ code }) => code === 'bmi'),
  );
  if (source.kind !== 'bmi') return member.heightCm === null ? 'Add a height to the profile to get a BMI.' : null;

  const bmi = `BMI is **${formatFixed(source.value, 1)}**`;
  const range = `the usual healthy range (${formatFixed(HEALTHY_BMI.low, 1)}–${formatFixed(HEALTHY_BMI.high, 1)})`;
  if (source.value < HEALTHY_BMI.low) {
    return `${bmi}, below ${range}. That is worth raising with a doctor, above all if the weight came off by itself.`;
  }
  if (source.value <= HEALTHY_BMI.high) return `${bmi}, within ${range}.`;
  return `${bmi}, above ${range}. Smaller portions and fewer sweet drinks are a steady start. BMI does not apply in pregnancy, and cannot tell muscle from fat.`;
}

function answerAboutWeight(data: AnswerData): Answer {
  const { latestWeight, units } = data;
  const summary = latestWeight
    ? `${getPossessive(data)} weight was **${formatHabitValue('weight', latestWeight.weightKg, units)}** on ${formatDate(latestWeight.date, data)}.`
    : `No weight is logged for ${getMemberName(data)}. You can add it in the daily log.`;
  return {
    paragraphs: [
      joinSentences(summary, describeTrend('weight', computeHabitTrend(data, 'weight'), data)),
      describeBmi(data),
    ],
    sources: [BMI_SOURCE],
  };
}

export function answerAboutHabit(habit: Habit, data: AnswerData): Answer {
  return habit === 'weight' ? answerAboutWeight(data) : answerAboutGoalHabit(habit, data);
}
