import { deriveDailyLogId } from '@/domain/ids';
import type { ChatMessage, DailyLog } from '@/domain/records';
import type { Transaction } from '@/storage/database';
import { saveRecords } from '@/storage/records/changes';
import { createMember, type NewMember } from '@/storage/repositories/members';
import { createReport, type NewMarker, type NewReport } from '@/storage/repositories/reports';

export type LogSeed = Pick<DailyLog, 'date'> & Partial<DailyLog>;
export type ReportSeed = Omit<NewReport, 'memberId'> & { markers: NewMarker[] };

/** A member and their records as plain data, for the sample family, tests and benchmarks. */
export interface MemberSeed extends NewMember {
  logs?: LogSeed[];
  reports?: ReportSeed[];
  chatMessages?: Omit<ChatMessage, 'id' | 'memberId'>[];
}

const EMPTY_LOG = { sleepHours: null, waterMl: null, steps: null, weightKg: null };

export async function seedLogs(transaction: Transaction, memberId: string, logs: LogSeed[]): Promise<void> {
  const dailyLogs = logs.map((log) => ({ ...EMPTY_LOG, ...log, memberId, id: deriveDailyLogId(memberId, log.date) }));
  await saveRecords(transaction, 'dailyLog', dailyLogs);
}

export async function seedMembers(transaction: Transaction, seeds: MemberSeed[]): Promise<void> {
  for (const { logs = [], reports = [], chatMessages = [], ...fields } of seeds) {
    const { id: memberId } = await createMember(transaction, fields);
    await seedLogs(transaction, memberId, logs);
    for (const { markers, ...report } of reports) await createReport(transaction, { ...report, memberId }, markers);
    const messages = chatMessages.map((message) => ({ ...message, memberId, id: transaction.createId() }));
    await saveRecords(transaction, 'chatMessage', messages);
  }
}
