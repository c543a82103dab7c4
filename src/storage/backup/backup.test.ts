import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { parseBackup } from '@/domain/backupFile';
import { createTestDatabase, openTestConnection, OWNER } from '@test/database';
import { readRecords, readRows } from '@test/records';

import { createSampleFamily } from '../../../dev/samples/sampleFamily';
import { eraseDatabase } from '../eraseDatabase';
import { deleteRecords, updateRecord } from '../records/changes';
import { moveReport } from '../records/copy';
import { createMember, listMembers } from '../repositories/members';
import { createReport } from '../repositories/reports';
import { updateSyncState } from '../repositories/syncState';
import { createBackup } from './createBackup';
import { planRestore, restoreBackup } from './restoreBackup';

const REPORT = { reportDate: '2026-05-01', markers: [{ code: 'ldl', name: 'LDL', value: 3 }] };
const MAYA = {
  ...OWNER,
  reports: [REPORT],
  logs: [{ date: '2026-06-01', sleepHours: 7.5, waterMl: 2000, steps: 8000 }],
};
const DAD = { name: 'Dad', birthDate: '1958-02-01', sex: 'm', relation: 'parent', reports: [REPORT] };

async function exportFile(database) {
  return JSON.stringify(await database.read((session) => createBackup(session, new Date(2026, 5, 1, 12))));
}

function restoreFile(database, text, choices = {}) {
  const allChoices = { mergedMemberIds: [], restoresDeleted: false, ...choices };
  return database.write((transaction) => restoreBackup(transaction, parseBackup(text).backup, allChoices));
}

function planFile(database, text) {
  return database.read((session) => planRestore(session, parseBackup(text).backup));
}

async function createExportedFamily() {
  const database = await createTestDatabase([MAYA, DAD]);
  const [maya, dad] = await readRows(database, 'member');
  const [report] = await readRows(database, 'report');
  return { database, maya, dad, report, text: await exportFile(database) };
}

describe('export', () => {
  test('includes the current scores', async () => {
    const { text, maya } = await createExportedFamily();

    expect(JSON.parse(text).scores.find(({ memberId }) => memberId === maya.id).vitality.score).toBe(85);
  });

  test('omits sync state and links', async () => {
    expect((await createExportedFamily()).text).not.toMatch(/isDirty|remoteVersion|linkedUserId|recencyKey/);
  });
});

describe('parsing', () => {
  test.each([
    ['an empty file', '', 'not_a_backup'],
    ['a PDF', '%PDF-1.7', 'not_a_backup'],
    ['other JSON', '{"members":[]}', 'not_a_backup'],
    ['a newer version', '{"format":"labkin-backup","version":2}', 'newer_version'],
    ['a file without records', '{"format":"labkin-backup","version":1}', 'damaged'],
  ])('refuses %s', (_description, text, errorCode) => {
    expect(parseBackup(text)).toEqual({ errorCode });
  });

  test('reports a file truncated anywhere after its header as damaged', async () => {
    const { text } = await createExportedFamily();

    const property = fc.property(fc.integer({ min: 30, max: text.length - 1 }), (length) => {
      expect(parseBackup(text.slice(0, length))).toEqual({ errorCode: 'damaged' });
    });
    fc.assert(property, { seed: 1 });
  });

  test('refuses a marker whose report is missing', async () => {
    const backup = JSON.parse((await createExportedFamily()).text);
    backup.records.report.pop();

    expect(parseBackup(JSON.stringify(backup))).toEqual({ errorCode: 'damaged' });
  });

  test('reads a file that an editor saved with a byte order mark', async () => {
    const { text } = await createExportedFamily();

    expect(parseBackup(`\uFEFF${text}\r\n`)).toHaveProperty('backup');
  });
});

describe('restore', () => {
  test('gives every record once after a wipe and two restores', async () => {
    const database = await createTestDatabase(createSampleFamily('2026-06-01'));
    const expected = await readRecords(database);
    const text = await exportFile(database);
    await database.write(eraseDatabase);

    await restoreFile(database, text);
    await restoreFile(database, text);

    expect(await readRecords(database)).toEqual(expected);
  });

  test('keeps a second report of the same date that the file lacks', async () => {
    const { database, maya, text } = await createExportedFamily();
    await database.write((transaction) => createReport(transaction, { ...REPORT, memberId: maya.id }, REPORT.markers));
    const expected = await readRecords(database);

    await restoreFile(database, text);

    expect(await readRecords(database)).toEqual(expected);
  });

  test('keeps an edit that is newer than the file', async () => {
    const { database, dad, text } = await createExportedFamily();
    await database.write((transaction) => updateRecord(transaction, 'member', dad.id, { name: 'Papa' }));

    await restoreFile(database, text);

    expect((await readRecords(database))[dad.id].name).toBe('Papa');
  });

  test('merges owners with the same birth date and sex, and keeps the reports of both', async () => {
    const { text, maya } = await createExportedFamily();
    const database = await createTestDatabase([{ ...OWNER, name: 'M', reports: [REPORT] }]);

    await restoreFile(database, text);
    await restoreFile(database, text);

    expect((await database.read(listMembers)).map(({ name }) => name)).toEqual(['Maya', 'Dad']);
    expect((await readRows(database, 'report')).filter(({ memberId }) => memberId === maya.id)).toHaveLength(2);
  });

  test('asks about owners whose birth dates differ', async () => {
    const { text } = await createExportedFamily();
    const database = await createTestDatabase([{ ...OWNER, birthDate: '1990-01-01' }]);

    expect((await planFile(database, text)).memberPairs).toMatchObject([{ isCertain: false }]);
  });

  test('keeps one owner when the two owners are different people', async () => {
    const { text } = await createExportedFamily();
    const database = await createTestDatabase([{ ...OWNER, name: 'Sam', birthDate: '1990-01-01' }]);

    await restoreFile(database, text);

    expect((await readRows(database, 'member')).filter(({ relation }) => relation === 'self')).toMatchObject([
      { name: 'Sam' },
    ]);
  });

  test('remembers a confirmed merge in the next restore', async () => {
    const { text, dad } = await createExportedFamily();
    const database = await createTestDatabase([OWNER, DAD]);
    await restoreFile(database, text, { mergedMemberIds: [dad.id] });
    const expected = await readRecords(database);

    await restoreFile(database, text);

    expect(await readRows(database, 'member')).toHaveLength(2);
    expect(await readRecords(database)).toEqual(expected);
  });

  test.each([
    ['signed out', null],
    ['signed in', randomUUID()],
  ])('keeps the details of both owner profiles on a phone that is %s', async (_description, userId) => {
    const fileDetails = { heightCm: 168, sleepGoalHours: 8, hasWaterGoal: false };
    const phoneDetails = { stepsGoal: 6000, nextCheckupDate: '2026-09-01' };
    const text = await exportFile(await createTestDatabase([{ ...OWNER, ...fileDetails, doctorQuestions: 'Iron?' }]));
    const database = await createTestDatabase([{ ...OWNER, ...phoneDetails, doctorQuestions: 'Statins?' }]);
    await database.write((transaction) => updateSyncState(transaction, { userId }));

    await restoreFile(database, text);

    const [owner] = await readRows(database, 'member');
    expect(owner).toMatchObject({ ...fileDetails, ...phoneDetails });
    expect(owner.doctorQuestions.split('\n').sort()).toEqual(['Iron?', 'Statins?']);
  });

  test('duplicates nothing when a backup returns from a phone that merged one of its members', async () => {
    const { database, dad, text } = await createExportedFamily();
    const otherPhone = await createTestDatabase([{ ...DAD, relation: 'self', reports: [] }]);
    const [otherOwner] = await readRows(otherPhone, 'member');
    await restoreFile(otherPhone, text, { mergedMemberIds: [dad.id] });
    const expected = await readRecords(database);

    await restoreFile(database, await exportFile(otherPhone), { mergedMemberIds: [otherOwner.id] });

    expect(await readRecords(database)).toEqual(expected);
  });

  test('brings back the reports of a deleted member that is merged with the profile that replaced it', async () => {
    const { database, dad, text } = await createExportedFamily();
    await database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));
    const newDad = await database.write((transaction) => createMember(transaction, DAD));
    const [{ incoming }] = (await planFile(database, text)).memberPairs;

    await restoreFile(database, text, { mergedMemberIds: [incoming.id] });

    expect((await readRows(database, 'report')).filter(({ memberId }) => memberId === newDad.id)).toHaveLength(1);
  });

  test('lists a deleted member and a deleted report', async () => {
    const { database, dad, report, text } = await createExportedFamily();
    await database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));
    await database.write((transaction) => deleteRecords(transaction, 'report', [report.id]));

    expect(await planFile(database, text)).toMatchObject({
      deletedMembers: [{ name: 'Dad' }],
      deletedReports: [{ memberId: report.memberId }],
    });
  });

  test('leaves a deleted member deleted by default', async () => {
    const { database, dad, text } = await createExportedFamily();
    await database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));
    const expected = await readRecords(database);

    await restoreFile(database, text);

    expect(await readRecords(database)).toEqual(expected);
  });

  test('brings a deleted member back once, under new ids', async () => {
    const { database, dad, text } = await createExportedFamily();
    const recordCount = Object.keys(await readRecords(database)).length;
    await database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));

    await restoreFile(database, text, { restoresDeleted: true });
    await restoreFile(database, text, { restoresDeleted: true });

    const ids = Object.keys(await readRecords(database));
    expect(ids).toHaveLength(recordCount);
    expect(ids).not.toContain(dad.id);
  });

  test('does not duplicate a report that was moved after the export', async () => {
    const { database, dad, report, text } = await createExportedFamily();
    await database.write((transaction) => moveReport(transaction, report.id, dad.id));
    const expected = await readRecords(database);

    await restoreFile(database, text, { restoresDeleted: true });

    expect(await readRecords(database)).toEqual(expected);
  });

  test('copies a file from another account under new ids', async () => {
    const [source, database] = [await createTestDatabase([MAYA, DAD]), await createTestDatabase()];
    await source.write((transaction) => updateSyncState(transaction, { userId: randomUUID() }));
    await database.write((transaction) => updateSyncState(transaction, { userId: randomUUID() }));

    await restoreFile(database, await exportFile(source));

    const sourceIds = Object.keys(await readRecords(source));
    expect(Object.keys(await readRecords(database)).filter((id) => !sourceIds.includes(id))).toHaveLength(
      sourceIds.length,
    );
  });

  test('changes nothing when the disk fills up midway', async () => {
    const text = await exportFile(await createTestDatabase(createSampleFamily('2026-06-01')));
    const connection = await openTestConnection();
    const database = await createTestDatabase([MAYA], { connection });
    const expected = await readRecords(database);
    await connection.executeScript('PRAGMA max_page_count = 1');

    await expect(restoreFile(database, text)).rejects.toThrow();

    expect(await readRecords(database)).toEqual(expected);
  });
});
