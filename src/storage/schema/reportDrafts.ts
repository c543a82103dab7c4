import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A report that is not saved yet, or the unconfirmed edits of the saved report with the same id. */
export const reportDrafts = sqliteTable('report_drafts', {
  reportId: text('report_id').primaryKey(),
  memberId: text('member_id').notNull(),
  reportDate: text('report_date').notNull(),
  status: text('status', { enum: ['draft', 'extracting', 'review', 'failed'] }).notNull(),
  createdAt: integer('created_at').notNull(),
});

export const reportPages = sqliteTable('report_pages', {
  /** The file's name in the page directory. The directory's absolute path changes between iOS updates. */
  fileName: text('file_name').primaryKey(),
  reportId: text('report_id').notNull(),
  memberId: text('member_id').notNull(),
  sortIndex: integer('sort_index').notNull(),
});
