import { findDefinition } from '@/domain/catalog/catalog';
import { buildTypedRow } from '@test/review';

import { updateFields } from './row';
import { applyDefinition, getRowCode, overrideRowCode } from './rowCode';

const FASTING_ROW = overrideRowCode(buildTypedRow({ name: 'Glucose' }), 'glucose_fasting');
const BLANK_ROW = buildTypedRow({ name: '', value: '', unit: '' });

test('matches plain glucose to random glucose', () => {
  expect(getRowCode(buildTypedRow({ name: 'Glucose' }))).toBe('glucose_random');
});

test('keeps a chosen code when the value and unit change', () => {
  expect(getRowCode(updateFields(FASTING_ROW, { value: '97', unit: 'mg/dL' }))).toBe('glucose_fasting');
});

test('drops a chosen code when the row is renamed to another test', () => {
  expect(getRowCode(updateFields(FASTING_ROW, { name: 'Potassium' }))).toBe('potassium');
});

test('gives a custom code to a row that the user removes from the catalog', () => {
  expect(getRowCode(overrideRowCode(FASTING_ROW, null))).toMatch(/^custom:/);
});

test('does not guess the unit of a suggested test that has several', () => {
  expect(applyDefinition(BLANK_ROW, findDefinition('ldl')!).fields.unit).toBe('');
});

test('makes a text row for a suggested test whose results are text', () => {
  expect(applyDefinition(BLANK_ROW, findDefinition('urine_protein')!).fields.kind).toBe('text');
});
