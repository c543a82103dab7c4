import { computeSum } from '@/domain/arithmetic';
import { BLOOD_PRESSURE_CODES, getMarkerName } from '@/domain/catalog/catalog';
import { findMentions } from '@/domain/catalog/mentions';
import { parseMarkerValue, parseNumber, type ParsedNumber } from '@/domain/numberParsing';

import { BLANK_MEASUREMENT } from '@/domain/records';
import { MAX_LENGTHS, type MarkerContent, type ReviewRow, type RowFields } from './row';
import { listIncludedRows } from './rowStatus';
import { getRowCode } from './rowCode';

/** The message to show beside each invalid field. */
export type RowErrors = Partial<Record<'name' | 'value' | 'unit' | 'low' | 'high' | 'expectedText', string>>;

export interface ParsedRow {
  /** Empty for an invalid row, and two for a blood pressure pair. */
  markers: MarkerContent[];
  errors: RowErrors;
}

function createResult(markers: MarkerContent[], errors: RowErrors): ParsedRow {
  return { markers: Object.keys(errors).length === 0 ? markers : [], errors };
}

function getNumber(parsedNumber: ParsedNumber): number | null {
  return parsedNumber.status === 'valid' ? parsedNumber.value : null;
}

function createBlankMarker(fields: RowFields, code: string): MarkerContent {
  return { ...BLANK_MEASUREMENT, code, name: fields.name.trim(), unit: fields.unit.trim() };
}

function parseTextFields(fields: RowFields, code: string): ParsedRow {
  const textValue = fields.value.trim();
  const marker = { ...createBlankMarker(fields, code), textValue, expectedText: fields.expectedText.trim() || null };
  return createResult([marker], textValue === '' ? { value: 'Enter the result.' } : {});
}

function parseNumberFields(fields: RowFields, code: string): ParsedRow {
  const value = parseMarkerValue(fields.value);
  const low = parseNumber(fields.low);
  const high = parseNumber(fields.high);
  const refLow = getNumber(low);
  const refHigh = getNumber(high);

  const errors: RowErrors = {};
  if (value.status === 'blank') errors.value = 'Enter the value.';
  if (value.status === 'invalid') errors.value = value.message;
  if (low.status === 'invalid') errors.low = low.message;
  if (high.status === 'invalid') errors.high = high.message;
  if (refLow !== null && refHigh !== null && refLow > refHigh) errors.low = 'Low can’t be above High.';
  if (value.status !== 'valid') return createResult([], errors);

  const { fractionDigitCount, comparator } = value;
  const expectedText = refLow === null && refHigh === null ? fields.expectedText.trim() || null : null;
  const measurement = { value: value.value, fractionDigitCount, comparator, refLow, refHigh, expectedText };
  return createResult([{ ...createBlankMarker(fields, code), ...measurement }], errors);
}

function isBloodPressurePair({ name, value }: RowFields, code: string): boolean {
  if (/^\s*(blood pressure|bp)\s*$/i.test(name) && !BLOOD_PRESSURE_CODES.includes(code)) return true;
  // A slash alone is no evidence: an antibody titre is printed as 1/160.
  return value.includes('/') && [code, ...findMentions(name).codes].some((item) => BLOOD_PRESSURE_CODES.includes(item));
}

function parseBloodPressurePair(fields: RowFields): ParsedRow {
  const errors: RowErrors = {};
  for (const key of ['value', 'low', 'high'] as const) {
    const isOmittedBound = key !== 'value' && fields[key].trim() === '';
    if (!isOmittedBound && fields[key].split('/').length !== 2) errors[key] = 'Enter both numbers, as in 120/80.';
  }
  const parsedRows = BLOOD_PRESSURE_CODES.map((code, index) => {
    const [value = '', low = '', high = ''] = [fields.value, fields.low, fields.high].map(
      (text) => text.split('/')[index],
    );
    const name = getMarkerName({ code, name: fields.name });
    return parseNumberFields({ ...fields, name, value, low, high, unit: fields.unit.trim() || 'mmHg' }, code);
  });
  const markers = parsedRows.flatMap((parsedRow) => parsedRow.markers);
  const [systolic, diastolic] = markers.map(({ value }) => value);
  if (systolic && diastolic && systolic <= diastolic) errors.value = 'Put the higher number first, as in 120/80.';
  return createResult(markers, Object.assign({}, ...parsedRows.map((parsedRow) => parsedRow.errors), errors));
}

function parseMeasurement(fields: RowFields, code: string): ParsedRow {
  if (fields.kind === 'text') return parseTextFields(fields, code);
  return isBloodPressurePair(fields, code) ? parseBloodPressurePair(fields) : parseNumberFields(fields, code);
}

/** Validates a row's text and converts it to the markers to save. */
export function parseRow(row: ReviewRow): ParsedRow {
  const { fields } = row;
  const { markers, errors } = parseMeasurement(fields, getRowCode(row));
  if (fields.name.trim() === '') errors.name = 'Enter the name of the test.';
  for (const key of ['name', 'value', 'unit', 'expectedText'] as const) {
    if (fields[key].trim().length > MAX_LENGTHS[key]) errors[key] = `Use up to ${MAX_LENGTHS[key]} characters.`;
  }
  return createResult(markers, errors);
}

export function isRowValid(row: ReviewRow): boolean {
  return parseRow(row).markers.length > 0;
}

/** Returns the markers of the valid rows that the report will contain. */
export function listMarkerContents(rows: ReviewRow[]): MarkerContent[] {
  return listIncludedRows(rows).flatMap((row) => parseRow(row).markers);
}

/** Returns the number of markers that the report will have once every row is valid. */
export function countResults(rows: ReviewRow[]): number {
  return computeSum(listIncludedRows(rows).map((row) => Math.max(1, parseRow(row).markers.length)));
}
