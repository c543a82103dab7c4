/** A failed API call. `status` is null when no response arrived; `code` is then `timeout` or `unreachable`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`API call failed with code=${code} status=${status}`);
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Returns the exponential backoff after `failureCount` failures, or the server's Retry-After when that is longer. */
export function computeRetryDelay(failureCount: number, error?: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0);
}
