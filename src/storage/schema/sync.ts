import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. It outlives sign-out, because it names the account that this phone's data was synced with. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  userId: text('user_id'),
  syncEpoch: text('sync_epoch'),
  /** Server time minus device time. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  lastSyncAt: integer('last_sync_at'),
  /** When this phone last asked the server to delete the account. */
  deletionRequestedAt: integer('deletion_requested_at'),
  /** False after a first sign-in: nothing uploads until the phone's members are compared with the account's. */
  isReconciled: integer('is_reconciled', { mode: 'boolean' }).notNull().default(false),
});

export const syncCursors = sqliteTable('sync_cursors', {
  memberId: text('member_id').primaryKey(),
  version: integer('version').notNull(),
});

/** The accounts that can access a member. Only the server sets these. */
export const memberAccess = sqliteTable('member_access', {
  memberId: text('member_id').primaryKey(),
  organizerUserId: text('organizer_user_id'),
  linkedUserId: text('linked_user_id'),
});

/** A member or report that a restore added and the server has not confirmed. A tombstone erases it only after asking. */
export const restoredRecords = sqliteTable('restored_records', {
  id: text('id').primaryKey(),
  type: text('type', { enum: ['member', 'report'] }).notNull(),
  memberId: text('member_id').notNull(),
  /** The timestamp of the account's tombstone, while the user has not decided. */
  remoteDeletedAt: integer('remote_deleted_at'),
});
