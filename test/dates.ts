import { shiftDate, toLocalDate } from '@/domain/dates';

export const TODAY = '2027-01-09';

/** Returns the date `dayOffset` days before the system date. */
export function getPastDate(dayOffset: number) {
  return shiftDate(toLocalDate(new Date()), -dayOffset);
}
