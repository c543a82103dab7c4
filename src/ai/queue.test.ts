import { ApiError } from '@/api/errors';
import { cancelAiRequest, enqueueAiRequest } from '@/storage/repositories/aiRequests';
import { useConnectivity } from '@/stores/connectivity';
import { createTestDatabase } from '@test/database';

import { startAiWorker } from './queue';

const HOUR_MS = 3_600_000;

let database;
let stopFunctions;

beforeEach(async () => {
  database = await createTestDatabase();
  stopFunctions = [];
  useConnectivity.setState({ isOnline: true });
  jest.useFakeTimers();
});

afterEach(() => {
  stopFunctions.forEach((stopWorker) => stopWorker());
  jest.useRealTimers();
});

/** Queues one request before the worker starts, as after a restart. `callApi` stands for the API call. */
async function startWorker(callApi = async () => {}, kind = 'coach') {
  const storeResult = jest.fn();
  const handler = { kind, storeFailure: jest.fn(), sendRequest: jest.fn(() => callApi().then(() => storeResult)) };
  await database.write((transaction) =>
    enqueueAiRequest(transaction, { kind, subjectId: 'subject', memberId: 'member' }),
  );
  stopFunctions.push(startAiWorker({ database }, handler));
  await jest.advanceTimersByTimeAsync(0);
  return { ...handler, storeResult };
}

test('stores a response exactly once', async () => {
  const { storeResult } = await startWorker();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(storeResult).toHaveBeenCalledTimes(1);
});

test('holds a request while offline and sends it on reconnecting', async () => {
  useConnectivity.setState({ isOnline: false });
  const { sendRequest } = await startWorker();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(sendRequest).not.toHaveBeenCalled();

  useConnectivity.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test.each([
  ['timeout', null, 5],
  ['rate_limited', 429, 5],
  ['service_unavailable', 503, 5],
  ['invalid_request', 422, 1],
])('fails a request with code=%s status=%s after %i attempts', async (code, status, attemptCount) => {
  const { sendRequest, storeFailure } = await startWorker(() => Promise.reject(new ApiError(code, status)));

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(sendRequest).toHaveBeenCalledTimes(attemptCount);
  expect(storeFailure.mock.calls.map(([, , errorCode]) => errorCode)).toEqual([code]);
});

test('waits for Retry-After', async () => {
  const { sendRequest } = await startWorker(() => Promise.reject(new ApiError('rate_limited', 429, 60_000)));

  await jest.advanceTimersByTimeAsync(59_000);
  expect(sendRequest).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('discards the response of a request that was cancelled while it ran', async () => {
  const cancelRequest = () => database.write((transaction) => cancelAiRequest(transaction, 'coach', 'subject'));

  const { sendRequest, storeResult } = await startWorker(cancelRequest);

  expect(sendRequest).toHaveBeenCalled();
  expect(storeResult).not.toHaveBeenCalled();
});

test('answers a question while an explanation is still running', async () => {
  await startWorker(() => new Promise(() => {}), 'explanation');

  const { storeResult } = await startWorker();

  expect(storeResult).toHaveBeenCalledTimes(1);
});
