import { addMonths, startOfMonth } from 'date-fns';

import { countDaysBetween, getWindowStart, listDatesEndingOn, parseLocalDate, toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import { computeHabitAverage, HABIT_FIELDS, type Habit, type HabitLog } from './habit';

export type ChartPeriod = 'week' | 'month' | 'year';

/** A null value is a gap in the chart. */
export interface HabitPoint {
  date: LocalDate;
  value: number | null;
}

const MONTHS_PER_YEAR = 12;
const PERIOD_DAY_COUNTS = { week: 7, month: 30 };

function getMonthStart(date: LocalDate, monthOffset: number): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(date)), monthOffset));
}

/** A year is the current calendar month and the eleven before it. */
export function getPeriodStart(period: ChartPeriod, today: LocalDate): LocalDate {
  if (period === 'year') return getMonthStart(today, 1 - MONTHS_PER_YEAR);
  return getWindowStart(today, PERIOD_DAY_COUNTS[period]);
}

/** Returns one point a day for a week or a month, and one monthly average for a year. */
export function buildHabitSeries(logs: HabitLog[], habit: Habit, period: ChartPeriod, today: LocalDate): HabitPoint[] {
  const firstDate = getPeriodStart(period, today);
  if (period === 'year') {
    return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
      const date = getMonthStart(firstDate, monthIndex);
      const monthLogs = logs.filter((log) => log.date.slice(0, 7) === date.slice(0, 7));
      return { date, value: computeHabitAverage(monthLogs, habit) };
    });
  }
  const valuesByDate = new Map(logs.map((log) => [log.date, log[HABIT_FIELDS[habit]]]));
  const dates = listDatesEndingOn(today, countDaysBetween(firstDate, today) + 1);
  return dates.map((date) => ({ date, value: valuesByDate.get(date) ?? null }));
}
