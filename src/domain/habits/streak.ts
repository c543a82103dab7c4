import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

/** Counts the consecutive logged dates that end with `today`, or with yesterday while `today` has no log. */
export function countStreakDays(logs: { date: LocalDate }[], today: LocalDate): number {
  const loggedDates = new Set(logs.map((log) => log.date));
  const lastDate = loggedDates.has(today) ? today : shiftDate(today, -1);
  let dayCount = 0;
  while (loggedDates.has(shiftDate(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}
