import type { components } from '@/api/generated/schema';
import { BLANK_FIELDS, createRow, updateFields, type RowFields } from '@/domain/review/row';
import type { PickedPage } from '@/domain/review/uploads';

type Schemas = components['schemas'];

export const PHOTO: PickedPage = {
  uri: 'file:///cache/photo.heic',
  name: null,
  mimeType: 'image/heic',
  byteCount: 2000,
  pixelCount: 12e6,
};

export const PDF: PickedPage = {
  uri: 'file:///cache/lab.pdf',
  name: 'lab.pdf',
  mimeType: 'application/pdf',
  byteCount: 2000,
  pixelCount: null,
};

/** Returns a row that the user added and typed `fields` into. */
export function buildTypedRow(fields: Partial<RowFields>, id = 'added-0') {
  return updateFields(createRow(id, BLANK_FIELDS), { name: 'Glucose', value: '5.4', unit: 'mmol/L', ...fields });
}

export function buildExtractedMarker(fields: Partial<Schemas['ExtractedMarker']> = {}): Schemas['ExtractedMarker'] {
  return {
    name: 'Sodium',
    value: 139,
    fractionDigitCount: 0,
    comparator: null,
    textValue: null,
    unit: 'mmol/L',
    refLow: 135,
    refHigh: 145,
    warnings: [],
    suggestedValue: null,
    rangeText: null,
    rangesBySex: null,
    section: null,
    specimen: null,
    pageIndex: 0,
    boundingBox: { x: 0.1, y: 0.4, width: 0.8, height: 0.02 },
    ...fields,
  };
}

export const MISREAD_POTASSIUM = buildExtractedMarker({
  name: 'Potassium',
  value: 42,
  refLow: 3.5,
  refHigh: 5.1,
  warnings: ['possible_missing_decimal'],
  suggestedValue: 4.2,
});

export function buildExtractedPage(fields: Partial<Schemas['ExtractedPage']> = {}): Schemas['ExtractedPage'] {
  return { fileIndex: 0, markerCount: 1, errorCode: null, previewImage: null, ...fields };
}

export function buildExtraction(fields: Partial<Schemas['ExtractionResponse']> = {}): Schemas['ExtractionResponse'] {
  return {
    markers: [buildExtractedMarker()],
    reportDateCandidates: ['2025-04-03'],
    pages: [buildExtractedPage()],
    ...fields,
  };
}
