import { and, asc, eq, gte, isNotNull, isNull, or } from 'drizzle-orm';

import type { LocalDate } from '@/domain/records';
import type { PlanInput } from '@/domain/reminders/notificationPlan';
import type { Reminder } from '@/domain/reminders/reminder';

import type { Session, Transaction } from '../database';
import { dailyLogs, members } from '../schema/records';
import { reminders } from '../schema/reminders';

/** Returns the daily reminders, then the single ones from `today` on in order of time. */
export function listReminders(session: Session, today: LocalDate): Promise<Reminder[]> {
  return session
    .select()
    .from(reminders)
    .where(or(isNull(reminders.date), gte(reminders.date, today)))
    .orderBy(asc(reminders.date), asc(reminders.time));
}

/** Replaces the member's single reminder of the same kind. */
export async function saveSingleReminder(
  transaction: Transaction,
  reminder: Omit<Reminder, 'id'> & { date: LocalDate },
): Promise<void> {
  await transaction
    .delete(reminders)
    .where(
      and(eq(reminders.memberId, reminder.memberId), eq(reminders.kind, reminder.kind), isNotNull(reminders.date)),
    );
  await transaction.insert(reminders).values({ ...reminder, id: transaction.createId() });
}

/** Replaces the daily reminder. An empty `memberIds` turns it off. */
export async function saveDailyReminder(transaction: Transaction, memberIds: string[], time: string): Promise<void> {
  await transaction.delete(reminders).where(isNull(reminders.date));
  for (const memberId of memberIds) {
    await transaction.insert(reminders).values({ id: transaction.createId(), memberId, kind: 'log', date: null, time });
  }
}

export async function deleteReminder(transaction: Transaction, reminderId: string): Promise<void> {
  await transaction.delete(reminders).where(eq(reminders.id, reminderId));
}

export async function loadPlanInput(session: Session, today: LocalDate): Promise<PlanInput> {
  const rows = await session
    .select({ id: members.id, name: members.name, nextCheckupDate: members.nextCheckupDate, logDate: dailyLogs.date })
    .from(members)
    .leftJoin(dailyLogs, and(eq(dailyLogs.memberId, members.id), eq(dailyLogs.date, today)))
    .orderBy(asc(members.createdAt));
  return {
    members: rows.map(({ logDate, ...member }) => ({ ...member, isLoggedToday: logDate !== null })),
    reminders: await listReminders(session, today),
  };
}
