import { and, asc, eq, isNotNull, not } from 'drizzle-orm';

import type { Session, Transaction } from '../database';
import { matchAny } from '../records/rows';
import { reportPages } from '../schema/reportDrafts';
import { getDraft, updateDraft } from './reportDrafts';

export type ReportPage = typeof reportPages.$inferSelect;

/** A photo or PDF that the user added. */
export interface Upload extends ReportPage {
  /** The pages that the server rendered from the file, or else the file itself. */
  pages: ReportPage[];
}

export async function listUploads(session: Session, reportId: string): Promise<Upload[]> {
  const rows = await session
    .select()
    .from(reportPages)
    .where(eq(reportPages.reportId, reportId))
    .orderBy(asc(reportPages.sortIndex));
  return rows
    .filter(({ uploadFileName }) => uploadFileName === null)
    .map((upload) => {
      const renderedPages = rows.filter(({ uploadFileName }) => uploadFileName === upload.fileName);
      return { ...upload, pages: renderedPages.length > 0 ? renderedPages : [upload] };
    });
}

/** Returns a report's pages in reading order. */
export async function listPages(session: Session, reportId: string): Promise<ReportPage[]> {
  return (await listUploads(session, reportId)).flatMap(({ pages }) => pages);
}

export async function insertPage(transaction: Transaction, page: typeof reportPages.$inferInsert): Promise<void> {
  await transaction.insert(reportPages).values(page);
}

export async function updatePage(
  transaction: Transaction,
  fileName: string,
  fields: Partial<ReportPage>,
): Promise<void> {
  await transaction.update(reportPages).set(fields).where(eq(reportPages.fileName, fileName));
}

export async function swapUploads(transaction: Transaction, first: Upload, second: Upload): Promise<void> {
  await updatePage(transaction, first.fileName, { sortIndex: second.sortIndex });
  await updatePage(transaction, second.fileName, { sortIndex: first.sortIndex });
}

/** Removes an upload with its pages, and the draft's rows that were read from them. */
export async function deleteUpload(transaction: Transaction, upload: Upload): Promise<void> {
  const fileNames = [upload, ...upload.pages].map(({ fileName }) => fileName);
  await transaction.delete(reportPages).where(matchAny(reportPages.fileName, fileNames));
  const draft = await getDraft(transaction, upload.reportId);
  if (!draft) return;
  const rows = draft.rows.filter(({ extraction }) => !fileNames.includes(extraction?.pageFileName ?? ''));
  // The date may have been read from the same pages as the rows.
  if (rows.length < draft.rows.length) await updateDraft(transaction, upload.reportId, { rows, dateCandidates: [] });
}

/** Removes the rendered pages and page errors of an earlier extraction. */
export async function resetUploads(transaction: Transaction, reportId: string): Promise<void> {
  const isInReport = eq(reportPages.reportId, reportId);
  await transaction.delete(reportPages).where(and(isInReport, isNotNull(reportPages.uploadFileName)));
  await transaction.update(reportPages).set({ errorCode: null }).where(isInReport);
}

/** Keeps one image for each page and removes the other files. Returns the page count. */
export async function finalizePages(transaction: Transaction, reportId: string): Promise<number> {
  const fileNames = (await listPages(transaction, reportId))
    .filter((page) => page.isImage)
    .map((page) => page.fileName);
  await transaction
    .delete(reportPages)
    .where(and(eq(reportPages.reportId, reportId), not(matchAny(reportPages.fileName, fileNames))));
  for (const [sortIndex, fileName] of fileNames.entries()) {
    await updatePage(transaction, fileName, { sortIndex, uploadFileName: null, errorCode: null });
  }
  return fileNames.length;
}
