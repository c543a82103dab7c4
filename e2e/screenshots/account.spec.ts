import { expect, type Page } from '@playwright/test';

import { createBackup } from '@/storage/backup/createBackup';
import { deleteRecords } from '@/storage/records/changes';
import { runSync } from '@/sync/runSync';
import { readRows } from '@test/records';

import { createSignedInStorage, createInviteCode, requestCode } from '../support/account';
import { chooseBackup } from '../support/backup';
import { captureScreen, captureWhenVisible } from '../support/capture';
import { pressButton, test } from '../support/device';
import { createEmailAddress } from '../support/email';
import { API_URL } from '../support/environment';
import { createLogs, createOwner, DAD } from '../support/familySeeds';
import { chooseExistingData } from '../support/onboarding';
import { createAccount, createSyncClient } from '../sync/client';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': 'Retry-After' };

function failRequests(page: Page, path: string, status: number, code: string) {
  const headers = { ...CORS_HEADERS, 'Retry-After': '900' };
  return page.route(`${API_URL}${path}`, (route) => route.fulfill({ status, headers, json: { code, message: '' } }));
}

async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

test('sign-in', async ({ openDevice }) => {
  const { page } = await openDevice();
  await chooseExistingData(page, 'Sign in');
  await captureWhenVisible(page, 'sign-in', 'Back up and sync');

  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
  await page.route(`${API_URL}/auth/code`, () => {});
  await pressButton(page, 'Email me a code');
  await captureWhenVisible(page, 'sign-in-timeout', 'taking too long');
  await failRequests(page, '/auth/code', 429, 'rate_limited');
  await pressButton(page, 'Email me a code');
  await captureWhenVisible(page, 'sign-in-rate-limited', 'too many tries');

  await page.unrouteAll();
  const code = await requestCode(page, createEmailAddress());
  await enterCode(page, code === '111111' ? '222222' : '111111');
  await captureWhenVisible(page, 'sign-in-wrong-code', 'That code isn’t right');
  await failRequests(page, '/auth/verify', 401, 'code_expired');
  await enterCode(page, '333333');
  await captureWhenVisible(page, 'sign-in-expired-code', 'has expired');
  await enterCode(page, code.slice(0, 3));
  await captureWhenVisible(page, 'sign-in-code', 'Check your email');

  await page.unrouteAll();
  await enterCode(page, code);
  await captureWhenVisible(page, 'account-empty', 'Your account is empty');
});

test('sync status', async ({ openDevice }) => {
  const credentials = await createAccount();
  const logs = createLogs(Array.from({ length: 1600 }, (_, index) => index));
  await runSync(await createSyncClient(credentials, [createOwner({ logs })]));
  let releaseDownload;
  const downloadRelease = new Promise((resolve) => (releaseDownload = resolve));
  const { page, setOnline } = await openDevice({
    url: '/account',
    seeds: [createOwner({ name: 'Sam', birthDate: '1985-03-02', color: 'teal' })],
    storage: createSignedInStorage(credentials),
    prepareDevice: (device) =>
      device.page.route(`${API_URL}/sync`, async (route) => {
        if (Object.keys(route.request().postDataJSON().cursors).length > 0) await downloadRelease;
        await route.fallback();
      }),
  });
  await expect(page.getByRole('progressbar', { name: 'Download' })).toBeVisible();
  await captureScreen(page, 'account-downloading');

  releaseDownload();
  await captureWhenVisible(page, 'account-same-person', 'Are these the same person?');
  await page.getByRole('radio', { name: 'Two people' }).click();
  await setOnline(false);
  await pressButton(page, 'Continue syncing');
  await captureWhenVisible(page, 'account-offline', 'Offline');
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'account-delete-offline', 'You’re offline');
  await pressButton(page, 'Back');

  await failRequests(page, '/sync', 503, 'service_unavailable');
  await setOnline(true);
  await captureWhenVisible(page, 'account-failed', 'Sync failed');
  await page.route(`${API_URL}/sync`, (route) =>
    route.continue({ postData: route.request().postData()?.replace('"Sam"', '""') }),
  );
  await pressButton(page, 'Sync now');
  await captureWhenVisible(page, 'account-rejected-change', 'couldn’t sync');
  await page.unrouteAll();
  await pressButton(page, 'Sync now');
  await captureWhenVisible(page, 'account-synced', 'Up to date');

  await failRequests(page, '/{sync,auth/refresh}', 401, 'invalid_token');
  await pressButton(page, 'Sync now');
  await captureWhenVisible(page, 'account-signed-out', 'You’re signed out');
  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'family-sign-in-again', 'Sign in again');
  await page.unrouteAll();
  await pressButton(page, 'Sign in');
  await enterCode(page, await requestCode(page, createEmailAddress()));
  await captureWhenVisible(page, 'account-other-data', 'another account');
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'account-delete-other-data', 'stays on this phone');
});

test('restored member that the account deleted', async ({ openDevice }) => {
  const credentials = await createAccount();
  const client = await createSyncClient(credentials, [createOwner(), DAD]);
  await runSync(client);
  const backup = await client.database.read((session) => createBackup(session, new Date()));
  const [, dad] = await readRows(client.database, 'member');
  await client.database.write((transaction) => deleteRecords(transaction, 'member', [dad.id]));
  await runSync(client);
  const storage = createSignedInStorage(credentials);
  const { page, setOnline } = await openDevice({ url: '/restore', seeds: [], storage, isOnline: false });
  await chooseBackup(page, JSON.stringify(backup));
  await pressButton(page, 'Restore');
  await pressButton(page, 'See your family');

  await setOnline(true);
  await pressButton(page, 'Sync needs your answer');
  await captureWhenVisible(page, 'account-restored-deletion', 'Keep what you restored?');
});

test('linking and nudging', async ({ openDevice }) => {
  const [organizerStorage, relativeStorage] = [await createAccount(), await createAccount()].map(createSignedInStorage);
  const { page: organizer } = await openDevice({ seeds: [createOwner(), DAD], storage: organizerStorage });
  await pressButton(organizer, /^Dad,/);
  await pressButton(organizer, /^Invite to Labkin/);
  await captureWhenVisible(organizer, 'link-invite', 'One profile, two phones');
  const code = await createInviteCode(organizer);
  await captureScreen(organizer, 'link-code');

  const seeds = [{ ...DAD, relation: 'self', logs: createLogs([1, 2]) } as const];
  const { page: relative } = await openDevice({ url: '/account/join', seeds, storage: relativeStorage });
  await relative.getByRole('textbox', { name: 'Invitation code' }).fill('AAAAA-AAAAA');
  await pressButton(relative, 'Continue');
  await captureWhenVisible(relative, 'join-wrong-code', 'This code doesn’t work');
  await relative.getByRole('textbox', { name: 'Invitation code' }).fill(code);
  await pressButton(relative, 'Continue');
  await captureWhenVisible(relative, 'join-consent', 'Maya invited you');
  await pressButton(relative, 'Accept and share');
  await captureWhenVisible(organizer, 'link-linked', 'This profile is linked');

  await organizer.goto('/');
  await pressButton(organizer, 'Nudge Dad');
  await captureWhenVisible(organizer, 'nudge-linked', 'Nudge in Labkin');
  await pressButton(organizer, 'Nudge in Labkin');
  await captureWhenVisible(organizer, 'nudge-delivered', 'Delivered');
  await captureWhenVisible(relative, 'nudge-received', 'A nudge from your family');
  await organizer.goto('/account/delete');
  await captureWhenVisible(organizer, 'account-delete', 'Dad keeps a copy');
});
