import type { Runtime } from '@/runtime';
import { eraseDatabase } from '@/storage/eraseDatabase';
import { deleteUnreferencedPages } from '@/storage/pageCleanup';
import { resetPreferences } from '@/stores/preferences';
import { selectMember } from '@/stores/selectedMember';

import { signOut } from './session';

/** Signs out and removes everything that the app stored on this phone. The reply of a running sync is discarded. */
export async function wipeDevice(runtime: Runtime): Promise<void> {
  const { database, services } = runtime;
  await signOut(runtime);
  await database.write(eraseDatabase);
  resetPreferences();
  selectMember(null);
  await deleteUnreferencedPages(database, services.pageFiles);
  await services.fileSharing.deleteTemporaryFiles();
  await services.notifications.clearAll();
}
