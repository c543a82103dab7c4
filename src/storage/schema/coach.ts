import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A question that has no reply yet. It becomes a chat message together with its reply. */
export const pendingQuestions = sqliteTable('pending_questions', {
  id: text('id').primaryKey(),
  memberId: text('member_id').notNull(),
  text: text('text').notNull(),
  status: text('status', { enum: ['pending', 'failed'] }).notNull(),
  createdAt: integer('created_at').notNull(),
});

export const markerExplanations = sqliteTable('marker_explanations', {
  markerId: text('marker_id').primaryKey(),
  reportId: text('report_id').notNull(),
  memberId: text('member_id').notNull(),
  status: text('status', { enum: ['pending', 'ready', 'failed'] }).notNull(),
});
