import { getWindowStart } from '@/domain/dates';
import { SCORE_INPUT_DAY_COUNT } from '@/domain/habits/vitality';
import type { DailyLog, LocalDate, Member } from '@/domain/records';

import type { Session } from '../database';
import { getRowsById } from '../records/rows';
import { getLatestLog, listLogs } from '../repositories/dailyLogs';

export interface LogEditorData {
  member: Member;
  date: LocalDate;
  /** The log that fills the form: that of `date`, else the closest earlier one, else the latest one. */
  sourceLog: DailyLog | null;
  /** The logs on which today's score depends. */
  scoreLogs: DailyLog[];
}

export async function loadLogEditor(
  session: Session,
  memberId: string,
  date: LocalDate,
  today: LocalDate,
): Promise<LogEditorData | null> {
  const member = (await getRowsById(session, 'member', [memberId])).get(memberId);
  if (!member) return null;
  const scoreLogs = await listLogs(session, memberId, getWindowStart(today, SCORE_INPUT_DAY_COUNT), today);
  const sourceLog =
    scoreLogs.filter((log) => log.date <= date).at(-1) ??
    (await getLatestLog(session, memberId, date)) ??
    (await getLatestLog(session, memberId, today));
  return { member, date, sourceLog, scoreLogs };
}
