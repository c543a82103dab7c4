import {
  buildHomeReading,
  createReadingMarkers,
  READING_FIELD_NAMES,
  type HomeReading,
  type ReadingValues,
} from '@/domain/bloodPressure/reading';
import type { Member } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { deleteRecords, saveRecords, updateRecord } from '../records/changes';
import { listReportMarkers } from './markers';
import { createReport, listReports } from './reports';

/** Returns the newest `limit` readings, newest first. */
export async function listHomeReadings(session: Session, member: Member, limit: number): Promise<HomeReading[]> {
  const reports = await listReports(session, member.id, 'home_reading', limit);
  const markersByReportId = new Map(reports.map(({ id }): [string, HomeReading['markers']] => [id, []]));
  for (const marker of await listReportMarkers(session, member, [...markersByReportId.keys()])) {
    markersByReportId.get(marker.reportId)?.push(marker);
  }
  return reports
    .map((report) => buildHomeReading(report, markersByReportId.get(report.id) ?? []))
    .filter((reading) => reading !== null);
}

export async function createHomeReading(
  transaction: Transaction,
  memberId: string,
  values: ReadingValues,
): Promise<void> {
  const report = { memberId, kind: 'home_reading', reportDate: values.date } as const;
  await createReport(transaction, report, createReadingMarkers(values));
}

/** Corrects `reading` in place. Changing one of its numbers clears "Discussed with a doctor". */
export async function updateHomeReading(
  transaction: Transaction,
  reading: HomeReading,
  values: ReadingValues,
): Promise<void> {
  const { id: reportId, memberId } = reading.report;
  const markers = createReadingMarkers(values).map((marker) => {
    const id = reading.markers.find(({ code }) => code === marker.code)?.id ?? transaction.createId();
    return { ...marker, id, reportId, memberId };
  });
  const removedIds = reading.markers.map(({ id }) => id).filter((id) => !markers.some((marker) => marker.id === id));
  const hasChangedNumber = READING_FIELD_NAMES.some((field) => values[field] !== reading[field]);

  await updateRecord(transaction, 'report', reportId, {
    reportDate: values.date,
    ...(hasChangedNumber && { acknowledgedAt: null }),
  });
  await saveRecords(transaction, 'marker', markers);
  await deleteRecords(transaction, 'marker', removedIds);
}
