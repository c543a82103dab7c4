import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { PlatformServices } from '@/platform/services';

import type { AccountStore, Credentials } from './accountStore';
import { ApiError } from './errors';
import type { paths } from './generated/schema';

export const TIMEOUTS_MS = { account: 10_000, sync: 30_000, ai: 180_000 };

type ApiCall<Data> = (client: Client<paths>) => Promise<{ data?: Data; error?: unknown; response: Response }>;

interface RequestOptions {
  timeoutMs: number;
  /** `optional` sends the token while there is a session, and `none` never does. */
  authentication: 'required' | 'optional' | 'none';
}

export interface Api {
  /** Returns the response body, or throws an `ApiError`. `call` runs again after a token refresh. */
  sendRequest<Data>(options: RequestOptions, call: ApiCall<Data>): Promise<Data>;
}

// A proxy in front of the server can answer with any body.
const errorBodySchema = z.object({ code: z.string() }).catch({ code: 'unexpected_response' });

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

export function createApi(services: Pick<PlatformServices, 'apiUrl' | 'fetch'>, account: AccountStore): Api {
  let runningRefresh: Promise<void> | null = null;

  async function sendOnce<Data>(call: ApiCall<Data>, timeoutMs: number, accessToken?: string): Promise<Data> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const client = createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: services.fetch,
      signal: controller.signal,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    });
    const { data, error, response } = await call(client)
      .catch(() => Promise.reject(new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable', null)))
      .finally(() => clearTimeout(timer));
    if (response.ok) return data as Data;
    const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || null;
    throw new ApiError(errorBodySchema.parse(error).code, response.status, retryAfterMs);
  }

  /** Only a refused refresh token ends the session; a network failure leaves it intact. */
  async function refreshCredentials(credentials: Credentials): Promise<void> {
    const isCurrent = (): boolean => account.getState().credentials === credentials;
    if (!isCurrent()) return;
    try {
      const body = { refreshToken: credentials.refreshToken };
      const tokens = await sendOnce((client) => client.POST('/auth/refresh', { body }), TIMEOUTS_MS.account);
      if (isCurrent()) await account.getState().saveCredentials({ ...credentials, ...tokens });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      const reason = error.code === 'account_deleted' ? 'account_deleted' : 'session_expired';
      if (isCurrent()) await account.getState().clearCredentials(reason);
    }
  }

  return {
    async sendRequest({ timeoutMs, authentication }, call) {
      const credentials = authentication === 'none' ? null : account.getState().credentials;
      if (!credentials && authentication === 'required') throw new ApiError('signed_out', 401);
      try {
        return await sendOnce(call, timeoutMs, credentials?.accessToken);
      } catch (error) {
        if (!credentials || !isUnauthorized(error)) throw error;
        runningRefresh ??= refreshCredentials(credentials).finally(() => (runningRefresh = null));
        await runningRefresh;
        const refreshed = account.getState().credentials;
        // A request that was built for one account is never repeated with another account's token.
        if (refreshed?.userId === credentials.userId) return sendOnce(call, timeoutMs, refreshed.accessToken);
        if (authentication === 'optional') return sendOnce(call, timeoutMs);
        throw error;
      }
    },
  };
}
