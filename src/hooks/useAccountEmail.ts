import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Returns the signed-in email address, or null. */
export function useAccountEmail(): string | null {
  return useStore(useRuntime().account, (state) => state.credentials?.email ?? null);
}
