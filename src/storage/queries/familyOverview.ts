import type { LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { listUnsavedReports, type UnsavedReport } from '../repositories/reportDrafts';
import { loadFamilyStatus, type MemberStatus } from './memberStatus';

export interface FamilyOverview {
  statuses: MemberStatus[];
  unsavedReports: UnsavedReport[];
}

export async function loadFamilyOverview(session: Session, today: LocalDate): Promise<FamilyOverview> {
  return { statuses: await loadFamilyStatus(session, today), unsavedReports: await listUnsavedReports(session) };
}
