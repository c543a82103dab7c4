import { createJsonResponse, createTestServices } from '@test/services';

import { createAccountStore } from './accountStore';
import { createApi } from './client';

const CREDENTIALS = { userId: 'user', email: 'maya@example.com', accessToken: 'expired', refreshToken: 'first' };

const refuseToken = (code = 'invalid_token') => createJsonResponse({ code, message: '' }, 401);
const rotateTokens = () => createJsonResponse({ accessToken: 'valid', refreshToken: 'second' });

function acceptUnexpiredToken(request: Request) {
  return request.headers.get('Authorization') === 'Bearer expired'
    ? refuseToken()
    : createJsonResponse({ status: 'ok' });
}

async function createClient(refresh, health = acceptUnexpiredToken) {
  const services = createTestServices(null, { 'POST /auth/refresh': refresh, 'GET /health': health });
  const account = createAccountStore(services.secureStorage);
  await account.getState().saveCredentials(CREDENTIALS);
  const api = createApi(services, account);
  const sendRequest = (authentication = 'required') =>
    api.sendRequest({ timeoutMs: 10_000, authentication }, (client) => client.GET('/health'));
  return { account, sendRequest };
}

afterEach(() => jest.useRealTimers());

test('shares one refresh between concurrent 401 responses', async () => {
  const refresh = jest.fn(rotateTokens);
  const { sendRequest } = await createClient(refresh);

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('stays signed in when the refresh cannot reach the server', async () => {
  const { account, sendRequest } = await createClient(undefined);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' });

  expect(account.getState().credentials).toEqual(CREDENTIALS);
});

test.each([
  ['invalid_token', 'session_expired'],
  ['account_deleted', 'account_deleted'],
])('signs out when the refresh is refused with %s', async (code, signOutReason) => {
  const { account, sendRequest } = await createClient(() => refuseToken(code));

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

  expect(account.getState()).toMatchObject({ credentials: null, signOutReason });
});

test('repeats an optionally authenticated request without a token after the session ends', async () => {
  const { sendRequest } = await createClient(() => refuseToken());

  expect(await sendRequest('optional')).toEqual({ status: 'ok' });
});

test('discards a refresh that completes after signing out', async () => {
  const { account, sendRequest } = await createClient(async () => {
    await account.getState().clearCredentials();
    return rotateTokens();
  });

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

  expect(account.getState().credentials).toBeNull();
});

test('aborts a request at its timeout', async () => {
  jest.useFakeTimers();
  const waitForAbort = (request: Request) =>
    new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
  const { sendRequest } = await createClient(undefined, waitForAbort);

  const failure = sendRequest().catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

test('treats the error page of a proxy as a transient failure', async () => {
  const { sendRequest } = await createClient(undefined, () => new Response('<h1>Bad gateway</h1>', { status: 502 }));

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unexpected_response', isTransient: true });
});
