import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A question that has no reply yet. It becomes a chat message together with its reply. */
export const pendingQuestions = sqliteTable('pending_questions', {
  id: text('id').primaryKey(),
  memberId: text('member_id').notNull(),
  text: text('text').notNull(),
  status: text('status', { enum: ['pending', 'failed'] }).notNull(),
  errorCode: text('error_code'),
  createdAt: integer('created_at').notNull(),
});

export const markerExplanations = sqliteTable('marker_explanations', {
  markerId: text('marker_id').primaryKey(),
  reportId: text('report_id').notNull(),
  memberId: text('member_id').notNull(),
  status: text('status', { enum: ['pending', 'ready', 'failed'] }).notNull(),
  /** The serialized request. An edit of the marker, report or member changes it, which invalidates the row. */
  requestKey: text('request_key').notNull(),
  parts: text('parts', { mode: 'json' }).$type<Record<'meaning' | 'causes' | 'lifestyle' | 'seeDoctor', string>>(),
});
