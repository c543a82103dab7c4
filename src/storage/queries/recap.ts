import { getWindowStart } from '@/domain/dates';
import { computeRecap, RECAP_INPUT_DAY_COUNT, type Recap, type RecapInput } from '@/domain/recap/recap';
import type { LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { getStreakStartDate, listLogs } from '../repositories/dailyLogs';
import { listLatestMarkers } from '../repositories/markers';
import { listMembers } from '../repositories/members';

export async function loadRecap(session: Session, today: LocalDate): Promise<Recap | null> {
  const windowStart = getWindowStart(today, RECAP_INPUT_DAY_COUNT);
  const inputs: RecapInput[] = [];
  for (const member of await listMembers(session)) {
    const streakStart = await getStreakStartDate(session, member.id, today);
    const firstDate = streakStart !== null && streakStart < windowStart ? streakStart : windowStart;
    const logs = await listLogs(session, member.id, firstDate, today);
    inputs.push({ member, logs, latestMarkers: await listLatestMarkers(session, member) });
  }
  return computeRecap(inputs, today);
}
