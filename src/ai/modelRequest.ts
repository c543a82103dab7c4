import { TIMEOUTS_MS } from '@/api/client';
import { ApiError } from '@/api/errors';
import { canUseModel, useModelStatusStore } from '@/stores/modelStatus';

export const AI_REQUEST_OPTIONS = { timeoutMs: TIMEOUTS_MS.ai, authentication: 'optional' } as const;

/** Runs `sendRequest` only with the user's consent. Returns null without it, and when the server has no model. */
export async function callModel<Response>(sendRequest: () => Promise<Response>): Promise<Response | null> {
  if (!useModelStatusStore.persist.hasHydrated()) await useModelStatusStore.persist.rehydrate();
  if (!canUseModel()) return null;
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'model_not_configured')) throw error;
    useModelStatusStore.setState({ isModelConfigured: false });
    return null;
  }
}
