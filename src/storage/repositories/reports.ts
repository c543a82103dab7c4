import { and, desc, eq } from 'drizzle-orm';

import type { Marker, Report } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { saveRecords } from '../records/changes';
import { reports } from '../schema/records';

export type NewMarker = Pick<Marker, 'code' | 'name'> & Partial<Omit<Marker, 'memberId' | 'reportId' | 'sortIndex'>>;

export type NewReport = Pick<Report, 'memberId' | 'reportDate'> & Partial<Report>;

const MARKER_DEFAULTS = {
  value: null,
  fractionDigitCount: 0,
  comparator: null,
  textValue: null,
  unit: '',
  refLow: null,
  refHigh: null,
  expectedText: null,
};

export async function getReport(session: Session, reportId: string): Promise<Report | null> {
  const [report] = await session.select().from(reports).where(eq(reports.id, reportId));
  return report ?? null;
}

/** Returns a member's reports of one kind, newest first. */
export function listReports(session: Session, memberId: string, kind: Report['kind'], limit = -1): Promise<Report[]> {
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
    ...MARKER_DEFAULTS,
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
