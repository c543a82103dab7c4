import * as fc from 'fast-check';

import { parseInteger, parseMarkerValue, parseNumber } from './numberParsing';

const PROPERTY_OPTIONS = { seed: 20260601, numRuns: 300 };

describe('parseNumber', () => {
  test.each([
    ['71,4', 71.4],
    ['71.4', 71.4],
    [' 5,4 ', 5.4],
    ['2,45,000', 245000],
    ['1,245,000', 1245000],
    ['245 000', 245000],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1’234.5', 1234.5],
    ['1.025', 1.025],
    ['0,025', 0.025],
    ['1,0250', 1.025],
    ['.5', 0.5],
    ['7.', 7],
    ['−2,5', -2.5],
    ['-0', 0],
    ['７．５', 7.5],
    ['٧٫٥', 7.5],
  ])('parses %j as %d', (text, value) => {
    expect(parseNumber(text)).toMatchObject({ status: 'valid', value });
  });

  test.each(['', '   ', '--', '—'])('returns no value for %j', (text) => {
    expect(parseNumber(text)).toEqual({ status: 'blank' });
  });

  test.each(['abc', '7.2H', '1e3', '0x10', 'Infinity', '.', '1.2.3', '1,2,3', '7 5', '0-2', '148/92', '10³'])(
    'refuses %j',
    (text) => {
      expect(parseNumber(text)).toMatchObject({ status: 'invalid', cause: 'not_a_number' });
    },
  );

  test('names both readings of an ambiguous comma', () => {
    expect(parseNumber('1,025')).toEqual({
      status: 'invalid',
      cause: 'ambiguous_separator',
      message: expect.stringContaining('1025 or 1.025'),
    });
  });

  test.each(['12345678901', '0.1234567'])('refuses %j as too long', (text) => {
    expect(parseNumber(text)).toMatchObject({ cause: 'too_many_digits' });
  });

  test('parses what a locale prints', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE');
    fc.assert(
      fc.property(fc.integer(), locales, (hundredths, locale) => {
        const value = hundredths / 100;
        const text = value.toLocaleString(locale, { minimumFractionDigits: 2 });

        expect(parseNumber(text)).toEqual({ status: 'valid', value, fractionDigitCount: 2 });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never drops or invents a digit', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789., -'), maxLength: 10 }), (text) => {
        const result = parseNumber(text);
        fc.pre(result.status === 'valid');

        expect(Math.round(Math.abs(result.value) * 10 ** result.fractionDigitCount)).toBe(
          Number(text.replace(/\D/g, '')),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseInteger', () => {
  test.each(['8000', '8,000', '8.000', '8 000'])('parses %j as 8000', (text) => {
    expect(parseInteger(text)).toMatchObject({ status: 'valid', value: 8000 });
  });

  test('refuses a fraction', () => {
    expect(parseInteger('8,5')).toMatchObject({ cause: 'not_an_integer' });
  });
});

describe('parseMarkerValue', () => {
  test.each([
    ['<0.4', '<', 0.4],
    ['> 90', '>', 90],
    ['≤5', '<', 5],
    ['>=60', '>', 60],
    ['5', null, 5],
  ])('keeps the comparator of %j', (text, comparator, value) => {
    expect(parseMarkerValue(text)).toMatchObject({ comparator, value });
  });

  test('keeps the printed number of decimals', () => {
    expect(parseMarkerValue('7.0')).toMatchObject({ value: 7, fractionDigitCount: 1 });
  });

  test('returns a finite value or none for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const result = parseMarkerValue(text);

        expect(result.status !== 'valid' || Number.isFinite(result.value)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
