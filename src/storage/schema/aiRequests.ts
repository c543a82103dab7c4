import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** The persistent queue. A response is applied only while its row still exists. */
export const aiRequests = sqliteTable(
  'ai_requests',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    kind: text('kind', { enum: ['extraction', 'explanation', 'coach'] }).notNull(),
    /** The id of the report draft, marker or question that the request is about. */
    subjectId: text('subject_id').notNull(),
    memberId: text('member_id').notNull(),
    reportId: text('report_id'),
    attemptCount: integer('attempt_count').notNull().default(0),
    nextAttemptAt: integer('next_attempt_at').notNull().default(0),
  },
  (table) => [uniqueIndex('ai_requests_by_subject').on(table.kind, table.subjectId)],
);
