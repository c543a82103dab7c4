import { createTestDatabase, openTestConnection, OWNER } from '@test/database';
import { readRecords } from '@test/records';

import { migrateDatabase, NewerDatabaseError } from './migrate';
import { createMember, listMembers } from './repositories/members';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";

describe('transactions', () => {
  test('rolls back every statement of a write that throws', async () => {
    const database = await createTestDatabase();

    const write = database.write(async (transaction) => {
      await createMember(transaction, OWNER);
      throw new Error('interrupted');
    });

    await expect(write).rejects.toThrow('interrupted');
    expect(await readRecords(database)).toEqual({});
  });

  test('runs overlapping writes one after another', async () => {
    const database = await createTestDatabase();

    await Promise.all(
      ['A', 'B', 'C'].map((name) => database.write((transaction) => createMember(transaction, { ...OWNER, name }))),
    );

    expect((await database.read(listMembers)).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });

  test('reports a full disk and keeps the stored records', async () => {
    const connection = await openTestConnection();
    const database = await createTestDatabase([OWNER], { connection });
    const expected = await readRecords(database);
    await connection.executeScript('PRAGMA max_page_count = 1');

    const write = database.write(async (transaction) => {
      for (let index = 0; index < 9; index++)
        await createMember(transaction, { ...OWNER, doctorQuestions: 'x'.repeat(2000) });
    });

    await expect(write).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
    expect(await readRecords(database)).toEqual(expected);
  });

  test('tells subscribers which tables a write changed', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.write((transaction) => createMember(transaction, OWNER));

    expect(listener).toHaveBeenCalledWith(new Set(['members', 'tombstones']));
  });
});

describe('migrations', () => {
  test('applies only the scripts that are new', async () => {
    const connection = await openTestConnection();
    await migrateDatabase(connection, [CREATE_NOTES]);

    await migrateDatabase(connection, [CREATE_NOTES, "INSERT INTO notes VALUES ('added');"]);

    expect(await connection.executeStatement('SELECT text FROM notes', [])).toEqual([['kept'], ['added']]);
  });

  test('keeps the previous version and its data when a script fails midway', async () => {
    const connection = await openTestConnection();

    await expect(migrateDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; INVALID;'])).rejects.toThrow();

    const statement = 'SELECT text, user_version FROM notes, pragma_user_version';
    expect(await connection.executeStatement(statement, [])).toEqual([['kept', 1]]);
  });

  test('refuses a database that a newer release wrote', async () => {
    const connection = await openTestConnection();
    await migrateDatabase(connection, [CREATE_NOTES]);

    await expect(migrateDatabase(connection, [])).rejects.toThrow(NewerDatabaseError);
  });
});
