import type { Marker, Report } from '@/domain/records';

import type { Session } from '../database';
import { listEditableMarkers } from '../repositories/markers';
import { getMember, type FamilyMember } from '../repositories/members';
import { getDraft, type DraftKey, type ReportDraft } from '../repositories/reportDrafts';
import { listPages, type ReportPage } from '../repositories/reportPages';
import { getReport } from '../repositories/reports';

/** A report at any step from scanning to editing. It has a `draft`, a `savedReport`, or both. */
export interface ReportCapture extends DraftKey {
  member: FamilyMember;
  draft: ReportDraft | null;
  savedReport: Report | null;
  savedMarkers: Marker[];
  pages: ReportPage[];
}

export async function loadReportCapture(session: Session, reportId: string): Promise<ReportCapture | null> {
  const draft = await getDraft(session, reportId);
  const savedReport = await getReport(session, reportId);
  const memberId = (savedReport ?? draft)?.memberId;
  const member = memberId ? await getMember(session, memberId) : null;
  if (!member) return null;
  const savedMarkers = await listEditableMarkers(session, member, reportId);
  const pages = await listPages(session, reportId);
  return { reportId, memberId: member.id, member, draft, savedReport, savedMarkers, pages };
}
