import { applyRangeForSex, updateFields, type ReviewRow } from '@/domain/review/row';
import { buildSavedRows } from '@/domain/review/savedRows';
import { createTestDatabase, OWNER } from '@test/database';
import { buildTypedRow } from '@test/review';

import { DRAFT_KEY } from '@test/scanContext';
import { deleteRecords, updateRecord } from '../records/changes';
import { selectRows } from '../records/rows';
import { listEditableMarkers } from './markers';
import { saveNewReport, saveReportEdits } from './reportConfirmation';
import { getReport } from './reports';

const MARKERS = [
  { code: 'glucose_fasting', name: 'Glucose', value: 7.2, unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 },
  { code: 'hdl', name: 'HDL', value: 1.3, unit: 'mmol/L' },
];

async function startEditing() {
  const reports = [{ id: DRAFT_KEY.reportId, reportDate: '2026-04-03', acknowledgedAt: 1000, markers: MARKERS }];
  const database = await createTestDatabase([{ ...OWNER, id: DRAFT_KEY.memberId, reports }]);
  const listMarkers = async () =>
    (await database.read((session) => selectRows(session, 'marker'))).sort(
      (first, second) => first.sortIndex - second.sortIndex,
    );
  const [glucose, hdl] = buildSavedRows(await listMarkers(), []);
  return {
    database,
    glucose,
    hdl,
    listMarkers,
    getSavedReport: () => database.read((session) => getReport(session, DRAFT_KEY.reportId)),
    saveEdits: (rows: ReviewRow[], reportDate: string | null = null) =>
      database.write((transaction) => saveReportEdits(transaction, DRAFT_KEY, reportDate, rows)),
  };
}

test('confirming a new report twice saves its markers once', async () => {
  const database = await createTestDatabase([{ ...OWNER, id: DRAFT_KEY.memberId }]);
  const saveReport = () =>
    database.write((transaction) => saveNewReport(transaction, DRAFT_KEY, '2026-04-03', [buildTypedRow({})]));
  await Promise.all([saveReport(), saveReport()]);
  expect(await database.read((session) => selectRows(session, 'marker'))).toHaveLength(1);
});

test('an edited value keeps the id and the code of its marker', async () => {
  const { glucose, hdl, saveEdits, listMarkers } = await startEditing();
  await saveEdits([updateFields(glucose, { value: '5.2' }), hdl]);
  expect((await listMarkers())[0]).toMatchObject({ id: glucose.id, code: 'glucose_fasting', value: 5.2 });
});

test('an edit does not write the other markers', async () => {
  const { glucose, hdl, saveEdits, listMarkers } = await startEditing();
  const [, savedHdl] = await listMarkers();
  await saveEdits([updateFields(glucose, { value: '5.2' }), hdl]);
  expect((await listMarkers())[1]).toEqual(savedHdl);
});

test('an edit clears acknowledgedAt', async () => {
  const { glucose, hdl, saveEdits, getSavedReport } = await startEditing();
  await saveEdits([updateFields(glucose, { value: '9' }), hdl]);
  expect(await getSavedReport()).toMatchObject({ acknowledgedAt: null });
});

test('saving without a change leaves the report untouched', async () => {
  const { glucose, hdl, saveEdits, getSavedReport } = await startEditing();
  const savedReport = await getSavedReport();
  await saveEdits([glucose, hdl]);
  expect(await getSavedReport()).toEqual(savedReport);
});

test('an edit changes the date', async () => {
  const { glucose, hdl, saveEdits, getSavedReport } = await startEditing();
  await saveEdits([glucose, hdl], '2026-03-04');
  expect(await getSavedReport()).toMatchObject({ reportDate: '2026-03-04' });
});

test('an edit removes deleted rows and appends added ones', async () => {
  const { glucose, hdl, saveEdits, listMarkers } = await startEditing();
  await saveEdits([{ ...glucose, isDeleted: true }, hdl, buildTypedRow({ name: 'BP', value: '148/92', unit: '' })]);
  expect((await listMarkers()).map(({ code }) => code)).toEqual(['hdl', 'systolic_bp', 'diastolic_bp']);
});

describe('while another phone edits the same report', () => {
  test('its edit of another marker survives', async () => {
    const { database, glucose, hdl, saveEdits, listMarkers } = await startEditing();
    await database.write((transaction) => updateRecord(transaction, 'marker', hdl.id, { value: 1.6 }));
    await saveEdits([updateFields(glucose, { value: '5.2' }), hdl]);
    expect(await listMarkers()).toMatchObject([{ value: 5.2 }, { value: 1.6 }]);
  });

  test('its deletion of another marker survives', async () => {
    const { database, glucose, hdl, saveEdits, listMarkers } = await startEditing();
    await database.write((transaction) => deleteRecords(transaction, 'marker', [hdl.id]));
    await saveEdits([updateFields(glucose, { value: '5.2' }), hdl]);
    expect(await listMarkers()).toMatchObject([{ id: glucose.id }]);
  });

  test('its change of the date survives', async () => {
    const { database, glucose, hdl, saveEdits, getSavedReport } = await startEditing();
    await database.write((transaction) =>
      updateRecord(transaction, 'report', DRAFT_KEY.reportId, { reportDate: '2026-03-04' }),
    );
    await saveEdits([updateFields(glucose, { value: '5.2' }), hdl]);
    expect(await getSavedReport()).toMatchObject({ reportDate: '2026-03-04' });
  });

  test('its corrected value survives a rename of the same marker', async () => {
    const { database, glucose, hdl, saveEdits, listMarkers } = await startEditing();
    await database.write((transaction) => updateRecord(transaction, 'marker', hdl.id, { value: 1.6 }));
    await saveEdits([glucose, updateFields(hdl, { name: 'HDL cholesterol' })]);
    expect((await listMarkers())[1]).toMatchObject({ name: 'HDL cholesterol', value: 1.6 });
  });

  test('its unit is never combined with the value from this phone', async () => {
    const { database, glucose, hdl, saveEdits, listMarkers } = await startEditing();
    await database.write((transaction) => updateRecord(transaction, 'marker', hdl.id, { value: 50, unit: 'mg/dL' }));
    await saveEdits([glucose, updateFields(hdl, { value: '1.4' })]);
    expect((await listMarkers())[1]).toMatchObject({ value: 1.4, unit: 'mmol/L' });
  });

  test('a resumed edit shows its changes beside those from this phone', async () => {
    const { database, glucose, hdl, listMarkers } = await startEditing();
    await database.write((transaction) => updateRecord(transaction, 'marker', hdl.id, { value: 1.6 }));
    const rows = buildSavedRows(await listMarkers(), [updateFields(glucose, { value: '5.2' }), hdl]);
    expect(rows.map(({ fields }) => fields.value)).toEqual(['5.2', '1.6']);
  });
});

describe('a result with a printed range for each sex', () => {
  const rangesBySex = { f: { low: 2.4, high: 5.7 }, m: { low: 3.4, high: 7 } };

  async function saveForFemaleMember(typedFields = {}) {
    const database = await createTestDatabase([{ ...OWNER, id: DRAFT_KEY.memberId }]);
    const extractedRow = {
      ...buildTypedRow({ name: 'Uric acid', value: '6.5', unit: 'mg/dL' }),
      extraction: { rangesBySex, warnings: [] },
    };
    const row = updateFields(applyRangeForSex(extractedRow, 'f'), typedFields);
    await database.write((transaction) => saveNewReport(transaction, DRAFT_KEY, '2026-04-03', [row]));
    const readMarkers = (sex) =>
      database.read((session) => listEditableMarkers(session, { ...OWNER, sex }, DRAFT_KEY.reportId));
    return { database, readMarkers };
  }

  test.each([
    ['f', 5.7, 'moderate'],
    ['m', 7, 'normal'],
  ])('uses the range of the member it is read for: sex=%s', async (sex, refHigh, grade) => {
    const { readMarkers } = await saveForFemaleMember();
    expect(await readMarkers(sex)).toMatchObject([{ refHigh, assessment: { grade } }]);
  });

  test('keeps a range that the user typed for either sex', async () => {
    const { readMarkers } = await saveForFemaleMember({ high: '6' });
    expect(await readMarkers('m')).toMatchObject([{ refHigh: 6 }]);
  });

  test('keeps both ranges when its value is edited', async () => {
    const { database, readMarkers } = await saveForFemaleMember();
    const rows = buildSavedRows(await readMarkers('m'), []).map((row) => updateFields(row, { value: '5' }));
    await database.write((transaction) => saveReportEdits(transaction, DRAFT_KEY, null, rows));
    expect(await readMarkers('f')).toMatchObject([{ value: 5, refHigh: 5.7 }]);
  });
});
