import { sql } from 'drizzle-orm';
import { openDatabaseAsync } from 'expo-sqlite';

import { listMembers } from '@/storage/repositories/members';
import { openTestConnection, OWNER } from '@test/database';

import { seedMembers } from '../../dev/samples/seed';
import { createDatabaseOpener } from './sqlite';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const finalizeAsync = jest.fn();
const openInNewProcess = () => createDatabaseOpener()();

beforeEach(async () => {
  jest.clearAllMocks();
  const connection = await openTestConnection();
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    execAsync: connection.executeScript,
    prepareAsync: async (source) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await connection.executeStatement(source, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync,
    }),
  });
});

test('keeps a member when the migrated database is opened again', async () => {
  await (await openInNewProcess()).write((transaction) => seedMembers(transaction, [OWNER]));

  const reopenedDatabase = await openInNewProcess();

  expect(await reopenedDatabase.read(listMembers)).toMatchObject([{ name: OWNER.name }]);
});

test('returns the same database when the app mounts again', async () => {
  const openDatabase = createDatabaseOpener();

  expect(await openDatabase()).toBe(await openDatabase());
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('overwrites deleted rows', async () => {
  const database = await openInNewProcess();

  expect(await database.read((session) => session.values(sql`PRAGMA secure_delete`))).toEqual([[1]]);
});

test('reports a statement’s own error when finalizing it fails too', async () => {
  const database = await openInNewProcess();
  finalizeAsync.mockRejectedValueOnce(new Error('finalizeAsync has been rejected'));

  const query = database.read((session) => session.values(sql`select * from missing`));

  await expect(query).rejects.toHaveProperty('cause.message', 'no such table: missing');
});
