import { differenceInCalendarDays, isSameYear, parseISO } from 'date-fns';

import type { LocalDate } from '@/domain/records';

type DateFormatter = (date: LocalDate) => string;

// Calendar dates are formatted in UTC, so a cached formatter stays correct after the device changes time zone.
function createFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
  let formatter: Intl.DateTimeFormat | undefined;
  return (date) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(new Date(`${date}T00:00:00Z`));
  };
}

export const formatLongDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' });
export const formatShortDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatDayMonth = createFormatter({ day: 'numeric', month: 'long' });
export const formatShortDayMonth = createFormatter({ day: 'numeric', month: 'short' });
export const formatWeekdayDate = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
export const formatWeekday = createFormatter({ weekday: 'short' });
export const formatShortMonth = createFormatter({ month: 'short' });
export const formatMonthYear = createFormatter({ month: 'long', year: 'numeric' });
export const formatShortMonthYear = createFormatter({ month: 'short', year: 'numeric' });

/** Names the three days around `today`, and omits the year from other dates in the same year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(today));
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';
  return isSameYear(parseISO(date), parseISO(today)) ? formatDayMonth(date) : formatLongDate(date);
}

export function formatTime(instant: Date | number): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatDateTime(instant: Date | number): string {
  return new Date(instant).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
