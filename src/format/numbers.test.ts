import { loadFormatters } from '@test/locale';

const { NumberFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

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
