import { createAccountStore, type Credentials } from '@/api/accountStore';
import { createApi, TIMEOUTS_MS } from '@/api/client';
import { createTestDatabase } from '@test/database';
import { createFakeSecureStorage } from '@test/fakes/storage';

import type { MemberSeed } from '../../dev/samples/seed';
import { createEmailAddress, receiveSignInCode } from '../support/email';
import { API_URL } from '../support/environment';

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;

/** Returns the app's real storage and API client without a UI. `device` sets its clock and its network. */
export async function createSyncClient(credentials: Credentials | null, seeds: MemberSeed[] = []) {
  const device = { clockErrorMs: 0, fetch: (request: Request) => fetch(request) };
  const database = await createTestDatabase(seeds, { getTime: () => Date.now() + device.clockErrorMs });
  const account = createAccountStore(createFakeSecureStorage());
  if (credentials) await account.getState().saveCredentials(credentials);
  const api = createApi({ apiUrl: API_URL, fetch: (request) => device.fetch(request) }, account);
  return { device, database, account, api };
}

/** Signs in with a new session. An unused `email` creates an account. */
export async function createAccount(email = createEmailAddress()) {
  const { api } = await createSyncClient(null);
  const options = { timeoutMs: TIMEOUTS_MS.sync, authentication: 'none' } as const;
  const code = await receiveSignInCode(email, () =>
    api.sendRequest(options, (client) => client.POST('/auth/code', { body: { email } })),
  );
  return api.sendRequest(options, (client) => client.POST('/auth/verify', { body: { email, code } }));
}
