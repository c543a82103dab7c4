import { act, screen, waitFor } from '@testing-library/react-native';

import { getDraft, listUnsavedReports, saveDraft } from '@/storage/repositories/reportDrafts';
import { updatePreferences } from '@/stores/preferences';
import { mockAppState } from '@test/appState';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp, setOnline } from '@test/renderApp';
import { buildExtraction, PDF, PHOTO } from '@test/review';
import { createJsonResponse } from '@test/services';

const FAMILY = [OWNER, { name: 'Dad', birthDate: '1958-02-03', sex: 'm', relation: 'parent' } as const];
const REPORT_ID = '7d1c1b0e-51a8-4c57-9a36-0c6f4e1f7a11';

async function renderScan(options: Parameters<typeof renderApp>[0] = {}) {
  const extractReport = jest.fn(async () => createJsonResponse(buildExtraction()));
  const app = await renderApp({ url: '/scan', routes: { 'POST /ai/extract': extractReport }, ...options });
  app.services.pagePicker.takePhoto.mockResolvedValue([PHOTO]);
  return { ...app, extractReport, listDrafts: () => app.database.read(listUnsavedReports) };
}

async function sendPhoto() {
  await pressControl('Take photo');
  await pressControl('Read report');
  await pressControl('Allow sending pages');
}

describe('choosing the member', () => {
  test('asks whose report it is before opening the camera', async () => {
    const { services } = await renderScan({ seeds: FAMILY });
    await pressControl('Take photo');
    expect(await screen.findByText('Choose whose report it is first.')).toBeOnTheScreen();
    expect(services.pagePicker.takePhoto).not.toHaveBeenCalled();
  });

  test('starts with the member whose dashboard opened it', async () => {
    await renderScan({ seeds: FAMILY, url: (members) => `/scan?memberId=${members[1].id}` });
    expect(await screen.findByRole('radio', { name: 'Dad' })).toBeChecked();
  });

  test('keeps a newly chosen member when a page is added before that choice is stored', async () => {
    const { database, members, listDrafts } = await renderScan({ seeds: FAMILY });
    await pressControl('Maya', 'radio');
    await pressControl('Take photo');
    await screen.findByRole('button', { name: 'View Page 1' });
    let releaseDatabase = () => {};
    void database.read(() => new Promise<void>((resolve) => (releaseDatabase = resolve)));

    await pressControl('Dad', 'radio');
    await pressControl('Take photo');
    await act(async () => releaseDatabase());
    expect(await listDrafts()).toMatchObject([{ memberId: members[1].id }]);
  });

  test('moves the draft when another member is chosen', async () => {
    const { members, listDrafts } = await renderScan({ seeds: FAMILY });
    await pressControl('Maya', 'radio');
    await pressControl('Take photo');
    await pressControl('Dad', 'radio');
    expect(await listDrafts()).toMatchObject([{ memberId: members[1].id }]);
  });
});

describe('adding pages', () => {
  test('links to the settings when the user refuses the camera', async () => {
    const { services } = await renderScan();
    services.pagePicker.requestCameraPermission.mockResolvedValue(false);
    await pressControl('Take photo');
    await pressControl('Open settings');
    expect(services.pagePicker.openSettings).toHaveBeenCalled();
  });

  test('removes the camera notice when the user returns with the permission granted', async () => {
    const setAppState = mockAppState();
    const { services } = await renderScan({
      prepareDevice: (device) => device.services.pagePicker.isCameraDenied.mockResolvedValue(true),
    });
    await screen.findByText('Camera access is off');
    services.pagePicker.isCameraDenied.mockResolvedValue(false);
    await setAppState('active');
    expect(screen.queryByText('Camera access is off')).toBeNull();
  });

  test('leaves no unsaved report after a cancelled picker', async () => {
    const { listDrafts } = await renderScan();
    await pressControl('PDF or file');
    expect(await listDrafts()).toEqual([]);
  });

  test('says so when the camera fails', async () => {
    const { services } = await renderScan();
    services.pagePicker.takePhoto.mockRejectedValue(new Error('no camera'));
    await pressControl('Take photo');
    expect(await screen.findByText('That couldn’t be added')).toBeOnTheScreen();
  });

  test('names a file that is refused', async () => {
    const { services } = await renderScan();
    services.pagePicker.pickFiles.mockResolvedValue([{ ...PDF, byteCount: 0 }]);
    await pressControl('PDF or file');
    expect(await screen.findByText('lab.pdf couldn’t be added')).toBeOnTheScreen();
  });

  test('reorders the pages', async () => {
    const { services } = await renderScan();
    services.pagePicker.pickFiles.mockResolvedValue([PHOTO, PDF]);
    await pressControl('PDF or file');
    await pressControl('Move Page 1 later');
    expect(await screen.findByRole('button', { name: 'View Page 2' })).toBeOnTheScreen();
  });

  test('removes a page', async () => {
    await renderScan();
    await pressControl('Take photo');
    await pressControl('Remove Page 1');
    await pressControl('Remove');
    expect(await screen.findByText('Add the pages with results')).toBeOnTheScreen();
  });

  test('returns to the scan after Android ended the app during the camera', async () => {
    await renderApp({
      async prepareDevice({ database, services, members }) {
        const key = { reportId: REPORT_ID, memberId: members[0].id };
        await database.write((transaction) => saveDraft(transaction, key, { status: 'draft', scannedAt: 1 }));
        services.pagePicker.getPendingPhotos.mockResolvedValueOnce([PHOTO]);
      },
    });
    expect(await screen.findByRole('button', { name: 'View Page 1' })).toBeOnTheScreen();
  });
});

describe('extraction', () => {
  test('says that pages show the patient’s name before the first upload', async () => {
    await renderScan();
    await pressControl('Take photo');
    await pressControl('Read report');
    expect(await screen.findByText(/sends its pages to its server\. Pages show the patient’s name/)).toBeOnTheScreen();
  });

  test('sends nothing when the user declines', async () => {
    const { extractReport, listDrafts } = await renderScan();
    await pressControl('Take photo');
    await pressControl('Read report');
    await pressControl('Not now');
    expect(await listDrafts()).toMatchObject([{ status: 'draft' }]);
    expect(extractReport).not.toHaveBeenCalled();
  });

  test('waits offline, and opens Review after reconnecting', async () => {
    await renderScan();
    await setOnline(false);
    await sendPhoto();
    await screen.findByText('Waiting for a connection');
    await setOnline(true);
    expect(await screen.findByRole('button', { name: 'Confirm 1 result' })).toBeOnTheScreen();
  });

  test('sends nothing when consent is withdrawn while it waits', async () => {
    const { extractReport } = await renderScan();
    await setOnline(false);
    await sendPhoto();
    act(() => updatePreferences({ hasUploadConsent: false }));
    await setOnline(true);
    expect(await screen.findByText(/sending pages is turned off/)).toBeOnTheScreen();
    expect(extractReport).not.toHaveBeenCalled();
  });

  test('shows that it will try again while the server is busy', async () => {
    const { extractReport } = await renderScan();
    extractReport.mockResolvedValueOnce(createJsonResponse({ code: 'extraction_busy' }, 503, { 'Retry-After': '60' }));
    await sendPhoto();
    expect(await screen.findByText('Trying again')).toBeOnTheScreen();
  });

  test('Retry reads a failed report again', async () => {
    const { extractReport } = await renderScan();
    extractReport.mockResolvedValueOnce(createJsonResponse({ code: 'reader_timeout' }, 422));
    await sendPhoto();
    await pressControl('Retry');
    expect(await screen.findByRole('button', { name: 'Confirm 1 result' })).toBeOnTheScreen();
  });

  test('Enter manually discards the response of a running request', async () => {
    const { extractReport, database, listDrafts } = await renderScan();
    let sendResponse = (_response: Response) => {};
    extractReport.mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
    await sendPhoto();
    await screen.findByText('Sending and reading');
    await pressControl('Enter manually');
    await screen.findByText('Type in the results');

    const writeToDatabase = jest.spyOn(database, 'write');
    sendResponse(createJsonResponse(buildExtraction()));
    await waitFor(() => expect(writeToDatabase).toHaveBeenCalled());
    const [{ reportId }] = await listDrafts();
    expect(await database.read((session) => getDraft(session, reportId))).toMatchObject({ rows: [] });
  });

  test('discarding a queued report removes it and its page file', async () => {
    const { services, listDrafts } = await renderScan();
    await setOnline(false);
    await sendPhoto();
    await screen.findByText('Waiting for a connection');
    await pressControl('Discard report');
    await pressControl('Discard');
    expect(await listDrafts()).toEqual([]);
    expect(await services.pageFiles.listFileNames()).toEqual([]);
  });
});

test('the page viewer says when the pages are on another phone', async () => {
  const reports = [{ id: REPORT_ID, reportDate: '2025-04-03', pageCount: 2, markers: [] }];
  await renderApp({ url: `/report/${REPORT_ID}/pages`, seeds: [{ ...OWNER, reports }] });
  expect(await screen.findByText('The pages aren’t on this phone')).toBeOnTheScreen();
});
