import { roundToDecimals } from '@/domain/arithmetic';
import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

import type { LogSeed } from './seed';

export interface HabitProfile {
  dayCount: number;
  /** The unlogged days of the last two weeks, as offsets before today. Older gaps are generated. */
  skippedDayOffsets: number[];
  sleepHours: number;
  waterMl: number;
  steps: number;
  weightKg: number;
  dailyWeightChangeKg: number;
}

const RECENT_DAY_COUNT = 14;
const GAP_THRESHOLD = 0.75;

/** Returns a repeatable pseudo-random number from -1 to 1. */
function getNoise(dayOffset: number, seed: number): number {
  return (Math.sin(dayOffset * 12.9898 + seed) * 43758.5453) % 1;
}

export function createSampleLogs(today: LocalDate, profile: HabitProfile): LogSeed[] {
  const { dayCount, skippedDayOffsets, sleepHours, waterMl, steps, weightKg, dailyWeightChangeKg } = profile;
  return Array.from({ length: dayCount }, (_, dayOffset) => dayOffset)
    .filter((dayOffset) => !skippedDayOffsets.includes(dayOffset))
    .filter((dayOffset) => dayOffset < RECENT_DAY_COUNT || getNoise(dayOffset, dayCount) < GAP_THRESHOLD)
    .map((dayOffset) => ({
      date: shiftDate(today, -dayOffset),
      sleepHours: Math.round((sleepHours + getNoise(dayOffset, sleepHours)) * 2) / 2,
      waterMl: Math.round((waterMl * (1 + 0.3 * getNoise(dayOffset, waterMl))) / 50) * 50,
      steps: roundToDecimals(steps * (1 + 0.4 * getNoise(dayOffset, steps)), -2),
      weightKg: roundToDecimals(weightKg - dailyWeightChangeKg * dayOffset + 0.15 * Math.sin(dayOffset / 2), 1),
    }));
}
