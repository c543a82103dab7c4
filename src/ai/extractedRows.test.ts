import type { Sex } from '@/domain/records';
import { isUnparsedLine } from '@/domain/review/rowStatus';
import { getRowCode } from '@/domain/review/rowCode';
import { listMarkerContents } from '@/domain/review/rowParsing';
import { buildExtractedMarker, MISREAD_POTASSIUM } from '@test/review';

import { convertToRows } from './extractedRows';

function convertMarkers(markers: Parameters<typeof buildExtractedMarker>[0][], sex: Sex = 'f') {
  return convertToRows(markers.map(buildExtractedMarker), { sex, pageFileNames: ['first.jpg', 'second.jpg'] });
}

test.each([
  ['f', { low: '2.4', high: '5.7' }],
  ['m', { low: '3.4', high: '7' }],
] as const)('selects the printed range for sex %s', (sex, expectedRange) => {
  const rangesBySex = { female: { low: 2.4, high: 5.7 }, male: { low: 3.4, high: 7 } };
  expect(convertMarkers([{ refLow: null, refHigh: null, rangesBySex }], sex)).toMatchObject([
    { fields: expectedRange },
  ]);
});

test('keeps the printed value, with the suggested one beside it', () => {
  expect(convertMarkers([MISREAD_POTASSIUM])).toMatchObject([
    { fields: { value: '42' }, extraction: { suggestedValue: '4.2' } },
  ]);
});

test('saves the expected "Negative" of a dipstick result that is printed as a number', () => {
  const rows = convertMarkers([
    { name: 'Urine glucose', value: 500, refLow: null, refHigh: null, rangeText: 'Negative' },
  ]);
  expect(listMarkerContents(rows)).toMatchObject([{ value: 500, expectedText: 'Negative' }]);
});

test('keeps a comparator and the printed precision', () => {
  expect(convertMarkers([{ value: 0.4, comparator: '<', fractionDigitCount: 2 }])).toMatchObject([
    { fields: { value: '<0.40' } },
  ]);
});

test('takes the expected text of a text row from the printed range', () => {
  expect(convertMarkers([{ value: null, textValue: '2+', rangeText: 'Negative' }])).toMatchObject([
    { fields: { kind: 'text', value: '2+', expectedText: 'Negative' } },
  ]);
});

test('keeps a line that could not be parsed', () => {
  expect(convertMarkers([{ value: null, warnings: ['unparsed_line'] }]).map(isUnparsedLine)).toEqual([true]);
});

test('tells urine glucose from blood glucose by its section', () => {
  const glucose = { name: 'Glucose', refLow: null, refHigh: null };
  const rows = convertMarkers([
    { ...glucose, value: 5.1 },
    { ...glucose, value: null, textValue: '2+', unit: '', section: 'Urinalysis' },
  ]);
  expect(rows.map(getRowCode)).toEqual(['glucose_random', 'urine_glucose']);
});

test('links a row to the image of its page', () => {
  expect(convertMarkers([{ pageIndex: 1 }])).toMatchObject([{ extraction: { pageFileName: 'second.jpg' } }]);
});

test('keeps a line once when two pages show it', () => {
  expect(convertMarkers([{ pageIndex: 0 }, { pageIndex: 1 }])).toHaveLength(1);
});

test('keeps two readings of a line that differ', () => {
  expect(convertMarkers([{ value: 139 }, { value: 138, pageIndex: 1 }])).toHaveLength(2);
});
