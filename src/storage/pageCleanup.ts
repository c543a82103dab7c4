import type { PageFiles } from '@/platform/pageFiles';

import type { Database } from './database';
import { reportPages } from './schema/reportDrafts';

/**
 * Deletes the page files that no `report_pages` row names.
 * A page file must be written inside the transaction that inserts its row; this read then never runs in between.
 */
export function deleteUnreferencedPages(database: Database, pageFiles: PageFiles): Promise<void> {
  return database.read(async (session) => {
    const pages = await session.select({ fileName: reportPages.fileName }).from(reportPages);
    const referencedNames = new Set(pages.map(({ fileName }) => fileName));
    for (const fileName of await pageFiles.listFileNames()) {
      if (!referencedNames.has(fileName)) await pageFiles.deleteFile(fileName);
    }
  });
}
