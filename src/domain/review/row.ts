import type { Specimen } from '@/domain/catalog/specimen';
import { parseNumber } from '@/domain/numbers';
import { markerSchema, type Marker } from '@/domain/records';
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

export function convertToFields(marker: Omit<MarkerContent, 'code'>): RowFields {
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

export function hasWarning(row: ReviewRow): boolean {
  return row.extraction !== null && row.extraction.warnings.length > 0;
}

export function isMeasurementEdited({ fields, initialFields }: ReviewRow): boolean {
  const keys = ['kind', 'value', 'unit', 'low', 'high', 'expectedText'] as const;
  return keys.some((key) => fields[key] !== initialFields[key]);
}

export function isRowEdited(row: ReviewRow): boolean {
  const { fields, initialFields } = row;
  return (
    isMeasurementEdited(row) ||
    fields.name !== initialFields.name ||
    fields.codeOverride?.code !== initialFields.codeOverride?.code
  );
}

/** Returns whether the user has added, deleted or edited the row. */
export function isRowChanged(row: ReviewRow): boolean {
  const isAdded = !row.isSaved && row.extraction === null;
  return row.isDeleted ? !isAdded : isRowEdited(row);
}

/** Returns whether the row has a warning that the user has answered neither by correcting nor by verifying it. */
export function isUnverified(row: ReviewRow): boolean {
  return hasWarning(row) && !row.isVerified && !isMeasurementEdited(row);
}

/** Returns whether the row is a line that could not be parsed, and for which the user has typed no value. */
export function isUnparsedLine({ extraction, fields, initialFields }: ReviewRow): boolean {
  return extraction !== null && initialFields.value === '' && fields.value.trim() === '';
}

/** Returns the rows that the report will contain. */
export function listIncludedRows(rows: ReviewRow[]): ReviewRow[] {
  return rows.filter((row) => !row.isDeleted && !isUnparsedLine(row));
}

/** Replaces the row that has the id of `row`, or appends `row`. */
export function upsertRow(rows: ReviewRow[], row: ReviewRow): ReviewRow[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row];
}
