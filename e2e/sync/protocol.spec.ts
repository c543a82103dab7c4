import { expect, test } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { shiftDate } from '@/domain/dates';
import { eraseDatabase } from '@/storage/eraseDatabase';
import { deleteRecords, updateRecord } from '@/storage/records/changes';
import { moveReport } from '@/storage/records/copy';
import { listLatestMarkers } from '@/storage/repositories/markers';
import { updateSyncState } from '@/storage/repositories/syncState';
import { markers, members, reports } from '@/storage/schema/records';
import { reportPages } from '@/storage/schema/reportDrafts';
import { listRejectedRecords } from '@/sync/outbox';
import { runSync } from '@/sync/runSync';
import { OWNER } from '@test/database';
import { readRecords, readRows } from '@test/records';

import { seedLogs } from '../../dev/samples/seed';
import { createAccount, createSyncClient } from './client';
import { MARKERS } from './edits';

const MAYA = { ...OWNER, reports: [{ reportDate: '2026-02-01', markers: MARKERS }] };
const MUM = { ...OWNER, name: 'Mum', relation: 'parent' };

async function createSyncedPhones(seeds = [MAYA, MUM]) {
  const credentials = await createAccount();
  const [first, second] = [await createSyncClient(credentials, seeds), await createSyncClient(credentials)];
  await runSync(first);
  await runSync(second);
  const [ldl, hdl] = await readRows(first.database, 'marker');
  return { credentials, first, second, ldl, hdl };
}

test('keeps both the deletion of LDL and an offline edit of HDL', async () => {
  const { first, second, ldl, hdl } = await createSyncedPhones();
  await first.database.write((transaction) => deleteRecords(transaction, 'marker', [ldl.id]));
  await second.database.write((transaction) => updateRecord(transaction, 'marker', hdl.id, { value: 1.4 }));

  for (const client of [first, second, first]) await runSync(client);

  for (const { database } of [first, second]) {
    const records = await readRecords(database);
    expect([records[ldl.id], records[hdl.id].value]).toEqual([undefined, 1.4]);
  }
});

test('lets a later edit win on a phone whose clock is a year behind', async () => {
  const { first, second, ldl } = await createSyncedPhones();
  second.device.clockErrorMs = -365 * 86_400_000;
  await runSync(second);
  await first.database.write((transaction) => updateRecord(transaction, 'marker', ldl.id, { value: 2 }));
  second.device.clockErrorMs += 60_000;
  await second.database.write((transaction) => updateRecord(transaction, 'marker', ldl.id, { value: 3 }));

  for (const client of [first, second, first]) await runSync(client);

  expect((await readRecords(first.database))[ldl.id].value).toBe(3);
});

test('uploads the other changes when the server rejects one record', async () => {
  const { first, second, ldl, hdl } = await createSyncedPhones();
  await first.database.write(async (transaction) => {
    await transaction.update(markers).set({ name: '', isDirty: true }).where(eq(markers.id, ldl.id));
    await updateRecord(transaction, 'marker', hdl.id, { value: 1.4 });
  });

  for (const client of [first, second]) await runSync(client);

  expect(await first.database.read(listRejectedRecords)).toMatchObject([{ id: ldl.id, errorCode: 'invalid_record' }]);
  expect((await readRecords(second.database))[hdl.id].value).toBe(1.4);
});

test('completes a download whose pages separate markers from their later-edited report', async () => {
  const { credentials, first, ldl } = await createSyncedPhones();
  const logs = Array.from({ length: 1100 }, (_, index) => ({ date: shiftDate('2026-01-01', -index), steps: index }));
  await first.database.write((transaction) => seedLogs(transaction, ldl.memberId, logs));
  await runSync(first);
  await first.database.write((transaction) => updateRecord(transaction, 'report', ldl.reportId, { acknowledgedAt: 1 }));
  await runSync(first);
  const newPhone = await createSyncClient(credentials);

  await runSync(newPhone);

  const records = await readRecords(newPhone.database);
  expect(records).toEqual(await readRecords(first.database));
  expect(await newPhone.database.read((session) => listLatestMarkers(session, records[ldl.memberId]))).toHaveLength(3);
});

test.describe('the page images of a report', () => {
  /** Members download in id order, so the second phone receives Maya's records before Mum's. */
  async function scanMumsReportOnSecondPhone() {
    const [mayaId, mumId] = [randomUUID(), randomUUID()].sort();
    const { first, second, ldl } = await createSyncedPhones([
      { ...OWNER, id: mayaId },
      { ...MUM, id: mumId, reports: MAYA.reports },
    ]);
    const page = { fileName: 'page.jpg', reportId: ldl.reportId, memberId: mumId, sortIndex: 0 };
    await second.database.write((transaction) => transaction.insert(reportPages).values(page));
    const readPages = () => second.database.read((session) => session.select().from(reportPages));
    return { first, second, mayaId, mumId, reportId: ldl.reportId, readPages };
  }

  test('follow a move on another phone', async () => {
    const { first, second, mayaId, reportId, readPages } = await scanMumsReportOnSecondPhone();
    const movedId = await first.database.write((transaction) => moveReport(transaction, reportId, mayaId));

    for (const client of [first, second]) await runSync(client);

    expect(await readPages()).toMatchObject([{ reportId: movedId, memberId: mayaId }]);
  });

  test('follow two moves on another phone', async () => {
    const { first, second, mayaId, mumId, reportId, readPages } = await scanMumsReportOnSecondPhone();
    const movedId = await first.database.write((transaction) => moveReport(transaction, reportId, mayaId));
    first.device.clockErrorMs = 60_000;
    const returnedId = await first.database.write((transaction) => moveReport(transaction, movedId, mumId));

    for (const client of [first, second]) await runSync(client);

    expect(await readPages()).toMatchObject([{ reportId: returnedId, memberId: mumId }]);
  });

  test('follow a move on another phone that then deletes the former member', async () => {
    const { first, second, mayaId, mumId, reportId, readPages } = await scanMumsReportOnSecondPhone();
    const movedId = await first.database.write((transaction) => moveReport(transaction, reportId, mayaId));
    await first.database.write((transaction) => deleteRecords(transaction, 'member', [mumId]));

    for (const client of [first, second]) await runSync(client);

    expect(await readPages()).toMatchObject([{ reportId: movedId, memberId: mayaId }]);
  });
});

test('uploads clean records again when the sync epoch changes', async () => {
  const credentials = await createAccount();
  const [first, second] = [await createSyncClient(credentials, [MAYA]), await createSyncClient(credentials)];
  await first.database.write(async (transaction) => {
    for (const table of [members, reports, markers]) await transaction.update(table).set({ isDirty: false });
    await updateSyncState(transaction, { userId: credentials.userId, syncEpoch: 'earlier', isReconciled: true });
  });

  for (const client of [first, second]) await runSync(client);

  expect(await readRecords(second.database)).toEqual(await readRecords(first.database));
});

test('discards a reply that arrives after the phone was wiped', async () => {
  const { credentials } = await createSyncedPhones();
  const client = await createSyncClient(credentials);
  client.device.fetch = async (request) => {
    await client.database.write(eraseDatabase);
    return fetch(request);
  };

  await expect(runSync(client)).rejects.toThrow('signed_out');

  expect(await readRecords(client.database)).toEqual({});
});
