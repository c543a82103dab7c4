import { expect, test } from '@playwright/test';

import { TIMEOUTS_MS } from '@/api/client';
import { deleteRecords, updateRecord } from '@/storage/records/changes';
import { listMembers } from '@/storage/repositories/members';
import { reportPages } from '@/storage/schema/reportDrafts';
import { runSync } from '@/sync/runSync';
import { OWNER } from '@test/database';
import { readRows } from '@test/records';

import { createAccount, createSyncClient } from './client';
import { MARKERS } from './edits';

const OPTIONS = { timeoutMs: TIMEOUTS_MS.sync, authentication: 'required' } as const;
const DAD = { name: 'Dad', birthDate: '1958-02-01', sex: 'm', relation: 'parent' };

async function createLinkedPhones() {
  const organizer = await createSyncClient(await createAccount(), [OWNER, DAD]);
  const relative = await createSyncClient(await createAccount(), [
    { ...DAD, relation: 'self', reports: [{ reportDate: '2026-02-01', markers: MARKERS }] },
  ]);
  const [, { id: memberId }] = await readRows(organizer.database, 'member');
  const [report] = await readRows(relative.database, 'report');
  const page = { fileName: 'page.jpg', reportId: report.id, memberId: report.memberId, sortIndex: 0 };
  await relative.database.write((transaction) => transaction.insert(reportPages).values(page));

  async function linkMember() {
    for (const client of [organizer, relative]) await runSync(client);
    const { code } = await organizer.api.sendRequest(OPTIONS, (client) =>
      client.POST('/invites', { body: { memberId } }),
    );
    const body = { code, birthDate: DAD.birthDate, ownMemberId: (await readRows(relative.database, 'member'))[0].id };
    await relative.api.sendRequest(OPTIONS, (client) => client.POST('/invites/accept', { body }));
    for (const client of [organizer, relative]) await runSync(client);
  }
  const unlinkMember = () =>
    organizer.api.sendRequest(OPTIONS, (client) =>
      client.DELETE('/members/{memberId}/link', { params: { path: { memberId } } }),
    );

  await linkMember();
  return { organizer, relative, memberId, linkMember, unlinkMember };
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
