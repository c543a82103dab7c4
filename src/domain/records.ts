import { z } from 'zod';

// The content of each record that is synced and exported. Forms, backups and sync all validate against these limits.
// Timestamps are milliseconds since the Unix epoch. Quantities are metric.

/** A calendar date without a time zone, formatted `YYYY-MM-DD`. */
export type LocalDate = string;

export const MAX_PAGE_COUNT = 10;

const idSchema = z.uuid();
const localDateSchema = z.iso.date();
const timestampSchema = z.int().nonnegative();

export const memberSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(60),
  birthDate: localDateSchema,
  sex: z.enum(['f', 'm']),
  relation: z.enum(['self', 'parent', 'partner', 'child', 'other']),
  heightCm: z.number().min(30).max(260).nullable(),
  color: z.enum(['green', 'blue', 'pink', 'orange', 'purple', 'teal', 'red', 'yellow']),
  // A null goal means the default for the member's age.
  sleepGoalHours: z.number().min(4).max(16).nullable(),
  waterGoalMl: z.int().min(200).max(6000).nullable(),
  stepsGoal: z.int().min(500).max(50000).nullable(),
  hasWaterGoal: z.boolean(),
  hasStepsGoal: z.boolean(),
  nextCheckupDate: localDateSchema.nullable(),
  doctorQuestions: z.string().max(2000),
  createdAt: timestampSchema,
});

export const dailyLogSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  date: localDateSchema,
  sleepHours: z.number().min(0).max(24).nullable(),
  waterMl: z.int().min(0).max(10000).nullable(),
  steps: z.int().min(0).max(100000).nullable(),
  weightKg: z.number().min(2).max(400).nullable(),
});

export const reportSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  kind: z.enum(['lab', 'home_reading']),
  reportDate: localDateSchema,
  /** The number of page images on the phone that scanned the report; 0 for manual entry. */
  pageCount: z.int().min(0).max(MAX_PAGE_COUNT),
  acknowledgedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

/** One result as printed. A numeric row has `value`; a text row has `textValue`. Grades are derived on read. */
export const markerSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  reportId: idSchema,
  code: z.string().min(1).max(160),
  name: z.string().min(1).max(120),
  value: z.number().nullable(),
  /** The number of digits printed after the decimal separator, so that 7.0 is not displayed as 7. */
  fractionDigitCount: z.int().min(0).max(6),
  comparator: z.enum(['<', '>']).nullable(),
  textValue: z.string().max(120).nullable(),
  unit: z.string().max(40),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  /** Set when the report prints a range per sex. The other range applies after a move to a member of that sex. */
  rangeSex: memberSchema.shape.sex.nullable(),
  otherSexRefLow: z.number().nullable(),
  otherSexRefHigh: z.number().nullable(),
  /** The printed expected result of a text row, such as "Negative". */
  expectedText: z.string().max(120).nullable(),
  sortIndex: z.int().nonnegative(),
});

/** The result and range fields of a marker, before any of them is set. */
export const BLANK_MEASUREMENT = {
  value: null,
  fractionDigitCount: 0,
  comparator: null,
  textValue: null,
  refLow: null,
  refHigh: null,
  rangeSex: null,
  otherSexRefLow: null,
  otherSexRefHigh: null,
  expectedText: null,
};

export const chatMessageSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  role: z.enum(['user', 'coach']),
  /** Who answers the message, or wrote it: the AI model, the on-device coach, or the fixed emergency advice. */
  source: z.enum(['model', 'local', 'emergency']),
  text: z.string().min(1).max(8000),
  contextSummary: z.string().max(16000),
  createdAt: timestampSchema,
});

export const nudgeSchema = z.object({
  id: idSchema,
  /** The recipient. */
  memberId: idSchema,
  fromMemberId: idSchema,
  kind: z.enum(['log', 'checkup']),
  createdAt: timestampSchema,
  deliveredAt: timestampSchema.nullable(),
});

export type Member = z.infer<typeof memberSchema>;
export type DailyLog = z.infer<typeof dailyLogSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Marker = z.infer<typeof markerSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type Nudge = z.infer<typeof nudgeSchema>;

export type Sex = Member['sex'];
export type Relation = Member['relation'];
export type MemberColor = Member['color'];

export const recordSchemas = {
  member: memberSchema,
  dailyLog: dailyLogSchema,
  report: reportSchema,
  marker: markerSchema,
  chatMessage: chatMessageSchema,
  nudge: nudgeSchema,
};

export type RecordType = keyof typeof recordSchemas;
