import { eq } from 'drizzle-orm';

import { attachRangesBySex, getRangesBySex } from '@/domain/lab/rangesBySex';
import type { LocalDate, Marker, Report } from '@/domain/records';
import { isRangeEdited, type MarkerContent, type ReviewRow } from '@/domain/review/row';
import { isRowChanged, listIncludedRows } from '@/domain/review/rowStatus';
import { parseRow } from '@/domain/review/rowParsing';
import { selectChangedContent } from '@/domain/review/savedRows';

import type { Transaction } from '../database';
import { deleteRecords, saveRecords, updateRecord } from '../records/changes';
import { selectRows } from '../records/rows';
import { markers } from '../schema/records';
import { deleteDraft, type DraftKey } from './reportDrafts';
import { finalizePages } from './reportPages';
import { createReport, getReport } from './reports';

/** A saved row keeps its marker's id. Only a blood pressure pair has a second marker. */
function convertToMarkers(
  transaction: Transaction,
  row: ReviewRow,
  savedMarker?: Marker,
): { id: string; content: MarkerContent }[] {
  const { markers: contents, errors } = parseRow(row);
  if (contents.length === 0) throw new Error(`row id=${row.id} has invalid fields=${Object.keys(errors).join()}`);
  const ranges = savedMarker ? getRangesBySex(savedMarker) : row.extraction?.rangesBySex;
  return contents.map((content, index) => ({
    id: row.isSaved && index === 0 ? row.id : transaction.createId(),
    content: ranges && !isRangeEdited(row) ? attachRangesBySex(content, ranges) : content,
  }));
}

/** Turns a draft into a saved report with the same id. Repeating the call changes nothing. */
export async function saveNewReport(
  transaction: Transaction,
  { reportId, memberId }: DraftKey,
  reportDate: LocalDate,
  rows: ReviewRow[],
): Promise<void> {
  if (await getReport(transaction, reportId)) return;
  const newMarkers = listIncludedRows(rows)
    .flatMap((row) => convertToMarkers(transaction, row))
    .map(({ id, content }) => ({ ...content, id }));
  const pageCount = await finalizePages(transaction, reportId);
  await createReport(transaction, { id: reportId, memberId, reportDate, pageCount }, newMarkers);
  await deleteDraft(transaction, reportId);
}

async function saveChangedMarkers(transaction: Transaction, key: DraftKey, rows: ReviewRow[]): Promise<void> {
  const savedMarkers = await selectRows(transaction, 'marker', eq(markers.reportId, key.reportId));
  let lastSortIndex = Math.max(-1, ...savedMarkers.map(({ sortIndex }) => sortIndex));
  const changedMarkers = rows.flatMap((row) => {
    const savedMarker = savedMarkers.find(({ id }) => id === row.id);
    return convertToMarkers(transaction, row, savedMarker).map(({ id, content }): Marker => {
      if (savedMarker?.id === id) return { ...savedMarker, ...selectChangedContent(row, content) };
      lastSortIndex += 1;
      return { ...content, id, memberId: key.memberId, reportId: key.reportId, sortIndex: lastSortIndex };
    });
  });
  await saveRecords(transaction, 'marker', changedMarkers);
}

/**
 * Applies the user's changes to a saved report. Nothing else is written, so an edit from another phone survives.
 * `reportDate` is null when the user did not change it.
 */
export async function saveReportEdits(
  transaction: Transaction,
  key: DraftKey,
  reportDate: LocalDate | null,
  rows: ReviewRow[],
): Promise<void> {
  await deleteDraft(transaction, key.reportId);
  const changedRows = rows.filter(isRowChanged);
  if (changedRows.length === 0 && reportDate === null) return;

  const fields: Partial<Report> = { acknowledgedAt: null, ...(reportDate !== null && { reportDate }) };
  await updateRecord(transaction, 'report', key.reportId, fields);
  await saveChangedMarkers(transaction, key, listIncludedRows(changedRows));
  const deletedIds = changedRows.filter((row) => row.isDeleted).map((row) => row.id);
  await deleteRecords(transaction, 'marker', deletedIds);
}
