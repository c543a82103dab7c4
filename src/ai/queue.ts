import type { Api } from '@/api/client';
import { ApiError, computeRetryDelay } from '@/api/errors';
import type { PlatformServices } from '@/platform/services';
import type { Database, Transaction } from '@/storage/database';
import {
  dequeueAiRequest,
  getNextAiRequest,
  postponeAiRequest,
  type AiRequest,
  type AiRequestKind,
} from '@/storage/repositories/aiRequests';
import { useConnectivity } from '@/stores/connectivity';

const MAX_ATTEMPT_COUNT = 5;
const STORAGE_RETRY_DELAY_MS = 60_000;

export interface AiContext {
  database: Database;
  api: Api;
  services: PlatformServices;
}

type StoreResult = (transaction: Transaction) => Promise<void>;

export interface AiHandler {
  kind: AiRequestKind;
  /** Calls the API and returns the function that stores the response. That function is skipped after a cancellation. */
  sendRequest(context: AiContext, request: AiRequest): Promise<StoreResult>;
  /** Marks the subject as failed. `errorCode` is the `ApiError` code, or `device_error` for a local failure. */
  storeFailure(transaction: Transaction, request: AiRequest, errorCode: string): Promise<void>;
}

function isOnline(): boolean {
  return useConnectivity.getState().isOnline;
}

/** Dequeues and stores in one transaction, so that a response is applied at most once. */
function completeRequest(database: Database, request: AiRequest, storeResult: StoreResult): Promise<void> {
  return database.write(async (transaction) => {
    if (await dequeueAiRequest(transaction, request.id)) await storeResult(transaction);
  });
}

async function attemptRequest(context: AiContext, handler: AiHandler, request: AiRequest): Promise<void> {
  const { database } = context;
  try {
    await completeRequest(database, request, await handler.sendRequest(context, request));
  } catch (error) {
    // Losing the connection does not use up an attempt.
    const attemptCount = request.attemptCount + (isOnline() ? 1 : 0);
    if (error instanceof ApiError && error.isTransient && attemptCount < MAX_ATTEMPT_COUNT) {
      const nextAttemptAt = isOnline() ? Date.now() + computeRetryDelay(attemptCount, error) : 0;
      await database.write((transaction) =>
        postponeAiRequest(transaction, request.id, { attemptCount, nextAttemptAt }),
      );
      return;
    }
    const errorCode = error instanceof ApiError ? error.code : 'device_error';
    await completeRequest(database, request, (transaction) => handler.storeFailure(transaction, request, errorCode));
  }
}

/**
 * Sends the queued requests of one kind, one at a time, and returns the function that stops it.
 * Each kind has its own worker, so a question never waits behind explanations.
 */
export function startAiWorker(context: AiContext, handler: AiHandler): () => void {
  let isStopped = false;
  let wakeWorker = (): void => undefined;

  /** Returns how long to wait before the next call, or null to wait for a new request or a reconnection. */
  async function processNextRequest(): Promise<number | null> {
    const request = await context.database.read((session) => getNextAiRequest(session, handler.kind));
    if (!request || !isOnline() || isStopped) return null;
    if (request.nextAttemptAt > Date.now()) return request.nextAttemptAt - Date.now();
    await attemptRequest(context, handler, request);
    return 0;
  }

  async function runLoop(): Promise<void> {
    while (!isStopped) {
      const wakeSignal = new Promise<void>((resolve) => (wakeWorker = resolve));
      // When the database cannot be written, as on a full disk, the request stays queued.
      const delayMs = await processNextRequest().catch(() => STORAGE_RETRY_DELAY_MS);
      const timer = delayMs === null ? undefined : setTimeout(wakeWorker, delayMs);
      await wakeSignal;
      clearTimeout(timer);
    }
  }

  const unsubscribeDatabase = context.database.subscribe((tableNames) => {
    if (tableNames.has('ai_requests')) wakeWorker();
  });
  const unsubscribeConnectivity = useConnectivity.subscribe(() => wakeWorker());
  void runLoop();

  return () => {
    isStopped = true;
    unsubscribeDatabase();
    unsubscribeConnectivity();
    wakeWorker();
  };
}
