import { getPeriodStart } from '@/domain/habits/series';
import type { DailyLog, LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { listLogs } from '../repositories/dailyLogs';
import { loadMemberStatusById, type MemberStatus } from './memberStatus';
import { listReportItems, type ReportListItem } from './reportList';

export interface DashboardData {
  status: MemberStatus;
  monthLogs: DailyLog[];
  reportItems: ReportListItem[];
}

export async function loadDashboard(
  session: Session,
  memberId: string,
  today: LocalDate,
): Promise<DashboardData | null> {
  const status = await loadMemberStatusById(session, memberId, today);
  if (!status) return null;
  return {
    status,
    monthLogs: await listLogs(session, memberId, getPeriodStart('month', today), today),
    reportItems: await listReportItems(session, memberId),
  };
}
