import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateSyncState } from '@/storage/repositories/syncState';
import { acceptChanges, createErrorHandler, CREDENTIALS, renderSignedIn } from '@test/account';
import { pressControl } from '@test/controls';
import { readRows } from '@test/records';
import { renderApp, setOnline } from '@test/renderApp';
import { createJsonResponse } from '@test/services';

function assignDataToOtherAccount({ database }) {
  return database.write((transaction) => updateSyncState(transaction, { userId: 'other' }));
}

async function submitEmail(routes = {}, email = ' Maya@Example.com ') {
  const device = await renderApp({
    url: '/account/sign-in',
    routes: { 'POST /auth/code': () => new Response(null, { status: 204 }), ...routes },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Email me a code');
  return device;
}

describe('signing in', () => {
  test('refuses a malformed address beside the field', async () => {
    await submitEmail({}, 'maya@');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  });

  async function submitCode(text) {
    const verifyCode = async (request) =>
      createJsonResponse(CREDENTIALS, (await request.json()).code === '123456' ? 200 : 401);
    const device = await submitEmail({ 'POST /auth/verify': verifyCode, 'POST /sync': acceptChanges });
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
    return device;
  }

  test('accepts a pasted code that contains a space', async () => {
    await submitCode('123 456');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('stores the tokens in the keychain', async () => {
    const { services } = await submitCode('123456');
    await screen.findByText('Up to date');

    expect(JSON.parse(services.secureStorage.items.get('credentials'))).toEqual(CREDENTIALS);
  });

  test.each([
    ['wrong_code', /isn’t right/],
    ['code_expired', /has expired/],
  ])('explains %s', async (code, message) => {
    await submitEmail({ 'POST /auth/verify': createErrorHandler(401, code) });

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('says how long a rate limit lasts', async () => {
    await submitEmail({ 'POST /auth/code': createErrorHandler(429, 'rate_limited', { 'Retry-After': '600' }) });

    expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
  });

  test('times out after 10 seconds without a response', async () => {
    await submitEmail({
      'POST /auth/code': ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    });

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  });

  test('enables resending when the countdown ends', async () => {
    await submitEmail();
    await screen.findByText(/You can ask for a new code in/);

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('the session', () => {
  test('clears the tokens of an earlier installation on the first launch', async () => {
    const { services } = await renderApp({
      prepareDevice: (device) => device.services.secureStorage.setItem('credentials', JSON.stringify(CREDENTIALS)),
    });

    expect(services.secureStorage.items.size).toBe(0);
  });

  function renderExpiredSession() {
    const rejectToken = createErrorHandler(401, 'invalid_token');
    return renderSignedIn({ routes: { 'POST /sync': rejectToken, 'POST /auth/refresh': rejectToken } });
  }

  test('asks to sign in again after a 401', async () => {
    await renderExpiredSession();

    expect(await screen.findByText('Sign in again to keep syncing')).toBeOnTheScreen();
  });

  test('keeps the data after a 401', async () => {
    const { database } = await renderExpiredSession();
    await screen.findByText('Sign in again to keep syncing');

    expect(await readRows(database, 'member')).toHaveLength(1);
  });

  test('retries a failed sync by itself', async () => {
    const routes = { 'POST /sync': createErrorHandler(503, 'service_unavailable') };
    await renderSignedIn({ url: '/account', routes });
    await screen.findByText('Sync failed');
    routes['POST /sync'] = acceptChanges;

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('promises no synced copy before deleting the data of another account', async () => {
    await renderSignedIn({ url: '/settings', prepareDevice: assignDataToOtherAccount });

    await pressControl('Delete all local data');

    expect(await screen.findByText(/To keep a copy, export your data first/)).toBeOnTheScreen();
  });

  test('keeps the data on signing out', async () => {
    const { database, services } = await renderSignedIn({ url: '/account' });

    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    expect(services.secureStorage.items.size).toBe(0);
    expect(await readRows(database, 'member')).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  test('is refused offline', async () => {
    await renderSignedIn({ url: '/account/delete' });
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

    await setOnline(false);

    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('keeps the data on the phone when it belongs to another account', async () => {
    const { database, services } = await renderSignedIn({
      url: '/account/delete',
      routes: { 'DELETE /account': () => new Response(null, { status: 204 }) },
      prepareDevice: assignDataToOtherAccount,
    });
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

    await pressControl('Delete my account');

    expect(services.secureStorage.items.size).toBe(0);
    expect(await readRows(database, 'member')).toHaveLength(1);
  });

  test('says that the account is gone when the phone cannot be wiped', async () => {
    const routes = {};
    const { database } = await renderSignedIn({ url: '/account/delete', routes });
    routes['DELETE /account'] = () => {
      jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
      return new Response(null, { status: 204 });
    };
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

    await pressControl('Delete my account');

    expect(await screen.findByText(/Your account is deleted, but/)).toBeOnTheScreen();
  });

  test('does not wipe the phone on an ordinary 401', async () => {
    const rejectToken = createErrorHandler(401, 'invalid_token');
    const { database } = await renderSignedIn({
      url: '/account/delete',
      routes: { 'DELETE /account': rejectToken, 'POST /auth/refresh': rejectToken },
    });
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

    await pressControl('Delete my account');

    await screen.findByText(/You have been signed out/);
    expect(await readRows(database, 'member')).toHaveLength(1);
  });
});
