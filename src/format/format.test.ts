import { formatCount, formatList, getInitial } from './text';

const { NumberFormat, DateTimeFormat } = Intl;

/** Loads the formatters as they behave on a device set to `locale`. */
function loadFormatters(locale: string) {
  jest.resetModules();
  jest.spyOn(Intl, 'NumberFormat').mockImplementation((_, options) => new NumberFormat(locale, options));
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_, options) => new DateTimeFormat(locale, options));
  return { ...jest.requireActual('./numbers'), ...jest.requireActual('./dates') };
}

afterEach(() => jest.restoreAllMocks());

describe('numbers', () => {
  test.each([
    ['en-GB', '1,750.5'],
    ['de-DE', '1.750,5'],
  ])('uses the separators of %s', (locale, expected) => {
    expect(loadFormatters(locale).formatNumber(1750.5)).toBe(expected);
  });

  test('rounds a half up although Intl rounds it to even, as Hermes does on iOS', () => {
    const { formatNumber } = loadFormatters('en-GB');
    jest
      .mocked(Intl.NumberFormat)
      .mockImplementation((_, options) => new NumberFormat('en-GB', { ...options, roundingMode: 'halfEven' }));

    expect(formatNumber(6.25, 1)).toBe('6.3');
  });

  test('keeps a trailing zero in a fixed format', () => {
    expect(loadFormatters('en-GB').formatFixed(7, 1)).toBe('7.0');
  });

  test.each([
    [4.26, '+4.3'],
    [-3.1, '−3.1'],
    [-0.04, '0.0'],
  ])('formats %d with a sign as %s', (value, expected) => {
    expect(loadFormatters('en-GB').formatSigned(value)).toBe(expected);
  });

  test.each([
    ['en-GB', 12000, '12000'],
    ['de-DE', 1750.5, '1750,5'],
    ['ar-EG', 7.5, '7.5'],
    ['en-GB', 0.1 + 0.2, '0.3'],
  ])('writes editable text in %s for %d as %s', (locale, value, expected) => {
    expect(loadFormatters(locale).formatForInput(value)).toBe(expected);
  });

  test('pads editable text to the minimum fraction digits', () => {
    expect(loadFormatters('en-GB').formatForInput(7, 2, 1)).toBe('7.0');
  });
});

describe('dates', () => {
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
});

describe('text', () => {
  test.each([
    [0, '0 results'],
    [1, '1 result'],
  ])('formats a count of %d as %s', (count, expected) => {
    expect(formatCount(count, 'result')).toBe(expected);
  });

  test.each([
    [[], ''],
    [['a'], 'a'],
    [['a', 'b', 'c'], 'a, b and c'],
  ])('joins %j as "%s"', (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });

  test.each([
    [' maya', 'M'],
    ['e\u0301mile', 'É'],
    ['𠮷田', '𠮷'],
  ])('takes the initial of "%s"', (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});
