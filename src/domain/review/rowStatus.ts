import type { ReviewRow } from './row';

export function hasWarning(row: ReviewRow): boolean {
  return row.extraction !== null && row.extraction.warnings.length > 0;
}

export function isMeasurementEdited({ fields, initialFields }: ReviewRow): boolean {
  const keys = ['kind', 'value', 'unit', 'low', 'high', 'expectedText'] as const;
  return keys.some((key) => fields[key] !== initialFields[key]);
}

function isRowEdited(row: ReviewRow): boolean {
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
  // A suggested value puts the value itself in doubt, so editing the unit or the range is no answer.
  const isCorrected = row.extraction?.suggestedValue
    ? row.fields.value !== row.initialFields.value
    : isMeasurementEdited(row);
  return hasWarning(row) && !row.isVerified && !isCorrected;
}

/** Returns whether the row is a line that could not be parsed, and for which the user has typed no value. */
export function isUnparsedLine({ extraction, fields, initialFields }: ReviewRow): boolean {
  return extraction !== null && initialFields.value === '' && fields.value.trim() === '';
}

/** Returns the rows that the report will contain. */
export function listIncludedRows(rows: ReviewRow[]): ReviewRow[] {
  return rows.filter((row) => !row.isDeleted && !isUnparsedLine(row));
}
