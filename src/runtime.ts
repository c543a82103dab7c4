import { createAccountStore, type AccountStore } from '@/api/accountStore';
import { createApi, type Api } from '@/api/client';
import type { PlatformServices } from '@/platform/services';
import type { Database } from '@/storage/database';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';
import { syncState } from '@/storage/schema/sync';

/** The long-lived objects of one running app. */
export interface Runtime {
  services: PlatformServices;
  database: Database;
  account: AccountStore;
  api: Api;
}

export async function createRuntime(services: PlatformServices): Promise<Runtime> {
  const database = await services.openDatabase();
  const account = createAccountStore(services.secureStorage);
  const isFirstLaunch = (await database.read((session) => session.select().from(syncState))).length === 0;
  if (isFirstLaunch) {
    // The iOS keychain keeps the tokens of an earlier installation.
    await account.getState().clearCredentials();
    await database.write(async (transaction) => updateSyncState(transaction, await getSyncState(transaction)));
  }
  await account.getState().loadCredentials();
  return { services, database, account, api: createApi(services, account) };
}
