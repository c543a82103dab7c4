import type { PickedPage } from '@/domain/review/uploads';
import { importPages } from '@/storage/pageImport';
import { getAiRequest } from '@/storage/repositories/aiRequests';
import { saveNewReport } from '@/storage/repositories/reportConfirmation';
import { getDraft, startExtraction, updateDraft } from '@/storage/repositories/reportDrafts';
import { listUploads } from '@/storage/repositories/reportPages';
import { getReport } from '@/storage/repositories/reports';
import { useModelStatusStore } from '@/stores/modelStatus';
import { updatePreferences } from '@/stores/preferences';
import { buildExtractedMarker, buildExtractedPage, buildExtraction, buildTypedRow, PDF, PHOTO } from '@test/review';
import { createScanContext, DRAFT_KEY } from '@test/scanContext';
import { createJsonResponse } from '@test/services';

import { extractionHandler } from './extractionHandler';

const { reportId } = DRAFT_KEY;
const RENDERED_PAGE = buildExtractedPage({ previewImage: 'AAAA' });

async function prepareExtraction(pages: PickedPage[], extraction = buildExtraction()) {
  const forms: FormData[] = [];
  const context = await createScanContext({
    async 'POST /ai/extract'(request) {
      forms.push(await request.formData());
      return createJsonResponse(extraction);
    },
  });
  const { database } = context;
  await importPages(context, reportId, pages);

  /** Runs the handler once, and returns the draft. */
  async function runExtraction() {
    await database.write((transaction) => startExtraction(transaction, DRAFT_KEY));
    const request = await database.read((session) => getAiRequest(session, 'extraction', reportId));
    await database.write(await extractionHandler.sendRequest(context, request!));
    return (await database.read((session) => getDraft(session, reportId)))!;
  }

  return { ...context, forms, runExtraction };
}

beforeEach(() => {
  updatePreferences({ hasUploadConsent: true, modelConsent: 'undecided' });
  useModelStatusStore.setState({ isModelConfigured: true });
});

test('sends every file in one request', async () => {
  const { forms, runExtraction } = await prepareExtraction([PHOTO, PDF]);
  await runExtraction();
  expect(forms.map((form) => form.getAll('files').length)).toEqual([2]);
});

test.each([
  ['undecided', 'false'],
  ['declined', 'false'],
  ['granted', 'true'],
] as const)('with model consent %s at send time, useModel is %s', async (modelConsent, expectedValue) => {
  const { forms, runExtraction } = await prepareExtraction([PHOTO]);
  updatePreferences({ modelConsent });
  await runExtraction();
  expect(forms[0].get('useModel')).toBe(expectedValue);
});

test('sends nothing once upload consent is withdrawn', async () => {
  const { services, runExtraction } = await prepareExtraction([PHOTO]);
  updatePreferences({ hasUploadConsent: false });
  expect(await runExtraction()).toMatchObject({ status: 'failed', errorCode: 'consent_withdrawn' });
  expect(services.fetch).not.toHaveBeenCalled();
});

test('fails with the page’s cause when no marker is found', async () => {
  const extraction = buildExtraction({ markers: [], pages: [buildExtractedPage({ errorCode: 'no_text' })] });
  const { runExtraction } = await prepareExtraction([PHOTO], extraction);
  expect(await runExtraction()).toMatchObject({ status: 'failed', errorCode: 'no_text' });
});

test('links a row of a sideways photo to the upright image from the server', async () => {
  const { runExtraction, listDraftPages } = await prepareExtraction(
    [PHOTO],
    buildExtraction({ pages: [RENDERED_PAGE] }),
  );
  const [photo] = await listDraftPages();
  const { rows } = await runExtraction();
  expect(await listDraftPages()).toMatchObject([
    { fileName: rows[0].extraction!.pageFileName, uploadFileName: photo.fileName },
  ]);
});

test('keeps the page numbers of a PDF when one page cannot be rendered', async () => {
  const pages = [RENDERED_PAGE, buildExtractedPage({ errorCode: 'page_too_large' }), RENDERED_PAGE];
  const { runExtraction, listDraftPages } = await prepareExtraction([PDF], buildExtraction({ pages }));
  await runExtraction();
  expect((await listDraftPages()).map(({ errorCode }) => errorCode)).toEqual([null, 'page_too_large', null]);
});

test('reading again replaces the extracted rows and keeps the typed ones', async () => {
  const { database, runExtraction } = await prepareExtraction(
    [PHOTO],
    buildExtraction({ markers: [buildExtractedMarker({ name: 'Sodium' })] }),
  );
  const rows = [...(await runExtraction()).rows, buildTypedRow({ name: 'Glucose' })];
  await database.write((transaction) => updateDraft(transaction, reportId, { rows }));
  expect((await runExtraction()).rows.map(({ fields }) => fields.name)).toEqual(['Sodium', 'Glucose']);
});

test('saving a PDF keeps its page images and removes the file', async () => {
  const { database, runExtraction } = await prepareExtraction(
    [PDF],
    buildExtraction({ pages: [RENDERED_PAGE, RENDERED_PAGE] }),
  );
  const { rows } = await runExtraction();
  await database.write((transaction) => saveNewReport(transaction, DRAFT_KEY, '2025-04-03', rows));
  expect(await database.read((session) => listUploads(session, reportId))).toMatchObject([
    { isImage: true },
    { isImage: true },
  ]);
  expect(await database.read((session) => getReport(session, reportId))).toMatchObject({ pageCount: 2 });
});
