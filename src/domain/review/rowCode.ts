import { getMarkerName } from '@/domain/catalog/catalog';
import type { MarkerDefinition } from '@/domain/catalog/definition';
import { createCustomCode, resolveMarkerCode, type PrintedRow } from '@/domain/catalog/identity';
import { parseNumber } from '@/domain/numberParsing';

import { updateFields, type ReviewRow } from './row';

function convertToPrintedRow({ fields, extraction }: ReviewRow): PrintedRow {
  const [refLow, refHigh] = [fields.low, fields.high]
    .map(parseNumber)
    .map((bound) => (fields.kind === 'number' && bound.status === 'valid' ? bound.value : null));
  return {
    name: fields.name,
    unit: fields.unit,
    section: extraction?.section,
    specimen: extraction?.specimen,
    textValue: fields.kind === 'text' ? fields.value : null,
    refLow,
    refHigh,
  };
}

// Name matching is most of the cost of parsing a row, and Review parses every row on each keystroke.
const resolvedCodeCache = new WeakMap<ReviewRow, string>();

function resolveRowCode(row: ReviewRow): string {
  const code = resolvedCodeCache.get(row) ?? resolveMarkerCode(convertToPrintedRow(row));
  resolvedCodeCache.set(row, code);
  return code;
}

/** Returns the code under which the row is saved: a catalog code, or a `custom:` code. */
export function getRowCode(row: ReviewRow): string {
  const resolvedCode = resolveRowCode(row);
  const { codeOverride } = row.fields;
  return codeOverride?.resolvedCode === resolvedCode ? codeOverride.code : resolvedCode;
}

/** Fixes the row's code until its name or unit becomes that of another test. Null means "not in the catalog". */
export function overrideRowCode(row: ReviewRow, code: string | null): ReviewRow {
  return updateFields(row, {
    codeOverride: { code: code ?? createCustomCode(convertToPrintedRow(row)), resolvedCode: resolveRowCode(row) },
  });
}

/** Returns the catalog's name of the row's test, or else the printed name. */
export function getRowName(row: ReviewRow): string {
  return getMarkerName({ code: getRowCode(row), name: row.fields.name.trim() || 'Unnamed result' });
}

/** Fills in a suggested test. The unit is left to the user unless the test has only one. */
export function applyDefinition(row: ReviewRow, { code, name, units, expectedText }: MarkerDefinition): ReviewRow {
  const [firstUnit = '', ...otherUnits] = Object.keys(units);
  const hasValue = row.fields.value !== '';
  const namedRow = updateFields(row, {
    name,
    ...(row.fields.unit === '' && otherUnits.length === 0 && expectedText === undefined && { unit: firstUnit }),
    ...(!hasValue && { kind: expectedText === undefined ? 'number' : 'text' }),
  });
  return overrideRowCode(namedRow, code);
}
