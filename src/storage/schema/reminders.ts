import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { NudgeKind } from '@/domain/reminders/reminder';

export const reminders = sqliteTable('reminders', {
  id: text('id').primaryKey(),
  memberId: text('member_id').notNull(),
  kind: text('kind').$type<NudgeKind>().notNull(),
  /** Null for the daily reminder. */
  date: text('date'),
  time: text('time').notNull(),
});
