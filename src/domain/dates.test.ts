import * as fc from 'fast-check';

import {
  computeAgeYears,
  computeExactAge,
  countDaysBetween,
  listDatesEndingOn,
  parseLocalDate,
  shiftDate,
  toLocalDate,
} from './dates';

test('keeps the last second of a local day on that date', () => {
  expect(toLocalDate(new Date(2027, 0, 9, 23, 59, 59))).toBe('2027-01-09');
});

test('parses a date as local midnight', () => {
  expect(parseLocalDate('2018-03-01')).toEqual(new Date(2018, 2, 1));
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-03-01', -1, '2024-02-29'],
  ['2026-03-08', 1, '2026-03-09'],
  ['2026-11-01', 1, '2026-11-02'],
])('shifts %s by %i days to %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test('counts the days by which a date was shifted', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-09', shiftDate('2027-01-09', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('lists dates in ascending order', () => {
  expect(listDatesEndingOn('2027-01-01', 3)).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});

test.each([
  ['2009-01-10', '2027-01-09', 17],
  ['2009-01-09', '2027-01-09', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('computes the age of a person born %s on %s as %i', (birthDate, onDate, expected) => {
  expect(computeAgeYears(birthDate, onDate)).toBe(expected);
});

test('computes a whole exact age on the birthday', () => {
  expect(computeExactAge('1992-01-09', '2027-01-09')).toBe(35);
});

test('computes half a year of age midway between two birthdays', () => {
  expect(computeExactAge('2000-01-01', '2024-07-02')).toBe(24.5);
});

test('keeps the exact age of a leap-day birth within the completed year', () => {
  for (const onDate of listDatesEndingOn('2029-03-05', 800)) {
    expect(Math.floor(computeExactAge('2008-02-29', onDate))).toBe(computeAgeYears('2008-02-29', onDate));
  }
});
