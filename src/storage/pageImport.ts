import { MAX_PAGE_COUNT } from '@/domain/records';
import { isPdf, validatePickedPage, type PickedPage } from '@/domain/review/uploads';
import type { PlatformServices } from '@/platform/services';

import type { Database } from './database';
import { deleteEmptyDrafts, getDraft, getLastScannedDraft } from './repositories/reportDrafts';
import { insertPage, listUploads } from './repositories/reportPages';

interface ImportContext {
  database: Database;
  services: Pick<PlatformServices, 'pageFiles' | 'pagePicker'>;
}

export interface RejectedPage {
  name: string | null;
  errorCode: string;
}

/** Returns the error code when the page is rejected, and null when it is added. */
async function importPage(
  { database, services }: ImportContext,
  reportId: string,
  page: PickedPage,
): Promise<string | null> {
  const errorCode = validatePickedPage(page);
  if (errorCode) return errorCode;

  const isImage = !isPdf(page);
  const uri = isImage ? await services.pagePicker.encodeJpeg(page.uri).catch(() => null) : page.uri;
  if (uri === null) return 'corrupt_file';

  try {
    return await database.write(async (transaction) => {
      const draft = await getDraft(transaction, reportId);
      if (!draft) throw new Error(`cannot add a page to report_id=${reportId}: its draft does not exist`);
      const uploads = await listUploads(transaction, reportId);
      if (uploads.flatMap(({ pages }) => pages).length >= MAX_PAGE_COUNT) return 'too_many_pages';

      const fileName = `${transaction.createId()}.${isImage ? 'jpg' : 'pdf'}`;
      const sortIndex = (uploads.at(-1)?.sortIndex ?? -1) + 1;
      const displayName = isImage ? null : page.name;
      await services.pageFiles.importFile(uri, fileName);
      await insertPage(transaction, { fileName, reportId, memberId: draft.memberId, sortIndex, isImage, displayName });
      return null;
    });
  } finally {
    services.pagePicker.deleteTemporaryFile(uri);
  }
}

/** Appends the usable `pages` to a draft, and returns the others with the cause. */
export async function importPages(
  context: ImportContext,
  reportId: string,
  pages: PickedPage[],
): Promise<RejectedPage[]> {
  const rejectedPages: RejectedPage[] = [];
  try {
    for (const page of pages) {
      const errorCode = await importPage(context, reportId, page);
      if (errorCode) rejectedPages.push({ name: page.name, errorCode });
    }
  } finally {
    // The picker's copy of a photo still has its EXIF data, which can include a location.
    pages.forEach(({ uri }) => context.services.pagePicker.deleteTemporaryFile(uri));
  }
  return rejectedPages;
}

/**
 * Call once at launch. Android can end the app while the camera is open; this adds the photo to the draft that it was
 * taken for, and returns that draft's report id. Without such a photo it removes empty drafts and returns null.
 */
export async function recoverInterruptedScan(context: ImportContext): Promise<string | null> {
  const pages = await context.services.pagePicker.getPendingPhotos();
  const draft = pages.length > 0 ? await context.database.read(getLastScannedDraft) : null;
  if (!draft) {
    await context.database.write(deleteEmptyDrafts);
    return null;
  }
  await importPages(context, draft.reportId, pages);
  return draft.reportId;
}
