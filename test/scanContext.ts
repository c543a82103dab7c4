import { createRuntime } from '@/runtime';
import { saveDraft } from '@/storage/repositories/reportDrafts';
import { listPages } from '@/storage/repositories/reportPages';

import { createTestDatabase, OWNER } from './database';
import { createTestServices, type ApiRoutes } from './services';

export const DRAFT_KEY = {
  reportId: '7d1c1b0e-51a8-4c57-9a36-0c6f4e1f7a11',
  memberId: '0b6f0f5e-2d0c-4a43-8b0a-6a1d2b7c9e22',
};

/** Returns a runtime whose database has one member and the empty draft `DRAFT_KEY`. */
export async function createScanContext(routes?: ApiRoutes) {
  const database = await createTestDatabase([{ ...OWNER, id: DRAFT_KEY.memberId }]);
  await database.write((transaction) => saveDraft(transaction, DRAFT_KEY, { status: 'draft', scannedAt: 1 }));
  const services = createTestServices(database, routes);
  return {
    ...(await createRuntime(services)),
    services,
    listDraftPages: () => database.read((session) => listPages(session, DRAFT_KEY.reportId)),
  };
}
