import { recordSchemas } from '@/domain/records';
import type { Database } from '@/storage/database';
import { selectRows } from '@/storage/records/rows';
import { RECORD_TYPES } from '@/storage/records/tables';

/** Returns the content of every record by id, without sync state. */
export function readRecords(database: Database) {
  return database.read(async (session) => {
    const records: Record<string, object> = {};
    for (const type of RECORD_TYPES) {
      for (const row of await selectRows(session, type)) records[row.id] = recordSchemas[type].parse(row);
    }
    return records;
  });
}

export function readRows<Type extends keyof typeof recordSchemas>(database: Database, type: Type) {
  return database.read((session) => selectRows(session, type));
}
