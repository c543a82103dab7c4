import { TODAY } from '@test/dates';
import { describeCheckupTiming, isCheckupDue } from './checkup';

test.each([
  [null, false],
  ['2027-01-10', false],
  ['2027-01-09', true],
  ['2026-12-01', true],
])('a checkup on %s is due: %s', (nextCheckupDate, expected) => {
  expect(isCheckupDue({ nextCheckupDate }, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Overdue'],
  ['2027-01-09', 'Due today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-19', 'In 10 days'],
  ['2027-02-09', 'In 4 weeks'],
  ['2027-04-09', 'In 3 months'],
])('describes a checkup on %s as "%s"', (date, expected) => {
  expect(describeCheckupTiming(date, TODAY)).toBe(expected);
});
