import { useQuery } from '@tanstack/react-query';

import { TIMEOUTS_MS } from '@/api/client';
import { useIsOnline } from '@/stores/connectivity';
import { useModelStatusStore } from '@/stores/modelStatus';
import { usePreferences } from '@/stores/preferences';

import { useRuntime } from './useRuntime';

interface ModelStatus {
  isModelConfigured: boolean;
  /** True when a model is configured and the user has agreed to it. */
  isModelEnabled: boolean;
}

/** Returns the last known status, and refreshes it on mount and on reconnecting. */
export function useModelStatus(): ModelStatus {
  const { api } = useRuntime();
  useQuery({
    queryKey: ['modelStatus'],
    async queryFn() {
      const options = { timeoutMs: TIMEOUTS_MS.account, authentication: 'none' } as const;
      const status = await api.sendRequest(options, (client) => client.GET('/ai/status'));
      useModelStatusStore.setState(status);
      return status;
    },
    enabled: useIsOnline(),
    retry: false,
  });
  const isModelConfigured = useModelStatusStore((state) => state.isModelConfigured);
  const hasConsent = usePreferences((state) => state.modelConsent === 'granted');
  return { isModelConfigured, isModelEnabled: isModelConfigured && hasConsent };
}
