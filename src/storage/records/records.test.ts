import { createTestDatabase, openTestConnection, OWNER } from '@test/database';
import { createFakePageFiles } from '@test/fakes/storage';
import { readRows } from '@test/records';

import { deleteUnreferencedPages } from '../pageCleanup';
import { enqueueAiRequest } from '../repositories/aiRequests';
import { listLatestMarkers } from '../repositories/markers';
import { reportPages } from '../schema/reportDrafts';
import { DeletedRecordError, deleteRecords, saveRecords, updateRecord } from './changes';
import { moveReport } from './copy';

const HEMOGLOBIN = { code: 'hemoglobin', name: 'Hemoglobin', unit: 'g/L' };
const DAD = {
  name: 'Dad',
  birthDate: '1958-02-01',
  sex: 'm',
  relation: 'parent',
  logs: [{ date: '2026-05-01', steps: 4000 }],
  reports: [
    { reportDate: '2026-05-01', markers: [{ ...HEMOGLOBIN, value: 127 }] },
    { reportDate: '2025-05-01', markers: [{ ...HEMOGLOBIN, value: 150 }] },
  ],
};

async function createFixture() {
  const clock = { time: 5000 };
  const connection = await openTestConnection();
  const database = await createTestDatabase([OWNER, DAD], { connection, getTime: () => clock.time });
  const [owner, dad] = await readRows(database, 'member');
  const [report] = await readRows(database, 'report');
  const ids = { memberId: dad.id, reportId: report.id };
  await database.write(async (transaction) => {
    await transaction.insert(reportPages).values({ ...ids, fileName: 'page.jpg', sortIndex: 0 });
    await enqueueAiRequest(transaction, { ...ids, kind: 'extraction', subjectId: report.id });
  });
  return { clock, connection, database, owner, dad, report };
}

describe('editing', () => {
  test('advances updatedAt when the clock has gone backwards', async () => {
    const { clock, database, owner } = await createFixture();
    clock.time = 1000;

    await database.write((transaction) => updateRecord(transaction, 'member', owner.id, { name: 'May' }));

    expect((await readRows(database, 'member'))[0].updatedAt).toBe(5001);
  });

  test('keeps updatedAt when the content is unchanged', async () => {
    const { clock, database, owner } = await createFixture();
    clock.time = 9000;

    await database.write((transaction) => saveRecords(transaction, 'member', [owner]));

    expect((await readRows(database, 'member'))[0].updatedAt).toBe(5000);
  });

  test('changes the latest value when a report is dated earlier', async () => {
    const { database, dad, report } = await createFixture();

    await database.write((transaction) => updateRecord(transaction, 'report', report.id, { reportDate: '2024-05-01' }));

    expect(await database.read((session) => listLatestMarkers(session, dad))).toMatchObject([{ value: 150 }]);
  });

  test('refuses a marker of a deleted report', async () => {
    const { database, report } = await createFixture();
    const [marker] = await readRows(database, 'marker');
    await database.write((transaction) => deleteRecords(transaction, 'report', [report.id]));

    const write = database.write((transaction) => saveRecords(transaction, 'marker', [marker]));

    await expect(write).rejects.toThrow(DeletedRecordError);
  });
});

describe('deleting a member', () => {
  test('leaves its id in no table but the tombstones', async () => {
    const { connection, database, dad } = await createFixture();

    await database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));

    const tableNames = [];
    for (const [name] of await connection.executeStatement("SELECT name FROM sqlite_schema WHERE type = 'table'", [])) {
      const rows = await connection.executeStatement(`SELECT * FROM ${name}`, []);
      if (rows.flat().includes(dad.id)) tableNames.push(name);
    }
    expect(tableNames).toEqual(['tombstones']);
  });

  test('releases its page files', async () => {
    const { database, dad } = await createFixture();
    const pageFiles = createFakePageFiles();
    await pageFiles.writeBase64('page.jpg');
    await deleteUnreferencedPages(database, pageFiles);
    expect(await pageFiles.listFileNames()).toEqual(['page.jpg']);

    await database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));
    await deleteUnreferencedPages(database, pageFiles);

    expect(await pageFiles.listFileNames()).toEqual([]);
  });
});

describe('moving a report', () => {
  test('regrades a result without a range for a member of the other sex', async () => {
    const { database, owner, dad, report } = await createFixture();
    const readLatestGrade = async (member) =>
      (await database.read((session) => listLatestMarkers(session, member)))[0].assessment.grade;
    expect(await readLatestGrade(dad)).toBe('mild');

    await database.write((transaction) => moveReport(transaction, report.id, owner.id));

    expect([await readLatestGrade(owner), await readLatestGrade(dad)]).toEqual(['normal', 'normal']);
  });

  test('takes its pages along', async () => {
    const { database, owner, report } = await createFixture();

    const reportId = await database.write((transaction) => moveReport(transaction, report.id, owner.id));

    const pages = await database.read((session) => session.select().from(reportPages));
    expect(pages).toMatchObject([{ reportId, memberId: owner.id }]);
  });

  test('can be undone by moving it back', async () => {
    const { database, owner, dad, report } = await createFixture();
    const movedId = await database.write((transaction) => moveReport(transaction, report.id, owner.id));

    await database.write((transaction) => moveReport(transaction, movedId, dad.id));

    expect((await readRows(database, 'marker')).map(({ memberId }) => memberId)).toEqual([dad.id, dad.id]);
  });
});
