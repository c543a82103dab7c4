import { TIMEOUTS_MS, type Api } from '@/api/client';
import { getSyncState } from '@/storage/repositories/syncState';

import type { SyncContext } from './runSync';

const REQUEST_OPTIONS = { timeoutMs: TIMEOUTS_MS.account, authentication: 'none' } as const;

export async function requestSignInCode(api: Api, email: string): Promise<void> {
  await api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/auth/code', { body: { email } }));
}

export async function signIn({ api, account }: SyncContext, email: string, code: string): Promise<void> {
  const body = { email, code };
  const credentials = await api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/auth/verify', { body }));
  await account.getState().saveCredentials(credentials);
}

/** Keeps the local data. It works offline: a refresh token that could not be revoked expires by itself. */
export async function signOut({ api, account }: SyncContext): Promise<void> {
  const { credentials, clearCredentials } = account.getState();
  await clearCredentials();
  if (!credentials) return;
  const body = { refreshToken: credentials.refreshToken };
  void Promise.allSettled([api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/auth/sign-out', { body }))]);
}

/** True when the phone's data was synced with an account that is not the signed-in one. */
export async function hasForeignData({ database, account }: SyncContext): Promise<boolean> {
  const { userId } = await database.read(getSyncState);
  return userId !== null && userId !== account.getState().credentials?.userId;
}
