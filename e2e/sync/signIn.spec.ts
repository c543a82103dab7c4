import { expect, test } from '@playwright/test';

import { createBackup } from '@/storage/backup/createBackup';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { deleteRecords } from '@/storage/records/changes';
import { adoptForeignData, reconcileMembers } from '@/sync/reconciliation';
import { resolveHeldDeletions } from '@/sync/restoredRecords';
import { runSync } from '@/sync/runSync';
import { OWNER } from '@test/database';
import { readRecords, readRows } from '@test/records';

import { createAccount, createSyncClient, type SyncClient } from './client';
import { MARKERS } from './edits';

const REPORTS = [{ reportDate: '2026-02-01', markers: MARKERS }];
const MAYA = { ...OWNER, reports: REPORTS };
const SAM = { ...MAYA, name: 'Sam', birthDate: '1985-01-01' };
const DAD = { name: 'Dad', birthDate: '1958-02-01', sex: 'm', relation: 'parent', reports: REPORTS };

async function createSyncedPhone(seeds) {
  const credentials = await createAccount();
  const client = await createSyncClient(credentials, seeds);
  await runSync(client);
  return { credentials, client };
}

/** Returns `name relation reportCount` for each member that a new phone downloads from the account. */
async function describeAccount(credentials) {
  const client = await createSyncClient(credentials);
  await runSync(client);
  const reports = await readRows(client.database, 'report');
  return (await readRows(client.database, 'member'))
    .map(({ id, name, relation }) => `${name} ${relation} ${reports.filter(({ memberId }) => memberId === id).length}`)
    .sort();
}

async function transferBackup(source: SyncClient, destination: SyncClient) {
  const backup = await source.database.read((session) => createBackup(session, new Date()));
  const choices = { mergedMemberIds: [], restoresDeleted: false };
  await destination.database.write((transaction) => restoreBackup(transaction, backup, choices));
}

test('merges the owners when birth date and sex match', async () => {
  const { credentials } = await createSyncedPhone([MAYA]);

  await runSync(await createSyncClient(credentials, [MAYA, DAD]));

  expect(await describeAccount(credentials)).toEqual(['Dad parent 1', 'Maya self 2']);
});

test('uploads nothing until the user says whether two owners are one person', async () => {
  const { credentials } = await createSyncedPhone([MAYA]);

  const decision = await runSync(await createSyncClient(credentials, [SAM]));

  expect(decision).toMatchObject({ kind: 'member_pairs' });
  expect(await describeAccount(credentials)).toEqual(['Maya self 1']);
});

test('merges only the pairs that the user confirms, and leaves one owner', async () => {
  const { credentials } = await createSyncedPhone([MAYA, DAD]);
  const client = await createSyncClient(credentials, [SAM, DAD]);
  const [, dad] = await readRows(client.database, 'member');
  await runSync(client);

  await client.database.write((transaction) => reconcileMembers(transaction, [dad.id]));
  await runSync(client);

  expect(await describeAccount(credentials)).toEqual(['Dad parent 2', 'Maya self 1', 'Sam other 1']);
});

test('uploads the data of another account only after the user adds it', async () => {
  const { client } = await createSyncedPhone([MAYA, DAD]);
  const credentials = await createAccount();
  await client.account.getState().saveCredentials(credentials);
  expect(await runSync(client)).toMatchObject({ kind: 'foreign_data' });
  expect(await describeAccount(credentials)).toEqual([]);

  await client.database.write((transaction) => adoptForeignData(transaction, credentials.userId));
  await runSync(client);

  expect(await describeAccount(credentials)).toEqual(['Dad parent 1', 'Maya self 1']);
});

test('duplicates nothing after onboarding, restoring a backup and signing in', async () => {
  const { credentials, client: oldPhone } = await createSyncedPhone([MAYA, DAD]);
  const newPhone = await createSyncClient(credentials, [OWNER]);
  await transferBackup(oldPhone, newPhone);

  await runSync(newPhone);

  expect(await readRecords(newPhone.database)).toEqual(await readRecords(oldPhone.database));
});

test('uploads a restored backup of another account under new ids', async () => {
  const { client: source } = await createSyncedPhone([MAYA, DAD]);
  const credentials = await createAccount();
  const client = await createSyncClient(credentials);
  await transferBackup(source, client);

  await runSync(client);

  expect(await describeAccount(credentials)).toEqual(['Dad parent 1', 'Maya self 1']);
});

for (const [keepsRecords, expected] of [
  [true, ['Dad parent 1', 'Maya self 1']],
  [false, ['Maya self 0']],
] as const) {
  test(`asks before tombstones erase restored records, and follows keepsRecords=${keepsRecords}`, async () => {
    const { credentials, client: oldPhone } = await createSyncedPhone([MAYA, DAD]);
    const newPhone = await createSyncClient(credentials);
    await transferBackup(oldPhone, newPhone);
    const [, dad] = await readRows(oldPhone.database, 'member');
    const [report] = await readRows(oldPhone.database, 'report');
    await oldPhone.database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));
    await oldPhone.database.write((transaction) => deleteRecords(transaction, 'report', [report.id]));
    await runSync(oldPhone);
    expect(await runSync(newPhone)).toMatchObject({ kind: 'held_deletions' });

    await newPhone.database.write((transaction) => resolveHeldDeletions(transaction, keepsRecords));
    await runSync(newPhone);

    expect(await describeAccount(credentials)).toEqual(expected);
  });
}

test('keeps a member of the account that was restored and deleted on a phone before its first sign-in', async () => {
  const { credentials, client: oldPhone } = await createSyncedPhone([MAYA, DAD]);
  const newPhone = await createSyncClient(credentials);
  await transferBackup(oldPhone, newPhone);
  const [, dad] = await readRows(newPhone.database, 'member');
  await newPhone.database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));

  await runSync(newPhone);

  expect(await describeAccount(credentials)).toEqual(['Dad parent 1', 'Maya self 1']);
  expect(await readRecords(newPhone.database)).toEqual(await readRecords(oldPhone.database));
});

test('duplicates nothing when data that was added to a second account returns to the first', async () => {
  const { credentials, client } = await createSyncedPhone([MAYA]);
  const expected = await readRecords(client.database);

  for (const nextCredentials of [await createAccount(), credentials]) {
    await client.account.getState().saveCredentials(nextCredentials);
    await client.database.write((transaction) => adoptForeignData(transaction, nextCredentials.userId));
    await runSync(client);
  }

  expect(await readRecords(client.database)).toEqual(expected);
});
