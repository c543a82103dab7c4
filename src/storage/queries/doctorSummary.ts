import { READING_FIELDS, selectRecentReadings } from '@/domain/bloodPressure/reading';
import { getWindowStart } from '@/domain/dates';
import { trackMarkers } from '@/domain/lab/tracking';
import type { LocalDate } from '@/domain/records';
import { EARLIER_VALUE_COUNT, HABIT_DAY_COUNT, type DoctorSummary } from '@/domain/summary/doctorSummary';

import type { Session } from '../database';
import { listLogs } from '../repositories/dailyLogs';
import { listHomeReadings } from '../repositories/homeReadings';
import { listLabMarkers, listLatestMarkers } from '../repositories/markers';
import { getMember } from '../repositories/members';

// Allows for five reports on the latest date, none of which counts as earlier.
const REPORT_COUNT_PER_CODE = 5 + EARLIER_VALUE_COUNT;
// Four readings a day for 30 days.
const MAX_READING_COUNT = 120;
const READING_CODES = Object.values(READING_FIELDS).map(({ code }) => code);

export async function loadDoctorSummary(
  session: Session,
  memberId: string,
  today: LocalDate,
): Promise<DoctorSummary | null> {
  const member = await getMember(session, memberId);
  if (!member) return null;

  // A pressure measured at a clinic is loaded separately, so that later home readings do not replace it.
  const recentMarkers = await listLatestMarkers(session, member, REPORT_COUNT_PER_CODE);
  const labMarkers = [
    ...recentMarkers.filter(({ code }) => !READING_CODES.includes(code)),
    ...(await listLabMarkers(session, member, READING_CODES)),
  ];
  return {
    member,
    today,
    markers: trackMarkers(labMarkers),
    readings: selectRecentReadings(await listHomeReadings(session, member, MAX_READING_COUNT)),
    logs: await listLogs(session, memberId, getWindowStart(today, HABIT_DAY_COUNT), today),
  };
}
