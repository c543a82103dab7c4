import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createDatabase, type Database, type SqlConnection } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrate';
import migrationBundle from '@/storage/migrations/migrations';

function createConnection(sqlite: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => sqlite.execAsync(script),
    async executeStatement(source, parameters) {
      const statement = await sqlite.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync repeats a statement's failure with a message that would mask the original error.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}

/**
 * Returns a function that opens and migrates the database once. The app mounts again when Android recreates its
 * activity, and expo-sqlite closes the native connection when any one of its handles is garbage collected.
 */
export function createDatabaseOpener(): () => Promise<Database> {
  let connection: SqlConnection | undefined;
  let database: Database | undefined;
  return async function openDatabase() {
    if (database) return database;
    connection ??= createConnection(await openDatabaseAsync('labkin.db'));
    // Overwrites deleted rows, so that deleted health data does not stay readable in the file.
    await connection.executeScript('PRAGMA secure_delete = ON');
    await migrateDatabase(connection, Object.values(migrationBundle.migrations));
    database = createDatabase(connection, { getTime: () => Date.now(), createId: randomUUID });
    return database;
  };
}

export const openExpoDatabase = createDatabaseOpener();
