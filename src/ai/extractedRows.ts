import type { components } from '@/api/generated/schema';
import { classifyTextResult } from '@/domain/lab/textResult';
import type { Sex } from '@/domain/records';
import {
  applyRangeForSex,
  convertToFields,
  createRow,
  formatFieldNumber,
  MAX_LENGTHS,
  type ReviewRow,
} from '@/domain/review/row';

type ExtractedMarker = components['schemas']['ExtractedMarker'];

interface RowContext {
  sex: Sex;
  /** The image of each page of the response, or null for a page without one. */
  pageFileNames: (string | null)[];
}

function convertToRow(marker: ExtractedMarker, index: number, { sex, pageFileNames }: RowContext): ReviewRow {
  // A dipstick can report a number where "Negative" is expected.
  const expectsText = marker.textValue !== null || classifyTextResult(marker.rangeText ?? '') === 'negative';
  const expectedText = expectsText ? marker.rangeText : null;
  const fields = convertToFields({
    ...marker,
    name: marker.name.slice(0, MAX_LENGTHS.name),
    expectedText: expectedText?.slice(0, MAX_LENGTHS.expectedText) ?? null,
  });
  const { section, specimen, warnings, suggestedValue, comparator, rangesBySex } = marker;
  const row = createRow(`extracted-${index}`, fields, {
    pageFileName: pageFileNames[marker.pageIndex] ?? null,
    region: marker.boundingBox,
    section,
    specimen,
    warnings,
    suggestedValue: suggestedValue === null ? null : `${comparator ?? ''}${formatFieldNumber(suggestedValue)}`,
    rangesBySex: rangesBySex && { f: rangesBySex.female, m: rangesBySex.male },
  });
  return applyRangeForSex(row, sex);
}

/** Overlapping photos, and a summary page, show the same line twice. */
function isRepeatedLine(first: ExtractedMarker, second: ExtractedMarker): boolean {
  const keys = [
    'name',
    'value',
    'comparator',
    'unit',
    'refLow',
    'refHigh',
    'section',
    'specimen',
    'textValue',
  ] as const;
  const isParsed = first.value !== null || first.textValue !== null;
  return isParsed && first.pageIndex !== second.pageIndex && keys.every((key) => first[key] === second[key]);
}

/** Converts the server's markers to editable rows. A suggested value is kept beside its row, and never applied. */
export function convertToRows(markers: ExtractedMarker[], context: RowContext): ReviewRow[] {
  return markers
    .filter((marker, index) => !markers.slice(0, index).some((earlier) => isRepeatedLine(earlier, marker)))
    .map((marker, index) => convertToRow(marker, index, context));
}
