import { and, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records';

import type { Session, Transaction } from '../database';
import { aiRequests } from '../schema/aiRequests';
import { markerExplanations } from '../schema/coach';
import { chatMessages, dailyLogs, markers, nudges, reports, tombstones } from '../schema/records';
import { memberAccess, restoredRecords } from '../schema/sync';
import { memberLocalTables, recordTables, reportLocalTables, type RecordRow, type Tombstone } from './tables';

// Reads and writes record rows exactly as given. Local edits go through `changes.ts`, which sets the sync fields.

// 1,000 rows of the widest table stay below SQLite's limit of 32,766 bound parameters.
const UPSERT_ROW_COUNT = 1000;

/** SQLite returns every row for a negative `LIMIT`. */
export const NO_LIMIT = -1;

/** Binds `values` as one JSON parameter, so that their count is not limited. */
export function matchAny(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

async function upsertRows(transaction: Transaction, table: SQLiteTable, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const set = Object.fromEntries(columns.map(([key, { name }]) => [key, sql`excluded.${sql.identifier(name)}`]));
  for (let start = 0; start < rows.length; start += UPSERT_ROW_COUNT) {
    const batch = rows.slice(start, start + UPSERT_ROW_COUNT);
    await transaction
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: sql`id`, set });
  }
}

async function updateRecencyKeys(transaction: Transaction, markerCondition: SQL): Promise<void> {
  const recencyKey = sql`(select printf('%s %016d', ${reports.reportDate}, ${reports.createdAt})
    from ${reports} where ${reports.id} = ${markers.reportId})`;
  await transaction.update(markers).set({ recencyKey }).where(markerCondition);
}

export async function selectRows<Type extends RecordType>(
  session: Session,
  type: Type,
  condition?: SQL,
  limit = NO_LIMIT,
): Promise<RecordRow<Type>[]> {
  const table: SQLiteTable = recordTables[type];
  return (await session.select().from(table).where(condition).limit(limit)) as RecordRow<Type>[];
}

export async function getRowsById<Type extends RecordType>(
  session: Session,
  type: Type,
  ids: string[],
): Promise<Map<string, RecordRow<Type>>> {
  const rows = await selectRows(session, type, matchAny(recordTables[type].id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function getTombstonesById(session: Session, ids: string[]): Promise<Map<string, Tombstone>> {
  const rows = await session.select().from(tombstones).where(matchAny(tombstones.id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts or replaces `rows`, and removes their tombstones. */
export async function putRows(transaction: Transaction, type: RecordType, rows: RecordRow[]): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await upsertRows(transaction, recordTables[type], rows);
  await transaction.delete(tombstones).where(matchAny(tombstones.id, ids));
  if (type === 'report') await updateRecencyKeys(transaction, matchAny(markers.reportId, ids));
  if (type === 'marker') await updateRecencyKeys(transaction, matchAny(markers.id, ids));
}

async function eraseMemberChildren(transaction: Transaction, memberIds: string[]): Promise<void> {
  const childTables = [dailyLogs, reports, markers, chatMessages, nudges];
  for (const table of [...childTables, memberAccess, restoredRecords, ...memberLocalTables]) {
    await transaction.delete(table).where(matchAny(table.memberId, memberIds));
  }
  await transaction
    .delete(tombstones)
    .where(and(matchAny(tombstones.memberId, memberIds), ne(tombstones.type, 'member')));
}

/** Removes the rows with `ids` and everything under them, without writing tombstones. */
export async function eraseRows(transaction: Transaction, type: RecordType, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.delete(recordTables[type]).where(matchAny(recordTables[type].id, ids));
  if (type === 'member') await eraseMemberChildren(transaction, ids);
  if (type === 'report') {
    await transaction.delete(restoredRecords).where(matchAny(restoredRecords.id, ids));
    for (const table of [markers, ...reportLocalTables]) {
      await transaction.delete(table).where(matchAny(table.reportId, ids));
    }
  }
  if (type === 'marker') {
    await transaction.delete(markerExplanations).where(matchAny(markerExplanations.markerId, ids));
    await transaction.delete(aiRequests).where(matchAny(aiRequests.subjectId, ids));
  }
}

/** Stores tombstones of one record type, and erases the rows that they replace. */
export async function putTombstones(transaction: Transaction, type: RecordType, rows: Tombstone[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await eraseRows(transaction, type, ids);
  await upsertRows(transaction, tombstones, rows);
}
