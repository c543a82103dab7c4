import { expect, test } from '@playwright/test';

import { TIMEOUTS_MS } from '@/api/client';
import { createBackup } from '@/storage/backup/createBackup';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { deleteRecords, updateRecord } from '@/storage/records/changes';
import { listMembers } from '@/storage/repositories/members';
import { updateSyncState } from '@/storage/repositories/syncState';
import { members } from '@/storage/schema/records';
import { reportPages } from '@/storage/schema/reportDrafts';
import { memberAccess } from '@/storage/schema/sync';
import { runSync } from '@/sync/runSync';
import { OWNER } from '@test/database';
import { readRows } from '@test/records';

import { DAD } from '../support/familySeeds';
import { createAccount, createSyncClient } from './client';
import { MARKERS } from './edits';

const OPTIONS = { timeoutMs: TIMEOUTS_MS.sync, authentication: 'required' } as const;

async function createUnlinkedPhones() {
  const organizer = await createSyncClient(await createAccount(), [OWNER, DAD]);
  const relative = await createSyncClient(await createAccount(), [
    { ...DAD, relation: 'self', reports: [{ reportDate: '2026-02-01', markers: MARKERS }] },
  ]);
  const [, { id: memberId }] = await readRows(organizer.database, 'member');
  const [report] = await readRows(relative.database, 'report');
  const page = { fileName: 'page.jpg', reportId: report.id, memberId: report.memberId, sortIndex: 0 };
  await relative.database.write((transaction) => transaction.insert(reportPages).values(page));

  async function linkMember(phone = relative) {
    for (const client of [organizer, phone]) await runSync(client);
    const { code } = await organizer.api.sendRequest(OPTIONS, (client) =>
      client.POST('/invites', { body: { memberId } }),
    );
    const body = { code, birthDate: DAD.birthDate, ownMemberId: (await readRows(phone.database, 'member'))[0].id };
    await phone.api.sendRequest(OPTIONS, (client) => client.POST('/invites/accept', { body }));
    for (const client of [organizer, phone]) await runSync(client);
  }
  const unlinkMember = () =>
    organizer.api.sendRequest(OPTIONS, (client) =>
      client.DELETE('/members/{memberId}/link', { params: { path: { memberId } } }),
    );

  return { organizer, relative, memberId, linkMember, unlinkMember };
}

async function createLinkedPhones() {
  const phones = await createUnlinkedPhones();
  await phones.linkMember();
  return phones;
}

test('makes the linked member the only member on the phone of the relative', async () => {
  const { relative, memberId } = await createLinkedPhones();

  expect(await relative.database.read(listMembers)).toMatchObject([{ id: memberId, relation: 'parent', isOwn: true }]);
});

test('moves unsynced edits and deletions to the copy that the relative keeps after an unlink', async () => {
  const { organizer, relative, unlinkMember } = await createLinkedPhones();
  const [deleted, edited] = await readRows(relative.database, 'marker');
  await relative.database.write((transaction) => deleteRecords(transaction, 'marker', [deleted.id]));
  await relative.database.write((transaction) => updateRecord(transaction, 'marker', edited.id, { value: 2 }));

  await unlinkMember();
  for (const client of [relative, organizer]) await runSync(client);

  const readValues = async ({ database }) => (await readRows(database, 'marker')).map(({ value }) => value).sort();
  expect([await readValues(relative), await readValues(organizer)]).toEqual([
    [1, 2],
    [1, 1, 1],
  ]);
});

test('keeps one report with its page image through unlinking and linking again', async () => {
  const { relative, memberId, linkMember, unlinkMember } = await createLinkedPhones();

  await unlinkMember();
  await linkMember();

  const pages = await relative.database.read((session) => session.select().from(reportPages));
  expect(await readRows(relative.database, 'report')).toMatchObject([{ id: pages[0].reportId, memberId }]);
});

test('keeps the unsynced edit of a phone that was offline from before the link until after the unlink', async () => {
  const { relative, linkMember, unlinkMember } = await createUnlinkedPhones();
  await runSync(relative);
  const [marker] = await readRows(relative.database, 'marker');
  await relative.database.write((transaction) => updateRecord(transaction, 'marker', marker.id, { value: 2 }));
  await linkMember(await createSyncClient(relative.account.getState().credentials));
  await unlinkMember();

  await runSync(relative);

  expect((await readRows(relative.database, 'marker')).map(({ value }) => value).sort()).toEqual([1, 1, 2]);
});

test('keeps the page image of a phone that was offline from before the link until after the unlink', async () => {
  const { relative, linkMember, unlinkMember } = await createUnlinkedPhones();
  await runSync(relative);
  await linkMember(await createSyncClient(relative.account.getState().credentials));
  await unlinkMember();

  await runSync(relative);
  await runSync(relative);

  const pages = await relative.database.read((session) => session.select().from(reportPages));
  expect(await readRows(relative.database, 'report')).toMatchObject([{ id: pages[0].reportId }]);
});

test('keeps the relation that the organizer chose when the relative restores and edits their profile', async () => {
  const { organizer, relative, memberId } = await createLinkedPhones();
  const backup = await relative.database.read((session) => createBackup(session, new Date()));
  const newPhone = await createSyncClient(relative.account.getState().credentials);
  await newPhone.database.write(async (transaction) => {
    await restoreBackup(transaction, backup, { mergedMemberIds: [], restoresDeleted: false });
    await updateRecord(transaction, 'member', memberId, { heightCm: 180 });
  });

  for (const client of [newPhone, organizer]) await runSync(client);

  expect((await organizer.database.read(listMembers))[1]).toMatchObject({ relation: 'parent', heightCm: 180 });
});

test('keeps the profile of the relative when the server is restored to a time before the link', async () => {
  const organizer = await createSyncClient(await createAccount(), [OWNER, DAD]);
  await runSync(organizer);
  const [, { id: memberId }] = await readRows(organizer.database, 'member');
  const credentials = await createAccount();
  const relative = await createSyncClient(credentials, [{ ...DAD, id: memberId, logs: [{ date: '2026-02-01' }] }]);
  await relative.database.write(async (transaction) => {
    await transaction.update(members).set({ isDirty: false, remoteVersion: 2 });
    await transaction.insert(memberAccess).values({ memberId, linkedUserId: credentials.userId });
    await updateSyncState(transaction, { userId: credentials.userId, syncEpoch: 'earlier', isReconciled: true });
  });

  await runSync(relative);

  const [log] = await readRows(relative.database, 'dailyLog');
  expect(await relative.database.read(listMembers)).toMatchObject([{ id: log.memberId, isOwn: true, isDirty: false }]);
});
