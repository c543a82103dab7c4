import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. It outlives sign-out, because it names the account that this phone's data was synced with. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  userId: text('user_id'),
  syncEpoch: text('sync_epoch'),
  /** Server time minus device time. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  lastSyncAt: integer('last_sync_at'),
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
