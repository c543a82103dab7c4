import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChatMessage, Marker, Member, Nudge, RecordType, Report } from '@/domain/records';

// Every row of these tables syncs. Data that stays on the phone has tables of its own.

const syncColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  isDirty: integer('is_dirty', { mode: 'boolean' }).notNull(),
  /** 0 until the server has stored the record. */
  remoteVersion: integer('remote_version').notNull(),
  /** Set when the server rejected this version of the record. */
  syncErrorCode: text('sync_error_code'),
};

const isDirty = sql`is_dirty = 1`;

export const members = sqliteTable('members', {
  ...syncColumns,
  name: text('name').notNull(),
  birthDate: text('birth_date').notNull(),
  sex: text('sex').$type<Member['sex']>().notNull(),
  relation: text('relation').$type<Member['relation']>().notNull(),
  heightCm: real('height_cm'),
  color: text('color').$type<Member['color']>().notNull(),
  sleepGoalHours: real('sleep_goal_hours'),
  waterGoalMl: integer('water_goal_ml'),
  stepsGoal: integer('steps_goal'),
  hasWaterGoal: integer('has_water_goal', { mode: 'boolean' }).notNull(),
  hasStepsGoal: integer('has_steps_goal', { mode: 'boolean' }).notNull(),
  nextCheckupDate: text('next_checkup_date'),
  doctorQuestions: text('doctor_questions').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const dailyLogs = sqliteTable(
  'daily_logs',
  {
    ...syncColumns,
    memberId: text('member_id').notNull(),
    date: text('date').notNull(),
    sleepHours: real('sleep_hours'),
    waterMl: integer('water_ml'),
    steps: integer('steps'),
    weightKg: real('weight_kg'),
  },
  (table) => [
    index('daily_logs_by_date').on(table.memberId, table.date),
    index('daily_logs_with_weight')
      .on(table.memberId, table.date)
      .where(sql`weight_kg is not null`),
    index('daily_logs_dirty').on(table.id).where(isDirty),
  ],
);

export const reports = sqliteTable(
  'reports',
  {
    ...syncColumns,
    memberId: text('member_id').notNull(),
    kind: text('kind').$type<Report['kind']>().notNull(),
    reportDate: text('report_date').notNull(),
    pageCount: integer('page_count').notNull(),
    acknowledgedAt: integer('acknowledged_at'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('reports_by_date').on(table.memberId, table.kind, table.reportDate, table.createdAt),
    index('reports_dirty').on(table.id).where(isDirty),
  ],
);

export const markers = sqliteTable(
  'markers',
  {
    ...syncColumns,
    memberId: text('member_id').notNull(),
    reportId: text('report_id').notNull(),
    code: text('code').notNull(),
    name: text('name').notNull(),
    value: real('value'),
    fractionDigitCount: integer('fraction_digit_count').notNull(),
    comparator: text('comparator').$type<NonNullable<Marker['comparator']>>(),
    textValue: text('text_value'),
    unit: text('unit').notNull(),
    refLow: real('ref_low'),
    refHigh: real('ref_high'),
    rangeSex: text('range_sex').$type<Member['sex']>(),
    otherSexRefLow: real('other_sex_ref_low'),
    otherSexRefHigh: real('other_sex_ref_high'),
    expectedText: text('expected_text'),
    sortIndex: integer('sort_index').notNull(),
    /**
     * The report's date and creation time as one sortable string, so that the latest value of a code is one index
     * lookup. Null while a download has delivered the marker but not yet its report.
     */
    recencyKey: text('recency_key'),
  },
  (table) => [
    index('markers_by_report').on(table.reportId),
    index('markers_by_code').on(table.memberId, table.code, table.recencyKey),
    index('markers_dirty').on(table.id).where(isDirty),
  ],
);

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    ...syncColumns,
    memberId: text('member_id').notNull(),
    role: text('role').$type<ChatMessage['role']>().notNull(),
    source: text('source').$type<ChatMessage['source']>().notNull(),
    text: text('text').notNull(),
    contextSummary: text('context_summary').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('chat_messages_by_time').on(table.memberId, table.createdAt),
    index('chat_messages_dirty').on(table.id).where(isDirty),
  ],
);

export const nudges = sqliteTable(
  'nudges',
  {
    ...syncColumns,
    memberId: text('member_id').notNull(),
    fromMemberId: text('from_member_id').notNull(),
    kind: text('kind').$type<Nudge['kind']>().notNull(),
    createdAt: integer('created_at').notNull(),
    deliveredAt: integer('delivered_at'),
  },
  (table) => [index('nudges_by_time').on(table.memberId, table.createdAt)],
);

/** A deleted record: its row is removed from its own table, so no query has to filter deletions. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    ...syncColumns,
    type: text('type').$type<RecordType>().notNull(),
    memberId: text('member_id').notNull(),
    movedToMemberId: text('moved_to_member_id'),
  },
  (table) => [index('tombstones_by_member').on(table.memberId), index('tombstones_dirty').on(table.id).where(isDirty)],
);
