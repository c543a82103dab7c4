import type { LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { listUnsavedReports, type UnsavedReport } from '../repositories/reportDrafts';
import { listReports } from '../repositories/reports';

export type ReportListItem =
  | { status: 'saved'; id: string; reportDate: LocalDate; hasUnsavedEdits: boolean }
  | { status: 'unsaved'; id: string; report: UnsavedReport };

/** Returns a member's unsaved reports and then the saved ones, each newest first. Home readings are left out. */
export async function listReportItems(session: Session, memberId: string): Promise<ReportListItem[]> {
  const unsavedReports = await listUnsavedReports(session, memberId);
  const unsavedItems = unsavedReports
    .filter(({ isEdit }) => !isEdit)
    .map((report): ReportListItem => ({ status: 'unsaved', id: report.reportId, report }));
  const savedItems = (await listReports(session, memberId, 'lab')).map(({ id, reportDate }): ReportListItem => {
    const hasUnsavedEdits = unsavedReports.some(({ reportId }) => reportId === id);
    return { status: 'saved', id, reportDate, hasUnsavedEdits };
  });
  return [...unsavedItems, ...savedItems];
}
