import type { components } from '@/api/generated/schema';
import type { PageFiles } from '@/platform/pageFiles';
import type { Transaction } from '@/storage/database';
import type { AiRequest } from '@/storage/repositories/aiRequests';
import { getMember } from '@/storage/repositories/members';
import { getDraft, updateDraft } from '@/storage/repositories/reportDrafts';
import { insertPage, listUploads, resetUploads, updatePage, type Upload } from '@/storage/repositories/reportPages';
import { canUseModel } from '@/stores/modelStatus';
import { usePreferences } from '@/stores/preferences';

import { convertToRows } from './extractedRows';
import { AI_REQUEST_OPTIONS } from './modelRequest';
import type { AiContext, AiHandler } from './queue';

type ExtractionResponse = components['schemas']['ExtractionResponse'];
type ExtractedPage = components['schemas']['ExtractedPage'];

function postUploads({ api, services }: AiContext, uploads: Upload[]): Promise<ExtractionResponse> {
  return api.sendRequest(AI_REQUEST_OPTIONS, (client) =>
    client.POST('/ai/extract', {
      body: { files: uploads.map(({ fileName }) => fileName), useModel: canUseModel(), includePreviews: true },
      bodySerializer({ files, ...options }) {
        const form = new FormData();
        files.forEach((fileName) => form.append('files', services.pageFiles.getUploadPart(fileName)));
        Object.entries(options).forEach(([name, value]) => form.append(name, String(value)));
        return form;
      },
    }),
  );
}

/** Stores one page of the response, and returns the name of the image that its bounding boxes refer to. */
async function storePage(
  transaction: Transaction,
  pageFiles: PageFiles,
  upload: Upload,
  { previewImage, errorCode, sortIndex }: ExtractedPage & { sortIndex: number },
): Promise<string | null> {
  if (upload.isImage && previewImage === null) {
    await updatePage(transaction, upload.fileName, { errorCode });
    return upload.fileName;
  }
  const { reportId, memberId, displayName, fileName: uploadFileName } = upload;
  const fileName = `${transaction.createId()}.jpg`;
  const isImage = previewImage !== null;
  await insertPage(transaction, {
    fileName,
    reportId,
    memberId,
    sortIndex,
    isImage,
    uploadFileName,
    displayName,
    errorCode,
  });
  if (!isImage) return null;
  await pageFiles.writeBase64(fileName, previewImage);
  return fileName;
}

async function storeResponse(
  transaction: Transaction,
  pageFiles: PageFiles,
  request: AiRequest,
  { markers, pages, reportDateCandidates }: ExtractionResponse,
): Promise<void> {
  const reportId = request.subjectId;
  const draft = await getDraft(transaction, reportId);
  const member = draft && (await getMember(transaction, draft.memberId));
  if (!draft || !member) return;

  await resetUploads(transaction, reportId);
  const uploads = await listUploads(transaction, reportId);
  const pageFileNames: (string | null)[] = [];
  for (const [sortIndex, page] of pages.entries()) {
    const upload = uploads[page.fileIndex];
    if (!upload) throw new Error(`file_index=${page.fileIndex} is not below upload_count=${uploads.length}`);
    pageFileNames.push(await storePage(transaction, pageFiles, upload, { ...page, sortIndex }));
  }
  if (markers.length === 0) return storeFailure(transaction, request, pages[0]?.errorCode ?? 'no_results');

  const extractedRows = convertToRows(markers, { sex: member.sex, pageFileNames });
  const rows = [...extractedRows, ...draft.rows.filter((row) => row.extraction === null)];
  await updateDraft(transaction, reportId, { status: 'review', rows, dateCandidates: reportDateCandidates });
}

function storeFailure(transaction: Transaction, request: AiRequest, errorCode: string): Promise<void> {
  return updateDraft(transaction, request.subjectId, { status: 'failed', errorCode });
}

/** Sends a draft's pages in one request, and replaces its extracted rows with the response. Typed rows are kept. */
export const extractionHandler: AiHandler = {
  kind: 'extraction',
  async sendRequest(context, request) {
    const uploads = await context.database.read((session) => listUploads(session, request.subjectId));
    // Consent can be withdrawn while a request waits in the queue.
    if (!usePreferences.getState().hasUploadConsent) {
      return (transaction) => storeFailure(transaction, request, 'consent_withdrawn');
    }
    const response = await postUploads(context, uploads);
    return (transaction) => storeResponse(transaction, context.services.pageFiles, request, response);
  },
  storeFailure,
};
