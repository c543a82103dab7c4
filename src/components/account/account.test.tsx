import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateSyncState } from '@/storage/repositories/syncState';
import { memberAccess } from '@/storage/schema/sync';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { readRows } from '@test/records';
import { renderApp, setOnline } from '@test/renderApp';
import { createJsonResponse } from '@test/services';

const CREDENTIALS = { userId: 'user', email: 'maya@example.com', accessToken: 'access', refreshToken: 'refresh' };
const DAD = { name: 'Dad', birthDate: '1958-02-01', sex: 'm', relation: 'parent' };

const refuseWith = (status, code, headers?) => () => createJsonResponse({ code, message: '' }, status, headers);

async function acceptChanges(request: Request) {
  const { changes } = await request.json();
  const results = changes.map((change) => ({
    record: { ...change, remoteVersion: 1, organizerUserId: 'user', linkedUserId: null },
  }));
  return createJsonResponse({
    results,
    records: [],
    cursors: {},
    lostAccess: [],
    hasMore: false,
    serverTime: Date.now(),
    syncEpoch: '1',
  });
}

function renderSignedIn({ prepareDevice = undefined, ...options }) {
  return renderApp({
    ...options,
    async prepareDevice(device) {
      await device.database.write((transaction) =>
        updateSyncState(transaction, { userId: 'user', isReconciled: true }),
      );
      await device.services.secureStorage.setItem('credentials', JSON.stringify(CREDENTIALS));
      await prepareDevice?.(device);
    },
  });
}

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

  test('submits a pasted code that contains a space, and keeps the tokens in the keychain', async () => {
    const verifyCode = async (request) =>
      createJsonResponse(CREDENTIALS, (await request.json()).code === '123456' ? 200 : 401);
    const { services } = await submitEmail({ 'POST /auth/verify': verifyCode, 'POST /sync': acceptChanges });

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');

    await screen.findByText('Up to date');
    expect(JSON.parse(services.secureStorage.items.get('credentials'))).toEqual(CREDENTIALS);
  });

  test.each([
    ['wrong_code', /isn’t right/],
    ['code_expired', /has expired/],
  ])('explains %s', async (code, message) => {
    await submitEmail({ 'POST /auth/verify': refuseWith(401, code) });

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('says how long a rate limit lasts', async () => {
    await submitEmail({ 'POST /auth/code': refuseWith(429, 'rate_limited', { 'Retry-After': '600' }) });

    expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
  });

  test('gives up after 10 seconds without a response', async () => {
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

  test('asks to sign in again after a 401, and keeps the data', async () => {
    const refuseToken = refuseWith(401, 'invalid_token');
    const { database } = await renderSignedIn({
      routes: { 'POST /sync': refuseToken, 'POST /auth/refresh': refuseToken },
    });

    expect(await screen.findByText('Sign in again to keep syncing')).toBeOnTheScreen();
    expect(await readRows(database, 'member')).toHaveLength(1);
  });

  test('retries a failed sync by itself', async () => {
    const routes = { 'POST /sync': refuseWith(503, 'service_unavailable') };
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
    const refuseToken = refuseWith(401, 'invalid_token');
    const { database } = await renderSignedIn({
      url: '/account/delete',
      routes: { 'DELETE /account': refuseToken, 'POST /auth/refresh': refuseToken },
    });
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

    await pressControl('Delete my account');

    await screen.findByText(/You have been signed out/);
    expect(await readRows(database, 'member')).toHaveLength(1);
  });
});

describe('linking', () => {
  test('shows the code of a new invitation', async () => {
    const createInvite = () => createJsonResponse({ code: '7KQ4M-X2H9D', expiresAt: Date.now() });
    await renderSignedIn({
      seeds: [OWNER, DAD],
      url: ([, dad]) => `/member/${dad.id}/link`,
      routes: { 'POST /sync': acceptChanges, 'POST /invites': createInvite },
    });

    await pressControl('Create invitation');

    expect(await screen.findByText('7KQ4M-X2H9D')).toBeOnTheScreen();
  });

  test('refuses a birth date that differs from the invited profile', async () => {
    const routes = { 'POST /sync': acceptChanges, 'POST /invites/preview': refuseWith(403, 'birth_date_mismatch') };
    await renderSignedIn({ url: '/account/join', routes });
    fireEvent.changeText(screen.getByLabelText('Invitation code'), '7KQ4M-X2H9D');

    await pressControl('Continue');

    expect(await screen.findByText(/birth date doesn’t match/)).toBeOnTheScreen();
  });

  test('opens Results on the linked profile of a relative who has other members', async () => {
    await renderSignedIn({
      url: '/results',
      seeds: [{ ...OWNER, relation: 'partner' }, DAD],
      prepareDevice: ({ database, members: [, dad] }) =>
        database.write((transaction) =>
          transaction.insert(memberAccess).values({ memberId: dad.id, linkedUserId: 'user' }),
        ),
    });

    expect(await screen.findByRole('radio', { checked: true, name: 'Dad' })).toBeOnTheScreen();
  });

  test('queues a nudge while offline', async () => {
    await renderSignedIn({
      seeds: [OWNER, DAD],
      prepareDevice: ({ database, members: [, dad] }) =>
        database.write((transaction) =>
          transaction.insert(memberAccess).values({ memberId: dad.id, linkedUserId: 'dad' }),
        ),
    });
    await setOnline(false);

    await pressControl('Nudge Dad');
    await pressControl('Nudge in Labkin');

    expect(await screen.findByText('Sends when you’re back online')).toBeOnTheScreen();
  });
});
