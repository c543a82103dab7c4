import { attachChanges, type TrackedMarker } from '@/domain/lab/tracking';
import type { Report } from '@/domain/records';

import type { Session } from '../database';
import { listEarlierMarkers, listReportMarkers } from '../repositories/markers';
import { listMembers, type FamilyMember } from '../repositories/members';
import { listUnsavedReports } from '../repositories/reportDrafts';
import { listPages } from '../repositories/reportPages';
import { getReport } from '../repositories/reports';

// More than one, so that a result in an unconvertible unit does not hide the comparable one before it.
const EARLIER_COUNT_PER_CODE = 3;

export interface ReportDetailData {
  report: Report;
  member: FamilyMember;
  otherMembers: FamilyMember[];
  markers: TrackedMarker[];
  /** Less than `report.pageCount` on any phone but the one that scanned the report. */
  localPageCount: number;
  hasUnsavedEdits: boolean;
}

export async function loadReportDetail(session: Session, reportId: string): Promise<ReportDetailData | null> {
  const report = await getReport(session, reportId);
  const members = await listMembers(session);
  const member = members.find(({ id }) => id === report?.memberId);
  if (!report || !member) return null;

  const markers = await listReportMarkers(session, member, [reportId]);
  const earlierMarkers = await listEarlierMarkers(session, member, report, EARLIER_COUNT_PER_CODE);
  const unsavedReports = await listUnsavedReports(session, member.id);
  return {
    report,
    member,
    otherMembers: members.filter((other) => other !== member),
    markers: attachChanges(markers, earlierMarkers),
    localPageCount: (await listPages(session, reportId)).length,
    hasUnsavedEdits: unsavedReports.some((unsaved) => unsaved.reportId === reportId),
  };
}
