import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@/stores/connectivity';
import { startAutoSync } from '@/sync/autoSync';

import { useRuntime } from './useRuntime';

export function useAutoSync(): void {
  const runtime = useRuntime();
  const userId = useStore(runtime.account, (state) => state.credentials?.userId);
  const isOnline = useIsOnline();
  useEffect(() => (userId && isOnline ? startAutoSync(runtime) : undefined), [runtime, userId, isOnline]);
}
