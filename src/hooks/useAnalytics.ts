import { useCallback } from 'react';

import { TIMEOUTS_MS } from '@/api/client';
import type { components } from '@/api/generated/schema';
import { usePreferences } from '@/stores/preferences';

import { useRuntime } from './useRuntime';

type EventName = components['schemas']['EventRequest']['name'];

const REQUEST_OPTIONS = { timeoutMs: TIMEOUTS_MS.account, authentication: 'none' } as const;

/** Returns a function that reports an event if the user has turned analytics on. A failed report is not retried. */
export function useAnalytics(): (name: EventName) => void {
  const { api } = useRuntime();
  return useCallback(
    (name) => {
      const installId = usePreferences.getState().analyticsInstallId;
      if (!installId) return;
      const body = { name, installId };
      void Promise.allSettled([api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/events', { body }))]);
    },
    [api],
  );
}
