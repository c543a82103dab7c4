import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecureStorage } from '@/platform/secureStorage';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({
  userId: z.string(),
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export type SignOutReason = 'session_expired' | 'account_deleted';

interface AccountState {
  /** Null while signed out. */
  credentials: Credentials | null;
  /** Set when the server ended the session, and null after the user signed out. */
  signOutReason: SignOutReason | null;
  loadCredentials(): Promise<void>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(signOutReason?: SignOutReason): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

/** Credentials are persisted in `secureStorage` and nowhere else. */
export function createAccountStore(secureStorage: SecureStorage): AccountStore {
  return createStore<AccountState>((set) => ({
    credentials: null,
    signOutReason: null,
    async loadCredentials() {
      const json = await secureStorage.getItem(CREDENTIALS_KEY);
      set({ credentials: json ? credentialsSchema.parse(JSON.parse(json)) : null });
    },
    async saveCredentials(credentials) {
      set({ credentials, signOutReason: null });
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    },
    async clearCredentials(signOutReason) {
      set({ credentials: null, signOutReason: signOutReason ?? null });
      await secureStorage.deleteItem(CREDENTIALS_KEY);
    },
  }));
}
