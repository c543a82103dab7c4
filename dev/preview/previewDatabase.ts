import { toLocalDate } from '@/domain/dates';
import { openExpoDatabase } from '@/platform/sqlite';
import type { Database } from '@/storage/database';
import { listMembers } from '@/storage/repositories/members';
import { INITIAL_SYNC_STATE, updateSyncState } from '@/storage/repositories/syncState';
import { updatePreferences } from '@/stores/preferences';

import { createSampleFamily } from '../samples/sampleFamily';
import { seedMembers, type MemberSeed } from '../samples/seed';

/** A test passes its data in local storage; a developer opens the preview at `/?sample`. */
function consumeSeed(): MemberSeed[] | null {
  const json = localStorage.getItem('preview.seed');
  localStorage.removeItem('preview.seed');
  if (json) return JSON.parse(json) as MemberSeed[];
  return new URLSearchParams(location.search).has('sample') ? createSampleFamily(toLocalDate(new Date())) : null;
}

const seed = consumeSeed();

/** Makes the queries of screens, the only reads that pass `tableNames`, hang or fail as `preview.queryFault` says. */
function addQueryFaults(database: Database): Database {
  return {
    ...database,
    read(query, tableNames) {
      const fault = tableNames && localStorage.getItem('preview.queryFault');
      if (fault === 'pending') return new Promise(() => undefined);
      if (fault === 'error') return Promise.reject(new Error('preview.queryFault is "error"'));
      return database.read(query, tableNames);
    },
  };
}

export async function openPreviewDatabase(): Promise<Database> {
  if (localStorage.getItem('preview.databaseFailure')) throw new Error('preview.databaseFailure is set');
  const database = await openExpoDatabase();
  if (seed && (await database.read(listMembers)).length === 0) {
    await database.write((transaction) => seedMembers(transaction, seed));
    // A seeded phone is past its first launch, which would clear the keychain.
    await database.write((transaction) => updateSyncState(transaction, INITIAL_SYNC_STATE));
    updatePreferences({ hasAcceptedDisclaimer: true });
  }
  return addQueryFaults(database);
}
