import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { createDatabase, type Database, type SqlConnection } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrate';

import { seedMembers, type MemberSeed } from '../dev/samples/seed';

const MIGRATION_DIRECTORY = path.join(__dirname, '../src/storage/migrations');

export const OWNER: MemberSeed = { name: 'Maya', birthDate: '1988-05-14', sex: 'f', relation: 'self' };

function readMigrationScripts(): string[] {
  return readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'));
}

/** Opens an empty in-memory SQLite database. */
export async function openTestConnection(): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    async executeScript(script) {
      sqlite.run(script);
    },
    executeStatement: async (statement, parameters) => sqlite.exec(statement, parameters)[0]?.values ?? [],
  };
}

interface TestDatabaseOptions {
  connection?: SqlConnection;
  getTime?: () => number;
  createId?: () => string;
}

export async function createTestDatabase(
  seeds: MemberSeed[] = [],
  options: TestDatabaseOptions = {},
): Promise<Database> {
  const connection = options.connection ?? (await openTestConnection());
  await migrateDatabase(connection, readMigrationScripts());
  const database = createDatabase(connection, { getTime: () => Date.now(), createId: () => randomUUID(), ...options });
  await database.write((transaction) => seedMembers(transaction, seeds));
  return database;
}
