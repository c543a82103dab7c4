import { lightFormat, parseISO } from 'date-fns';

import type { LocalDate } from './records';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

// `Date.parse` reads a date-only string as UTC, where every day has 24 hours, so clock changes cannot affect the arithmetic.

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** Returns the first of the `dayCount` consecutive dates that end with `lastDate`. */
export function getWindowStart(lastDate: LocalDate, dayCount: number): LocalDate {
  return shiftDate(lastDate, 1 - dayCount);
}

/** Returns `dayCount` consecutive dates in ascending order, ending with `lastDate`. */
export function listDatesEndingOn(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(lastDate, index + 1 - dayCount));
}

/** Returns the number of completed years. A 29 February birthday falls on 1 March in a common year. */
export function computeAgeYears(birthDate: LocalDate, onDate: LocalDate): number {
  const yearDifference = Number(onDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = onDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** Returns the completed years plus the elapsed fraction of the current year of age. */
export function computeExactAge(birthDate: LocalDate, onDate: LocalDate): number {
  const ageYears = computeAgeYears(birthDate, onDate);
  const previousBirthday = getBirthdayTimestamp(birthDate, ageYears);
  const nextBirthday = getBirthdayTimestamp(birthDate, ageYears + 1);
  return ageYears + (Date.parse(onDate) - previousBirthday) / (nextBirthday - previousBirthday);
}

function getBirthdayTimestamp(birthDate: LocalDate, ageYears: number): number {
  const birthday = new Date(birthDate);
  return birthday.setUTCFullYear(birthday.getUTCFullYear() + ageYears);
}
