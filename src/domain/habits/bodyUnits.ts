import { formatFixed } from '@/format/numbers';

import type { Habit } from './habit';

export interface BodyUnits {
  weightUnit: 'kg' | 'lb';
  volumeUnit: 'ml' | 'floz';
  heightUnit: 'cm' | 'ftin';
}

/** The unit in which a metric quantity is displayed and typed. */
export interface DisplayUnit {
  symbol: string;
  /** The metric value of one display unit. */
  metricFactor: number;
  /** The number of digits after the decimal separator in labels, in text fields and in the stored metric value. */
  fractionDigits: { label: number; input: number; stored: number };
  stepSize: number;
}

export const DISPLAY_UNITS = {
  hours: { symbol: 'h', metricFactor: 1, fractionDigits: { label: 1, input: 2, stored: 2 }, stepSize: 0.5 },
  steps: { symbol: '', metricFactor: 1, fractionDigits: { label: 0, input: 0, stored: 0 }, stepSize: 500 },
  ml: { symbol: 'ml', metricFactor: 1, fractionDigits: { label: 0, input: 0, stored: 0 }, stepSize: 100 },
  floz: {
    symbol: 'fl oz',
    metricFactor: 29.5735295625,
    fractionDigits: { label: 0, input: 1, stored: 0 },
    stepSize: 4,
  },
  kg: { symbol: 'kg', metricFactor: 1, fractionDigits: { label: 1, input: 2, stored: 2 }, stepSize: 0.1 },
  lb: { symbol: 'lb', metricFactor: 0.45359237, fractionDigits: { label: 1, input: 1, stored: 2 }, stepSize: 0.2 },
  cm: { symbol: 'cm', metricFactor: 1, fractionDigits: { label: 0, input: 1, stored: 1 }, stepSize: 1 },
  inches: { symbol: 'in', metricFactor: 2.54, fractionDigits: { label: 0, input: 1, stored: 1 }, stepSize: 1 },
} satisfies Record<string, DisplayUnit>;

export function getHabitUnit(habit: Habit, units: BodyUnits): DisplayUnit {
  const unitNames = { sleep: 'hours', water: units.volumeUnit, steps: 'steps', weight: units.weightUnit } as const;
  return DISPLAY_UNITS[unitNames[habit]];
}

/** Formats `metricValue` in the user's unit, without the symbol: "1,750". */
export function formatHabitNumber(habit: Habit, metricValue: number, units: BodyUnits): string {
  const { metricFactor, fractionDigits } = getHabitUnit(habit, units);
  return formatFixed(metricValue / metricFactor, fractionDigits.label);
}

/** Formats `metricValue` in the user's unit: "1,750 ml", "6,500 steps". */
export function formatHabitValue(habit: Habit, metricValue: number, units: BodyUnits): string {
  return `${formatHabitNumber(habit, metricValue, units)} ${getHabitUnit(habit, units).symbol || 'steps'}`;
}
