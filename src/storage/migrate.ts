import { runInTransaction, type SqlConnection } from './database';

export class NewerDatabaseError extends Error {}

/** Applies each script that `PRAGMA user_version` has not counted. A failed script leaves the previous version. */
export async function migrateDatabase(connection: SqlConnection, migrationScripts: string[]): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const currentVersion = Number(versionRow?.[0]);
  if (currentVersion > migrationScripts.length) {
    throw new NewerDatabaseError(`user_version=${currentVersion} exceeds migration_count=${migrationScripts.length}`);
  }
  for (const [index, script] of migrationScripts.entries()) {
    if (index < currentVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
