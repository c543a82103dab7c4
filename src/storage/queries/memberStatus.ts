import { computeBioAge, type BioAge } from '@/domain/bioAge/bioAge';
import type { DatedWeight } from '@/domain/bioAge/contributions';
import { getWindowStart } from '@/domain/dates';
import { compareByAttention } from '@/domain/family/ordering';
import { resolveGoals, type Goals } from '@/domain/habits/goals';
import { computeVitality, SCORE_INPUT_DAY_COUNT, type Vitality } from '@/domain/habits/vitality';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { computeAttention, type Attention } from '@/domain/lab/attention';
import type { LocalDate, Report } from '@/domain/records';

import type { Session } from '../database';
import { getLatestWeight, listLogs } from '../repositories/dailyLogs';
import { listLatestMarkers, listReportMarkers } from '../repositories/markers';
import { getMember, listMembers, type FamilyMember } from '../repositories/members';
import { listLatestLabReports, listReports } from '../repositories/reports';

/** Everything that is derived about a member for one date. */
export interface MemberStatus {
  member: FamilyMember;
  goals: Goals;
  vitality: Vitality | null;
  isLoggedToday: boolean;
  latestWeight: DatedWeight | null;
  /** The latest value of every code. */
  latestMarkers: AssessedMarker[];
  latestReport: Report | null;
  attention: Attention;
  bioAge: BioAge;
}

/** Every query is an index lookup, so the cost does not depend on the length of the member's history. */
export async function loadMemberStatus(
  session: Session,
  member: FamilyMember,
  today: LocalDate,
): Promise<MemberStatus> {
  const logs = await listLogs(session, member.id, getWindowStart(today, SCORE_INPUT_DAY_COUNT), today);
  const latestWeight = await getLatestWeight(session, member.id, today);
  const latestMarkers = await listLatestMarkers(session, member);
  const labReports = await listLatestLabReports(session, member.id);
  const homeReadings = await listReports(session, member.id, 'home_reading', 1);
  const currentReportIds = [...labReports, ...homeReadings].map(({ id }) => id);
  const currentMarkers = await listReportMarkers(session, member, currentReportIds);
  const latestReportMarkers = currentMarkers.filter(({ reportKind }) => reportKind === 'lab');
  const homeReadingMarkers = currentMarkers.filter(({ reportKind }) => reportKind === 'home_reading');

  const goals = resolveGoals(member, today);
  const vitality = computeVitality(logs, goals, today);
  return {
    member,
    goals,
    vitality,
    isLoggedToday: logs.some(({ date }) => date === today),
    latestWeight,
    latestMarkers,
    latestReport: labReports[0] ?? null,
    attention: computeAttention({ latestReportMarkers, homeReadingMarkers, latestMarkers }),
    bioAge: computeBioAge({ member, latestMarkers, latestWeight, goals, vitality }, today),
  };
}

export async function loadMemberStatusById(
  session: Session,
  memberId: string,
  today: LocalDate,
): Promise<MemberStatus | null> {
  const member = await getMember(session, memberId);
  return member && loadMemberStatus(session, member, today);
}

/** Returns the status of every member, those who need attention first. */
export async function loadFamilyStatus(session: Session, today: LocalDate): Promise<MemberStatus[]> {
  const statuses: MemberStatus[] = [];
  for (const member of await listMembers(session)) statuses.push(await loadMemberStatus(session, member, today));
  return statuses.sort((first, second) => compareByAttention(first.attention, second.attention));
}
