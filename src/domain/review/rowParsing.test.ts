import * as fc from 'fast-check';

import { markerSchema } from '@/domain/records';
import { buildTypedRow } from '@test/review';

import { convertToFields, createRow } from './row';
import { countResults, parseRow } from './rowParsing';

const contentSchema = markerSchema.omit({ id: true, memberId: true, reportId: true, sortIndex: true });

describe('a numeric row', () => {
  test('reads decimal commas in the value and the range', () => {
    const { markers } = parseRow(buildTypedRow({ value: '5,4', low: '3,9', high: '6,1' }));
    expect(markers).toMatchObject([{ value: 5.4, refLow: 3.9, refHigh: 6.1 }]);
  });

  test('keeps a comparator', () => {
    expect(parseRow(buildTypedRow({ value: '<0.4' })).markers).toMatchObject([{ comparator: '<', value: 0.4 }]);
  });

  test('keeps a trailing zero as a fraction digit', () => {
    expect(parseRow(buildTypedRow({ value: '7.0' })).markers).toMatchObject([{ value: 7, fractionDigitCount: 1 }]);
  });

  test('leaves a blank bound null', () => {
    expect(parseRow(buildTypedRow({ low: '40' })).markers).toMatchObject([{ refLow: 40, refHigh: null }]);
  });

  test.each([
    [{ value: '' }, { value: 'Enter the value.' }],
    [{ value: '--' }, { value: 'Enter the value.' }],
    [{ value: 'high' }, { value: 'Enter a number.' }],
    [{ value: '1,025' }, { value: expect.stringContaining('could mean 1025 or 1.025') }],
    [{ high: 'six' }, { high: 'Enter a number.' }],
    [{ low: '6.1', high: '3.9' }, { low: 'Low can’t be above High.' }],
    [{ name: '  ' }, { name: 'Enter the name of the test.' }],
    [{ unit: 'u'.repeat(41) }, { unit: 'Use up to 40 characters.' }],
  ])('refuses %j beside the field', (fields, errors) => {
    expect(parseRow(buildTypedRow(fields))).toEqual({ markers: [], errors });
  });
});

describe('a text row', () => {
  test('keeps its text and expected text, and has no number', () => {
    const row = buildTypedRow({ kind: 'text', value: ' 2+ ', low: '1', expectedText: 'Negative' });
    expect(parseRow(row).markers).toMatchObject([
      { textValue: '2+', expectedText: 'Negative', value: null, refLow: null },
    ]);
  });

  test('requires its text', () => {
    expect(parseRow(buildTypedRow({ kind: 'text', value: ' ' })).errors).toEqual({ value: 'Enter the result.' });
  });
});

describe('a blood pressure pair', () => {
  const PAIR = { name: 'Blood pressure', value: '148/92', unit: '' };

  test.each(['Blood pressure', 'BP', 'Blood pressure (sitting)', 'Systolic blood pressure'])(
    'named %s becomes two markers',
    (name) => {
      expect(parseRow(buildTypedRow({ ...PAIR, name })).markers).toMatchObject([
        { code: 'systolic_bp', value: 148, unit: 'mmHg' },
        { code: 'diastolic_bp', value: 92, unit: 'mmHg' },
      ]);
    },
  );

  test('counts as two results', () => {
    expect(countResults([buildTypedRow(PAIR)])).toBe(2);
  });

  test('splits its range', () => {
    expect(parseRow(buildTypedRow({ ...PAIR, low: '90 / 60', high: '120/80' })).markers).toMatchObject([
      { refLow: 90, refHigh: 120 },
      { refLow: 60, refHigh: 80 },
    ]);
  });

  test.each([
    [{ value: '148' }, { value: 'Enter both numbers, as in 120/80.' }],
    [{ high: '120' }, { high: 'Enter both numbers, as in 120/80.' }],
    [{ value: '92/148' }, { value: 'Put the higher number first, as in 120/80.' }],
  ])('refuses %j', (fields, errors) => {
    expect(parseRow(buildTypedRow({ ...PAIR, ...fields }))).toEqual({ markers: [], errors });
  });

  test('is not confused with a titre', () => {
    expect(parseRow(buildTypedRow({ name: 'ANA', value: '1/160' })).errors).toEqual({ value: 'Enter a number.' });
  });
});

test('any text gives either errors or markers that can be stored', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 150 }), fc.stringMatching(/^[<>-]?[\d.,/ ]{0,8}$/));
  const kind = fc.constantFrom('number' as const, 'text' as const);
  const fields = fc.record({ name: text, kind, value: text, unit: text, low: text, high: text, expectedText: text });
  fc.assert(
    fc.property(fields, (rowFields) => {
      const { markers, errors } = parseRow(buildTypedRow(rowFields));
      expect(markers.length > 0).toBe(Object.keys(errors).length === 0);
      expect(contentSchema.array().parse(markers)).toEqual(markers);
    }),
    { seed: 1 },
  );
});

test('formatting a marker as fields and parsing them returns the same measurement', () => {
  const comparator = fc.constantFrom('<' as const, '>' as const, null);
  fc.assert(
    fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.nat(6),
      comparator,
      (digits, fractionDigitCount, comparator) => {
        const value = digits / 10 ** fractionDigitCount;
        const measurement = {
          value,
          fractionDigitCount,
          comparator,
          refLow: value,
          refHigh: null,
          textValue: null,
          expectedText: null,
        };
        const row = createRow('id', convertToFields({ name: 'Test', unit: 'U/L', ...measurement }));
        expect(parseRow(row).markers).toMatchObject([measurement]);
      },
    ),
    { seed: 1 },
  );
});
