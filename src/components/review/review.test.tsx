import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { selectRows } from '@/storage/records/rows';
import { listUnsavedReports } from '@/storage/repositories/reportDrafts';
import { updatePreferences } from '@/stores/preferences';
import { pressControl, typeText } from '@test/controls';
import { OWNER } from '@test/database';
import { pickDate, renderApp } from '@test/renderApp';
import { buildExtractedMarker, buildExtractedPage, buildExtraction, MISREAD_POTASSIUM, PHOTO } from '@test/review';
import { createJsonResponse } from '@test/services';

const REPORT_ID = '7d1c1b0e-51a8-4c57-9a36-0c6f4e1f7a11';
const SODIUM = buildExtractedMarker();

async function renderReview(fields: Parameters<typeof buildExtraction>[0] = {}) {
  const extraction = buildExtraction(fields);
  updatePreferences({ hasUploadConsent: true });
  const { database, services } = await renderApp({
    seeds: [OWNER, { name: 'Dad', birthDate: '1958-02-03', sex: 'm', relation: 'parent' }],
    url: ([owner]) => `/scan?memberId=${owner.id}`,
    routes: { 'POST /ai/extract': () => createJsonResponse(extraction) },
  });
  services.pagePicker.pickPhotos.mockResolvedValue(extraction.pages.map(() => PHOTO));
  await pressControl('Photo library');
  await pressControl('Read report');
  await screen.findByText('Review results');
  return { listSaved: (type: 'marker' | 'report') => database.read((session) => selectRows(session, type)) };
}

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1200, 1600));
});

describe('a row with a warning', () => {
  test('comes before the other rows', async () => {
    await renderReview({ markers: [SODIUM, MISREAD_POTASSIUM] });
    expect(screen.getAllByRole('button', { name: /^Edit / })[0]).toHaveAccessibleName('Edit Potassium');
  });

  test('is saved with the suggested value once the user accepts it', async () => {
    const { listSaved } = await renderReview({ markers: [MISREAD_POTASSIUM] });
    await pressControl('Use 4.2 for Potassium');
    await pressControl('Confirm 1 result');
    expect(await listSaved('marker')).toMatchObject([{ code: 'potassium', value: 4.2 }]);
  });

  test('still offers the suggested value after only its unit is edited', async () => {
    await renderReview({ markers: [MISREAD_POTASSIUM] });
    await typeText('Unit of Potassium', 'mEq/L');
    expect(screen.getByRole('button', { name: 'Use 4.2 for Potassium' })).toBeOnTheScreen();
  });

  test('is saved as read when the user says that it matches the page', async () => {
    const { listSaved } = await renderReview({ markers: [MISREAD_POTASSIUM] });
    await pressControl('Potassium matches the page');
    await pressControl('Confirm 1 result');
    expect(await listSaved('marker')).toMatchObject([{ value: 42 }]);
  });

  test('needs a confirmation to be saved unchecked', async () => {
    const { listSaved } = await renderReview({ markers: [MISREAD_POTASSIUM] });
    await pressControl('Confirm 1 result');
    await pressControl('Check first');
    expect(await listSaved('marker')).toEqual([]);
  });

  test('opens its page from the crop', async () => {
    const pages = [buildExtractedPage(), buildExtractedPage({ fileIndex: 1 })];
    await renderReview({ markers: [{ ...MISREAD_POTASSIUM, pageIndex: 1 }], pages });
    await pressControl('Show Potassium on the page');
    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('that could not be parsed is named before it is left out', async () => {
    const { listSaved } = await renderReview({
      markers: [SODIUM, buildExtractedMarker({ name: 'Zeta', value: null, warnings: ['unparsed_line'] })],
    });
    await pressControl('Confirm 1 result');
    expect(await screen.findByText(/Zeta will be left out/)).toBeOnTheScreen();
    await pressControl('Save anyway');
    expect(await listSaved('marker')).toMatchObject([{ code: 'sodium' }]);
  });

  test('that is invalid opens for correction on Confirm', async () => {
    await renderReview({ markers: [MISREAD_POTASSIUM] });
    await typeText('Value of Potassium', 'four');
    await pressControl('Confirm 1 result');
    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('four');
  });
});

describe('editing rows', () => {
  test('refuses a reversed range beside the field', async () => {
    await renderReview();
    await pressControl(/^Edit Sodium/);
    await typeText('Low', '150');
    await pressControl('Done');
    expect(screen.getByText('Low can’t be above High.')).toBeOnTheScreen();
  });

  test('reverts the row when its sheet is closed and the changes are discarded', async () => {
    await renderReview();
    await pressControl(/^Edit Sodium/);
    await typeText('Value', '1');
    await pressControl('Close');
    await pressControl('Discard');
    expect(await screen.findByRole('button', { name: /^Edit Sodium, 139/ })).toBeOnTheScreen();
  });

  test('returns to the half-edited row after its page is viewed', async () => {
    await renderReview();
    await pressControl(/^Edit Sodium/);
    await typeText('Value', '14');
    await pressControl('Show Sodium on the page');
    await screen.findByText('Report pages');
    await pressControl('Back');
    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('14');
  });

  test('Undo restores a deleted row', async () => {
    await renderReview({ markers: [SODIUM, MISREAD_POTASSIUM] });
    await pressControl('Delete Potassium');
    await screen.findByRole('button', { name: 'Confirm 1 result' });
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Confirm 2 results' })).toBeOnTheScreen();
  });

  test('says that a result without a unit gets no urgency check', async () => {
    await renderReview();
    await pressControl('Add a result');
    await typeText('Name', 'Ferritin');
    await typeText('Value', '9');
    expect(screen.getByText(/can’t spot an urgent level/)).toBeOnTheScreen();
  });

  test('suggests a catalog name and its units for a new row', async () => {
    await renderReview();
    await pressControl('Add a result');
    await typeText('Name', 'ldl');
    await pressControl('LDL cholesterol');
    await pressControl('mg/dL');
    await typeText('Value', '150');
    await pressControl('Done');
    expect(await screen.findByRole('button', { name: /^Edit LDL cholesterol, 150 mg\/dL/ })).toBeOnTheScreen();
  });

  test('changes random glucose to fasting glucose', async () => {
    const { listSaved } = await renderReview({
      markers: [buildExtractedMarker({ name: 'Glucose', value: 5, refLow: 4, refHigh: 6 })],
    });
    await pressControl(/^Edit .*lucose/);
    await pressControl('It was fasting');
    await pressControl('Done');
    await pressControl('Confirm 1 result');
    expect(await listSaved('marker')).toMatchObject([{ name: 'Glucose', code: 'glucose_fasting' }]);
  });

  test('matches an unknown name to the test that the user finds', async () => {
    const { listSaved } = await renderReview({ markers: [buildExtractedMarker({ name: 'Zeta' })] });
    await pressControl(/^Edit Zeta/);
    await pressControl('Choose the test');
    await typeText('Find the test', 'sodi');
    await pressControl('Sodium');
    await pressControl('Done');
    await pressControl('Confirm 1 result');
    expect(await listSaved('marker')).toMatchObject([{ name: 'Zeta', code: 'sodium' }]);
  });
});

describe('going back to the pages', () => {
  test('removing a page removes its rows', async () => {
    const pages = [buildExtractedPage(), buildExtractedPage({ fileIndex: 1 })];
    await renderReview({ markers: [SODIUM, { ...MISREAD_POTASSIUM, pageIndex: 1 }], pages });
    await pressControl('Change pages or person');
    await pressControl('Remove Page 2');
    await pressControl('Remove');
    await pressControl('Back to results');
    expect(await screen.findByRole('button', { name: 'Confirm 1 result' })).toBeOnTheScreen();
  });

  test('choosing a member of the other sex selects that printed range', async () => {
    const rangesBySex = { female: { low: 2.4, high: 5.7 }, male: { low: 3.4, high: 7 } };
    await renderReview({ markers: [buildExtractedMarker({ refLow: null, refHigh: null, rangesBySex })] });
    await pressControl('Change pages or person');
    await pressControl('Dad', 'radio');
    await pressControl('Back to results');
    expect(await screen.findByText('3.4 – 7')).toBeOnTheScreen();
  });

  test('reading again asks before it replaces corrections', async () => {
    await renderReview({ markers: [MISREAD_POTASSIUM] });
    await typeText('Value of Potassium', '4.2');
    await pressControl('Change pages or person');
    await pressControl('Read report');
    expect(await screen.findByText('Read all pages again?')).toBeOnTheScreen();
    await pressControl('Cancel');
  });
});

describe('the report date', () => {
  test('is the date read from the report', async () => {
    const { listSaved } = await renderReview({ reportDateCandidates: ['2025-04-03'] });
    await pressControl('Confirm 1 result');
    expect(await listSaved('report')).toMatchObject([{ reportDate: '2025-04-03' }]);
  });

  test('must be chosen when the report shows none', async () => {
    const { listSaved } = await renderReview({ reportDateCandidates: [] });
    await pressControl('Confirm 1 result');
    expect(screen.getByText('Choose the date of the test.')).toBeOnTheScreen();
    expect(await listSaved('report')).toEqual([]);
  });

  test('can be changed', async () => {
    const { listSaved } = await renderReview();
    await pressControl(/^Report date/);
    pickDate(new Date(2025, 0, 20));
    await pressControl('Confirm 1 result');
    expect(await listSaved('report')).toMatchObject([{ reportDate: '2025-01-20' }]);
  });
});

describe('editing a saved report', () => {
  async function renderEditedReport() {
    const reports = [
      { id: REPORT_ID, reportDate: '2025-04-03', markers: [{ code: 'sodium', name: 'Sodium', value: 139 }] },
    ];
    const app = await renderApp({ url: `/report/${REPORT_ID}/review`, seeds: [{ ...OWNER, reports }] });
    await pressControl(/^Edit Sodium/);
    await typeText('Value', '141');
    await pressControl('Done');
    return app;
  }

  test('saves the changes', async () => {
    const { database } = await renderEditedReport();
    await pressControl('Save changes');
    expect(await database.read((session) => selectRows(session, 'marker'))).toMatchObject([{ value: 141 }]);
  });

  test('shows a failed save and keeps the changes', async () => {
    const { database } = await renderEditedReport();
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
    await pressControl('Save changes');
    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Edit Sodium, 141/ })).toBeOnTheScreen();
  });

  test('removes the unsaved changes when the user discards them', async () => {
    const { database } = await renderEditedReport();
    await pressControl('Back');
    await pressControl('Discard');
    expect(await database.read(listUnsavedReports)).toEqual([]);
  });
});
