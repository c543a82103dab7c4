import { and, asc, between, desc, eq, isNotNull, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { DatedWeight } from '@/domain/bioAge/contributions';
import type { HabitValues } from '@/domain/habits/habit';
import { deriveDailyLogId } from '@/domain/ids';
import type { DailyLog, LocalDate } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { deleteRecords, saveRecords } from '../records/changes';
import { dailyLogs } from '../schema/records';

/** Returns the logs from `firstDate` to `lastDate` inclusive, oldest first. */
export function listLogs(
  session: Session,
  memberId: string,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<DailyLog[]> {
  return session
    .select()
    .from(dailyLogs)
    .where(and(eq(dailyLogs.memberId, memberId), between(dailyLogs.date, firstDate, lastDate)))
    .orderBy(asc(dailyLogs.date));
}

/** Returns the newest log on or before `lastDate`. */
export async function getLatestLog(session: Session, memberId: string, lastDate: LocalDate): Promise<DailyLog | null> {
  const [log] = await session
    .select()
    .from(dailyLogs)
    .where(and(eq(dailyLogs.memberId, memberId), lte(dailyLogs.date, lastDate)))
    .orderBy(desc(dailyLogs.date))
    .limit(1);
  return log ?? null;
}

/** Returns the newest weight on or before `lastDate`. */
export async function getLatestWeight(
  session: Session,
  memberId: string,
  lastDate: LocalDate,
): Promise<DatedWeight | null> {
  const [weight] = await session
    .select({ date: dailyLogs.date, weightKg: sql<number>`${dailyLogs.weightKg}` })
    .from(dailyLogs)
    .where(and(eq(dailyLogs.memberId, memberId), lte(dailyLogs.date, lastDate), isNotNull(dailyLogs.weightKg)))
    .orderBy(desc(dailyLogs.date))
    .limit(1);
  return weight ?? null;
}

/** Returns the first date of the newest run of consecutive logs on or before `lastDate`. */
export async function getStreakStartDate(
  session: Session,
  memberId: string,
  lastDate: LocalDate,
): Promise<LocalDate | null> {
  const previousLogs = alias(dailyLogs, 'previous_logs');
  const previousDayLog = session
    .select({ date: previousLogs.date })
    .from(previousLogs)
    .where(and(eq(previousLogs.memberId, memberId), eq(previousLogs.date, sql`date(${dailyLogs.date}, '-1 day')`)));
  const [log] = await session
    .select({ date: dailyLogs.date })
    .from(dailyLogs)
    .where(and(eq(dailyLogs.memberId, memberId), lte(dailyLogs.date, lastDate), notExists(previousDayLog)))
    .orderBy(desc(dailyLogs.date))
    .limit(1);
  return log?.date ?? null;
}

export function saveLog(
  transaction: Transaction,
  memberId: string,
  date: LocalDate,
  values: HabitValues,
): Promise<void> {
  return saveRecords(transaction, 'dailyLog', [{ ...values, id: deriveDailyLogId(memberId, date), memberId, date }]);
}

export function deleteLog(transaction: Transaction, memberId: string, date: LocalDate): Promise<void> {
  return deleteRecords(transaction, 'dailyLog', [deriveDailyLogId(memberId, date)]);
}
