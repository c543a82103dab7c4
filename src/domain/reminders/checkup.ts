import { countDaysBetween } from '@/domain/dates';
import type { LocalDate, Member } from '@/domain/records';
import { formatCount } from '@/format/text';

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30.44;
const MAX_DAY_COUNT_IN_DAYS = 20;
const MAX_DAY_COUNT_IN_WEEKS = 58;

export function isCheckupDue({ nextCheckupDate }: Pick<Member, 'nextCheckupDate'>, today: LocalDate): boolean {
  return nextCheckupDate !== null && nextCheckupDate <= today;
}

function formatDuration(dayCount: number): string {
  if (dayCount <= MAX_DAY_COUNT_IN_DAYS) return formatCount(dayCount, 'day');
  if (dayCount <= MAX_DAY_COUNT_IN_WEEKS) return formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week');
  return formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month');
}

export function describeCheckupTiming(checkupDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, checkupDate);
  if (dayCount === 0) return 'Due today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount < 0 ? 'Overdue' : `In ${formatDuration(dayCount)}`;
}
