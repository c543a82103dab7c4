import { createAccountStore, type AccountStore } from '@/api/accountStore';
import { createApi, type Api } from '@/api/client';
import type { PlatformServices } from '@/platform/services';
import type { Database } from '@/storage/database';
import { INITIAL_SYNC_STATE, updateSyncState } from '@/storage/repositories/syncState';
import { syncState } from '@/storage/schema/sync';
import { createSyncStore, type SyncStore } from '@/sync/syncStore';

/** The long-lived objects of one running app. */
export interface Runtime {
  services: PlatformServices;
  database: Database;
  account: AccountStore;
  api: Api;
  sync: SyncStore;
}

export async function createRuntime(services: PlatformServices): Promise<Runtime> {
  const database = await services.openDatabase();
  const account = createAccountStore(services.secureStorage);
  const isFirstLaunch = (await database.read((session) => session.select().from(syncState))).length === 0;
  if (isFirstLaunch) {
    // The iOS keychain keeps the tokens of an earlier installation.
    await account.getState().clearCredentials();
    await database.write((transaction) => updateSyncState(transaction, INITIAL_SYNC_STATE));
  }
  await account.getState().loadCredentials();
  const api = createApi(services, account);
  return { services, database, account, api, sync: createSyncStore({ database, api, account }) };
}
