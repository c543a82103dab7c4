import { count, eq } from 'drizzle-orm';

import type { Session } from '../database';
import { listReports } from '../repositories/reports';
import { dailyLogs } from '../schema/records';
import { listReportItems } from './reportList';

export interface MemberRecordCounts {
  logCount: number;
  /** Includes unsaved reports. */
  reportCount: number;
  homeReadingCount: number;
}

export async function countMemberRecords(session: Session, memberId: string): Promise<MemberRecordCounts> {
  const [logs] = await session.select({ rowCount: count() }).from(dailyLogs).where(eq(dailyLogs.memberId, memberId));
  return {
    logCount: logs?.rowCount ?? 0,
    reportCount: (await listReportItems(session, memberId)).length,
    homeReadingCount: (await listReports(session, memberId, 'home_reading')).length,
  };
}
