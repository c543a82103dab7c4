import { loadFormatters } from '@test/locale';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-GB', '1 March 2018'],
  ['en-US', 'March 1, 2018'],
])('uses the field order of %s', (locale, expected) => {
  expect(loadFormatters(locale).formatLongDate('2018-03-01')).toBe(expected);
});

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-09', '9 January'],
  ['2026-12-30', '30 December 2026'],
])('formats %s relative to 2027-01-01 as %s', (date, expected) => {
  expect(loadFormatters('en-GB').formatRelativeDate(date, '2027-01-01')).toBe(expected);
});
