import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalDate } from '@/domain/records';
import type { ReviewRow } from '@/domain/review/row';

/** A report that is not saved yet, or the unconfirmed edits of the saved report with the same id. */
export const reportDrafts = sqliteTable('report_drafts', {
  reportId: text('report_id').primaryKey(),
  memberId: text('member_id').notNull(),
  /** The date that the user chose. It has no default, so that an old report is never dated today by accident. */
  reportDate: text('report_date'),
  status: text('status', { enum: ['draft', 'extracting', 'review', 'failed'] }).notNull(),
  /** The cause of the `failed` status. */
  errorCode: text('error_code'),
  dateCandidates: text('date_candidates', { mode: 'json' }).$type<LocalDate[]>().notNull().default([]),
  rows: text('rows', { mode: 'json' }).$type<ReviewRow[]>().notNull().default([]),
  /** When the Scan screen last stored this draft, which it does before it opens the camera. */
  scannedAt: integer('scanned_at'),
  createdAt: integer('created_at').notNull(),
});

/** An upload (a file that the user added), or one page that the server found in an upload. */
export const reportPages = sqliteTable(
  'report_pages',
  {
    /** The file's name in the page directory. The directory's absolute path changes between iOS updates. */
    fileName: text('file_name').primaryKey(),
    reportId: text('report_id').notNull(),
    memberId: text('member_id').notNull(),
    sortIndex: integer('sort_index').notNull(),
    /** False for a PDF, and for a page of a PDF that the server could not render, which has no file. */
    isImage: integer('is_image', { mode: 'boolean' }).notNull().default(true),
    /** The upload that contains this page. Null on an upload's own row. */
    uploadFileName: text('upload_file_name'),
    /** The original name of a PDF. */
    displayName: text('display_name'),
    /** Why the last extraction read nothing from the page. */
    errorCode: text('error_code'),
  },
  (table) => [index('report_pages_by_report').on(table.reportId)],
);
