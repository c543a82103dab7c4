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

export async function openExpoDatabase(): Promise<Database> {
  const connection = createConnection(await openDatabaseAsync('labkin.db'));
  // Overwrites deleted rows, so that deleted health data does not stay readable in the file.
  await connection.executeScript('PRAGMA secure_delete = ON');
  await migrateDatabase(connection, Object.values(migrationBundle.migrations));
  return createDatabase(connection, { getTime: () => Date.now(), createId: randomUUID });
}
