import type { Specimen } from '@/domain/catalog/specimen';
import type { RangesBySex } from '@/domain/lab/rangesBySex';
import { parseNumber } from '@/domain/numberParsing';
import { markerSchema, type Marker, type Sex } from '@/domain/records';
import { formatForInput } from '@/format/numbers';

/** The fields of a marker that the user can edit. */
export type MarkerContent = Omit<Marker, 'id' | 'memberId' | 'reportId' | 'sortIndex'>;

/** A rectangle in fractions of an image's width and height. */
export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A chosen or saved code. It applies while the row's fields still resolve to `resolvedCode`. */
interface CodeOverride {
  code: string;
  resolvedCode: string;
}

/** A result as editable text, which may be incomplete or invalid. */
export interface RowFields {
  name: string;
  kind: 'number' | 'text';
  value: string;
  unit: string;
  low: string;
  high: string;
  expectedText: string;
  codeOverride: CodeOverride | null;
}

/** What the extractor reported about a row, apart from its content. */
export interface RowExtraction {
  pageFileName: string | null;
  region: ImageRegion;
  section: string | null;
  specimen: Specimen | null;
  warnings: string[];
  suggestedValue: string | null;
  rangesBySex: RangesBySex | null;
}

export interface ReviewRow {
  /** The marker's id for a saved row. Otherwise it is unique within the draft only. */
  id: string;
  /** True for a marker of the saved report that is being edited. */
  isSaved: boolean;
  fields: RowFields;
  initialFields: RowFields;
  extraction: RowExtraction | null;
  /** True once the user has stated that a row with a warning matches the page. */
  isVerified: boolean;
  /** A deleted row stays in the draft, so that it can be restored. */
  isDeleted: boolean;
}

export const MAX_LENGTHS = {
  name: markerSchema.shape.name.maxLength ?? Infinity,
  value: markerSchema.shape.textValue.unwrap().maxLength ?? Infinity,
  unit: markerSchema.shape.unit.maxLength ?? Infinity,
  expectedText: markerSchema.shape.expectedText.unwrap().maxLength ?? Infinity,
};

export const BLANK_FIELDS: RowFields = {
  name: '',
  kind: 'number',
  value: '',
  unit: '',
  low: '',
  high: '',
  expectedText: '',
  codeOverride: null,
};

export function createRow(id: string, fields: RowFields, extraction: RowExtraction | null = null): ReviewRow {
  return { id, isSaved: false, fields, initialFields: fields, extraction, isVerified: false, isDeleted: false };
}

export function updateFields(row: ReviewRow, changes: Partial<RowFields>): ReviewRow {
  return { ...row, fields: { ...row.fields, ...changes } };
}

/** Formats `value` as text that parses back to it. */
export function formatFieldNumber(value: number | null, fractionDigitCount = 0): string {
  if (value === null) return '';
  const text = formatForInput(value, undefined, fractionDigitCount);
  // With a decimal comma, 1.025 would become the ambiguous "1,025".
  return parseNumber(text).status === 'valid' ? text : text.replace(',', '.');
}

export function convertToFields(
  marker: Omit<MarkerContent, 'code' | 'rangeSex' | 'otherSexRefLow' | 'otherSexRefHigh'>,
): RowFields {
  const numberText = `${marker.comparator ?? ''}${formatFieldNumber(marker.value, marker.fractionDigitCount)}`;
  return {
    name: marker.name,
    kind: marker.textValue === null ? 'number' : 'text',
    value: marker.textValue ?? numberText,
    unit: marker.unit,
    low: formatFieldNumber(marker.refLow),
    high: formatFieldNumber(marker.refHigh),
    expectedText: marker.expectedText ?? '',
    codeOverride: null,
  };
}

export function isRangeEdited({ fields, initialFields }: ReviewRow): boolean {
  return fields.low !== initialFields.low || fields.high !== initialFields.high;
}

/** Sets the range that the report prints for `sex`, unless the user has typed a range. */
export function applyRangeForSex(row: ReviewRow, sex: Sex): ReviewRow {
  const { initialFields, extraction } = row;
  const range = extraction?.rangesBySex?.[sex];
  if (!range || isRangeEdited(row)) return row;
  const bounds = { low: formatFieldNumber(range.low), high: formatFieldNumber(range.high) };
  return { ...updateFields(row, bounds), initialFields: { ...initialFields, ...bounds } };
}

/** Replaces the row that has the id of `row`, or appends `row`. */
export function upsertRow(rows: ReviewRow[], row: ReviewRow): ReviewRow[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row];
}
