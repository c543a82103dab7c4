import { PDF, PHOTO } from '@test/review';
import { createScanContext, DRAFT_KEY } from '@test/scanContext';

import { deleteUnreferencedPages } from './pageCleanup';
import { importPages, recoverInterruptedScan } from './pageImport';
import { discardUnsavedReport, getDraft, listUnsavedReports } from './repositories/reportDrafts';

const { reportId } = DRAFT_KEY;

test('stores the re-encoded copy of a photo, never the original', async () => {
  const context = await createScanContext();
  const importFile = jest.spyOn(context.services.pageFiles, 'importFile');
  await importPages(context, reportId, [PHOTO]);
  expect(importFile.mock.calls).toEqual([[`${PHOTO.uri}.encoded.jpg`, expect.stringMatching(/\.jpg$/)]]);
});

test('deletes the picker’s copy of a photo', async () => {
  const context = await createScanContext();
  await importPages(context, reportId, [PHOTO]);
  expect(context.services.pagePicker.deleteTemporaryFile).toHaveBeenCalledWith(PHOTO.uri);
});

test('recognises a PDF by its name when its MIME type is generic', async () => {
  const context = await createScanContext();
  await importPages(context, reportId, [{ ...PDF, name: 'LAB.PDF', mimeType: 'application/octet-stream' }]);
  expect(await context.listDraftPages()).toMatchObject([{ isImage: false, displayName: 'LAB.PDF' }]);
});

test.each([
  ['empty_file', { ...PDF, byteCount: 0 }],
  ['file_too_large', { ...PDF, byteCount: 20 * 1024 * 1024 + 1 }],
  ['page_too_large', { ...PHOTO, pixelCount: 200e6 }],
  ['unsupported_file_type', { ...PDF, name: 'notes.txt', mimeType: 'text/plain' }],
])('rejects a file with %s and adds the others', async (errorCode, page) => {
  const context = await createScanContext();
  expect(await importPages(context, reportId, [PHOTO, page, PDF])).toEqual([{ name: page.name, errorCode }]);
  expect(await context.listDraftPages()).toMatchObject([{ isImage: true }, { isImage: false }]);
});

test('rejects a photo that cannot be decoded', async () => {
  const context = await createScanContext();
  context.services.pagePicker.encodeJpeg.mockRejectedValue(new Error('cannot decode image'));
  expect(await importPages(context, reportId, [PHOTO])).toMatchObject([{ errorCode: 'corrupt_file' }]);
});

test('rejects the eleventh page', async () => {
  const context = await createScanContext();
  expect(await importPages(context, reportId, Array(11).fill(PHOTO))).toMatchObject([{ errorCode: 'too_many_pages' }]);
});

test('lists a draft as unsaved only once it has a page', async () => {
  const context = await createScanContext();
  expect(await context.database.read(listUnsavedReports)).toEqual([]);
  await importPages(context, reportId, [PHOTO]);
  expect(await context.database.read(listUnsavedReports)).toMatchObject([{ reportId, status: 'draft', isEdit: false }]);
});

test('discarding a draft leaves no page file', async () => {
  const context = await createScanContext();
  await importPages(context, reportId, [PHOTO, PDF]);
  await context.database.write((transaction) => discardUnsavedReport(transaction, reportId));
  await deleteUnreferencedPages(context.database, context.services.pageFiles);
  expect(await context.services.pageFiles.listFileNames()).toEqual([]);
});

describe('at launch', () => {
  test('adds a photo that was taken while Android had ended the app', async () => {
    const context = await createScanContext();
    context.services.pagePicker.getPendingPhotos.mockResolvedValue([PHOTO]);
    expect(await recoverInterruptedScan(context)).toBe(reportId);
    expect(await context.listDraftPages()).toHaveLength(1);
  });

  test('removes the draft of a cancelled picker', async () => {
    const context = await createScanContext();
    await recoverInterruptedScan(context);
    expect(await context.database.read((session) => getDraft(session, reportId))).toBeNull();
  });

  test('keeps a draft that has a page', async () => {
    const context = await createScanContext();
    await importPages(context, reportId, [PHOTO]);
    await recoverInterruptedScan(context);
    expect(await context.database.read(listUnsavedReports)).toHaveLength(1);
  });
});
