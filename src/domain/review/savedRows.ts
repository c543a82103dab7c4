import type { Marker } from '@/domain/records';

import { convertToFields, createRow, upsertRow, type MarkerContent, type ReviewRow } from './row';
import { isMeasurementEdited, isRowChanged } from './rowStatus';
import { overrideRowCode } from './rowCode';

function createSavedRow(marker: Marker): ReviewRow {
  // The section and specimen that decided the code are not saved, so resolving it again could give another one.
  const { fields } = overrideRowCode(createRow(marker.id, convertToFields(marker)), marker.code);
  return { ...createRow(marker.id, fields), isSaved: true };
}

/** Returns the rows for editing a saved report: its current markers, with the changes in `draftRows` applied. */
export function buildSavedRows(markers: Marker[], draftRows: ReviewRow[]): ReviewRow[] {
  return draftRows.filter(isRowChanged).reduce(upsertRow, markers.map(createSavedRow));
}

/**
 * Returns the part of `content` that the user changed in `row`.
 * Value, unit and range change together, because a value from one phone with a unit from another is a wrong number.
 */
export function selectChangedContent(row: ReviewRow, content: MarkerContent): Partial<MarkerContent> {
  const { name, code, ...measurement } = content;
  return {
    ...(name !== row.initialFields.name && { name }),
    ...(code !== row.initialFields.codeOverride?.code && { code }),
    ...(isMeasurementEdited(row) && measurement),
  };
}
