import { and, desc, eq, max } from 'drizzle-orm';

import { BLANK_MEASUREMENT, type Marker, type Report } from '@/domain/records';

import type { ComparableReport } from '@/domain/review/duplicates';
import type { Session, Transaction } from '../database';
import { saveRecords } from '../records/changes';
import { NO_LIMIT } from '../records/rows';
import { markers, reports } from '../schema/records';

export type NewMarker = Pick<Marker, 'code' | 'name'> & Partial<Omit<Marker, 'memberId' | 'reportId' | 'sortIndex'>>;

export type NewReport = Pick<Report, 'memberId' | 'reportDate'> & Partial<Report>;

export async function getReport(session: Session, reportId: string): Promise<Report | null> {
  const [report] = await session.select().from(reports).where(eq(reports.id, reportId));
  return report ?? null;
}

/** Returns a member's reports of one kind, newest first. */
export function listReports(
  session: Session,
  memberId: string,
  kind: Report['kind'],
  limit = NO_LIMIT,
): Promise<Report[]> {
  return session
    .select()
    .from(reports)
    .where(and(eq(reports.memberId, memberId), eq(reports.kind, kind)))
    .orderBy(desc(reports.reportDate), desc(reports.createdAt))
    .limit(limit);
}

export async function createReport(
  transaction: Transaction,
  fields: NewReport,
  newMarkers: NewMarker[],
): Promise<Report> {
  const report: Report = {
    id: transaction.createId(),
    kind: 'lab',
    pageCount: 0,
    acknowledgedAt: null,
    createdAt: transaction.now,
    ...fields,
  };
  const markers = newMarkers.map((marker, sortIndex) => ({
    ...BLANK_MEASUREMENT,
    unit: '',
    id: transaction.createId(),
    ...marker,
    memberId: report.memberId,
    reportId: report.id,
    sortIndex,
  }));
  await saveRecords(transaction, 'report', [report]);
  await saveRecords(transaction, 'marker', markers);
  return report;
}

/** Returns every lab report with the member's latest report date, newest first. They count as one report. */
export function listLatestLabReports(session: Session, memberId: string): Promise<Report[]> {
  const isMemberLabReport = and(eq(reports.memberId, memberId), eq(reports.kind, 'lab'));
  const latestDate = session
    .select({ date: max(reports.reportDate) })
    .from(reports)
    .where(isMemberLabReport);
  return session
    .select()
    .from(reports)
    .where(and(isMemberLabReport, eq(reports.reportDate, latestDate)))
    .orderBy(desc(reports.createdAt));
}

/** Returns the saved lab reports of the whole family with their results, for duplicate detection. */
export async function listComparableReports(session: Session): Promise<ComparableReport[]> {
  const { reportId, memberId, code, value, textValue } = markers;
  const rows = await session
    .select({ reportId, memberId, reportDate: reports.reportDate, result: { code, value, textValue } })
    .from(markers)
    .innerJoin(reports, eq(reports.id, reportId))
    .where(eq(reports.kind, 'lab'));
  const reportsById = new Map<string, ComparableReport>();
  for (const row of rows) {
    const report = reportsById.get(row.reportId) ?? { memberId: row.memberId, reportDate: row.reportDate, results: [] };
    report.results.push(row.result);
    reportsById.set(row.reportId, report);
  }
  return [...reportsById.values()];
}
