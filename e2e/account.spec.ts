import { expect, type Page } from '@playwright/test';

import { createSignedInStorage, createInviteCode, signIn, signInFromSettings } from './support/account';
import { pickDate, pressButton, test } from './support/device';
import { createEmailAddress } from './support/email';
import { API_URL } from './support/environment';
import { createLogs, createOwner, DAD } from './support/familySeeds';
import { listNotifications } from './support/notifications';
import { chooseExistingData, completeOnboarding } from './support/onboarding';
import { createAccount } from './sync/client';

function getScoredCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},.*Vitality Score \\d`) });
}

async function logOwnSteps(page: Page) {
  await pressButton(page, 'Log');
  await page.getByRole('textbox', { name: 'Steps' }).fill('8000');
  await pressButton(page, 'Save log');
}

async function openFamilyAfterSignIn(page: Page) {
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Family' }).click();
}

async function deleteAccount(page: Page) {
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await pressButton(page, 'Delete my account');
}

test('acceptance check 10: a log added on device A appears after signing in on device B', async ({ openDevice }) => {
  const email = createEmailAddress();
  const { page: deviceA } = await openDevice({ seeds: [createOwner()] });
  await signInFromSettings(deviceA, email);
  await openFamilyAfterSignIn(deviceA);
  await logOwnSteps(deviceA);

  const { page: deviceB } = await openDevice();
  await chooseExistingData(deviceB, 'Sign in');
  await signIn(deviceB, email);
  await openFamilyAfterSignIn(deviceB);

  await expect(deviceB.getByRole('group', { name: 'Maya' })).toContainText('Logged today');
});

test('acceptance check 10: device B that finished onboarding first ends with one owner', async ({ openDevice }) => {
  const email = createEmailAddress();
  await signInFromSettings((await openDevice({ seeds: [createOwner({ logs: createLogs([0]) })] })).page, email);
  const { page: deviceB } = await openDevice();
  await completeOnboarding(deviceB);

  await signInFromSettings(deviceB, email);
  await openFamilyAfterSignIn(deviceB);

  await expect(deviceB.getByRole('group')).toHaveText([/Logged today/]);
});

test('acceptance check 11: deleting the account returns to onboarding and leaves no data', async ({ openDevice }) => {
  const email = createEmailAddress();
  const { page } = await openDevice({ seeds: [createOwner({ logs: createLogs([0]) })] });
  await signInFromSettings(page, email);

  await deleteAccount(page);

  await chooseExistingData(page, 'Sign in');
  await signIn(page, email);
  await expect(page.getByText('Your account is empty')).toBeVisible();
});

test('continues onboarding after signing in to an empty account', async ({ openDevice }) => {
  const { page } = await openDevice();
  await chooseExistingData(page, 'Sign in');
  await signIn(page, createEmailAddress());

  await pressButton(page, 'Set up my profile');

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('finishes the wipe when the response to the deletion is lost', async ({ openDevice }) => {
  const storage = createSignedInStorage(await createAccount());
  const { page } = await openDevice({ url: '/account', seeds: [createOwner()], storage });
  await page.route(`${API_URL}/account`, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(page);

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('signs another phone out of a deleted account and keeps its data', async ({ openDevice }) => {
  const options = { seeds: [createOwner()], storage: createSignedInStorage(await createAccount()) };
  const { page } = await openDevice({ ...options, url: '/account' });
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  const { page: otherPhone } = await openDevice(options);

  await deleteAccount(page);

  await expect(otherPhone.getByText('Your account was deleted')).toBeVisible();
  await expect(otherPhone.getByRole('group', { name: 'Maya' })).toBeVisible();
});

test('uploads an offline change on reconnecting, and another phone shows it live', async ({ openDevice }) => {
  const email = createEmailAddress();
  const createOptions = async () => ({
    seeds: [createOwner()],
    storage: createSignedInStorage(await createAccount(email)),
  });
  const { page: watcher } = await openDevice({ ...(await createOptions()), url: '/account?from=sign-in' });
  await openFamilyAfterSignIn(watcher);
  const { page, setOnline } = await openDevice({ ...(await createOptions()), isOnline: false });
  await logOwnSteps(page);

  await setOnline(true);

  await expect(getScoredCard(watcher, 'Maya')).toBeVisible();
});

test.describe('a linked relative', () => {
  async function linkDad(openDevice) {
    const storage = createSignedInStorage(await createAccount());
    const { page: organizer } = await openDevice({ seeds: [createOwner(), DAD], storage });
    await pressButton(organizer, /^Dad,/);
    await pressButton(organizer, /^Invite to Labkin/);
    const code = await createInviteCode(organizer);

    const { page: relative } = await openDevice();
    await chooseExistingData(relative, 'Sign in');
    await signIn(relative, createEmailAddress());
    await pressButton(relative, /^Join a family/);
    await relative.getByRole('textbox', { name: 'Invitation code' }).fill(code.toLowerCase());
    await pressButton(relative, /^Your birth date/);
    await pickDate(relative, DAD.birthDate);
    await pressButton(relative, 'Continue');
    await pressButton(relative, 'Accept and share');

    await expect(organizer.getByText('This profile is linked')).toBeVisible();
    await expect(relative.getByRole('group')).toHaveText([/DadYou/]);
    return { organizer, relative };
  }

  test('logs a day that reaches the organizer as a live update', async ({ openDevice }) => {
    const { organizer, relative } = await linkDad(openDevice);
    await organizer.goto('/');

    await logOwnSteps(relative);

    await expect(getScoredCard(organizer, 'Dad')).toBeVisible();
  });

  test('gets a nudge as a card and a notification, and the sender sees it delivered', async ({ openDevice }) => {
    const { organizer, relative } = await linkDad(openDevice);
    await organizer.goto('/');

    await pressButton(organizer, 'Nudge Dad');
    await pressButton(organizer, 'Nudge in Labkin');

    await expect(relative.getByText('A nudge from your family')).toBeVisible();
    await expect(organizer.getByText('Delivered')).toBeVisible();
    expect(await listNotifications(relative)).toMatchObject([{ title: 'A nudge from your family' }]);
  });

  test('keeps their profile after unlinking', async ({ openDevice }) => {
    const { organizer, relative } = await linkDad(openDevice);
    await pressButton(relative, /^Dad,/);
    await pressButton(relative, /^Linked,/);

    await pressButton(relative, 'Unlink profile');
    await pressButton(relative, 'Unlink');

    await expect(relative.getByRole('group')).toHaveText([/DadYou/]);
    await expect(organizer.getByRole('button', { name: 'Create invitation' })).toBeVisible();
  });
});

test('sends analytics only after the toggle is on, with no token', async ({ openDevice }) => {
  const storage = createSignedInStorage(await createAccount());
  const eventRequests = [];
  const { page } = await openDevice({
    url: '/settings',
    seeds: [createOwner()],
    storage,
    prepareDevice: async (device) =>
      device.page.on('request', (request) => request.url().endsWith('/events') && eventRequests.push(request)),
  });

  await page.getByRole('switch', { name: /Share anonymous usage/ }).click();
  await page.getByRole('tab', { name: 'Family' }).click();
  await logOwnSteps(page);

  await expect
    .poll(() => eventRequests.map((request) => request.postDataJSON()))
    .toEqual([{ name: 'log_saved', installId: expect.any(String) }]);
  expect(await eventRequests[0].headerValue('Authorization')).toBeNull();
});
