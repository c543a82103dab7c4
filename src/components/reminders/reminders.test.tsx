import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, addMonths, set, subDays } from 'date-fns';

import { toLocalDate } from '@/domain/dates';
import { getMember } from '@/storage/repositories/members';
import { enqueueNudge } from '@/storage/repositories/nudges';
import { mockAppState } from '@test/appState';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { pickDate, renderApp } from '@test/renderApp';

const DAD = {
  id: '7b0f3c52-3a0c-4c53-9d57-5f1f6d0a8a11',
  name: 'Dad',
  birthDate: '1958-06-01',
  sex: 'm',
  relation: 'parent',
} as const;
const DASHBOARD_URL = `/member/${DAD.id}`;

async function renderFamily({ url = '/', dadFields = {}, isPermissionGranted = true } = {}) {
  const app = await renderApp({
    url,
    seeds: [OWNER, { ...DAD, ...dadFields }],
    prepareDevice: ({ services }) => Object.assign(services.notifications, { isPermissionGranted }),
  });
  return { ...app, notifications: app.services.notifications };
}

function setHour(date: Date, hours: number) {
  return set(date, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

async function pickInField(label: string, date: Date) {
  await pressControl(new RegExp(`^${label},`));
  await act(async () => pickDate(date));
}

function waitForScheduled(notifications, expectedFields) {
  return waitFor(async () =>
    expect(await notifications.listScheduled()).toContainEqual(expect.objectContaining(expectedFields)),
  );
}

describe('nudge sheet', () => {
  test('schedules a log reminder at the chosen time', async () => {
    const { notifications } = await renderFamily();
    const instant = setHour(addDays(new Date(), 2), 8);
    await pressControl('Nudge Dad');

    await pickInField('Day', instant);
    await pickInField('Time', instant);
    await pressControl('Set reminder');

    await waitForScheduled(notifications, { title: 'Daily log for Dad', triggerTime: instant.getTime() });
  });

  test('refuses a time that has passed', async () => {
    await renderFamily();
    await pressControl('Nudge Dad');

    await pickInField('Day', new Date());
    await pickInField('Time', setHour(new Date(), 0));
    await pressControl('Set reminder');

    expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  test('starts on Checkup for a member who has logged today', async () => {
    await renderFamily({
      dadFields: { logs: [{ date: toLocalDate(new Date()), steps: 4000 }], nextCheckupDate: '2020-01-01' },
    });

    await pressControl('Nudge Dad');

    expect(await screen.findByRole('radio', { name: 'Checkup', checked: true })).toBeOnTheScreen();
  });

  test('links to the system settings when permission is denied', async () => {
    const { notifications } = await renderFamily({ isPermissionGranted: false });
    await pressControl('Nudge Dad');

    await pressControl('Set reminder');
    await pressControl('Open settings');

    expect(notifications.openSettings).toHaveBeenCalled();
  });

  test('sends a checkup nudge through the share sheet', async () => {
    const { services } = await renderFamily();
    await pressControl('Nudge Dad');

    await pressControl('Checkup', 'radio');
    await pressControl('Send as a message');

    expect(services.fileSharing.shareMessage).toHaveBeenCalledWith(expect.stringMatching(/^Hi Dad.*checkup/));
  });

  test('cancels a reminder', async () => {
    const { notifications } = await renderFamily();
    await pressControl('Nudge Dad');
    await pressControl('Set reminder');
    await waitForScheduled(notifications, { title: 'Daily log for Dad' });

    await pressControl('Nudge Dad');
    await pressControl('Cancel reminder: Daily log for Dad');

    await waitFor(() => expect(notifications.scheduledById.size).toBe(0));
  });
});

test('a tapped notification opens its screen', async () => {
  const { notifications, getPathname } = await renderFamily();

  await act(async () => notifications.tapNotification(`${DASHBOARD_URL}/log`));

  expect(getPathname()).toBe(`${DASHBOARD_URL}/log`);
});

test('a tapped notification closes an open sheet', async () => {
  const { notifications } = await renderFamily();
  await pressControl('Nudge Dad');

  await act(async () => notifications.tapNotification(`${DASHBOARD_URL}/log`));

  expect(screen.queryByRole('button', { name: 'Set reminder' })).toBeNull();
});

describe('daily reminder', () => {
  test('is scheduled for the owner at the chosen time', async () => {
    const { notifications } = await renderFamily({ url: '/settings/reminders' });
    const instant = setHour(addDays(new Date(), 1), 7);

    await pressControl('Daily reminder', 'switch');
    await pickInField('Time', instant);

    await waitForScheduled(notifications, { title: 'Daily log for Maya', triggerTime: instant.getTime() });
  });

  test('can include another member', async () => {
    const { notifications } = await renderFamily({ url: '/settings/reminders' });

    await pressControl('Daily reminder', 'switch');
    await pressControl('Dad', 'switch');

    await waitForScheduled(notifications, { title: 'Daily log for Maya and Dad' });
  });

  test('stays off and says why when permission is denied', async () => {
    await renderFamily({ url: '/settings/reminders', isPermissionGranted: false });

    await pressControl('Daily reminder', 'switch');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });
});

describe('next checkup', () => {
  async function saveCheckupInThreeMonths() {
    await pressControl(/^Next checkup/);
    await pressControl('3 months', 'radio');
    await pressControl('Save date');
  }

  test('shows the saved date on the dashboard', async () => {
    await renderFamily({ url: DASHBOARD_URL });

    await saveCheckupInThreeMonths();

    expect(await screen.findByRole('button', { name: /^Next checkup.*In 3 months/ })).toBeOnTheScreen();
  });

  test('is planned directly from a received nudge', async () => {
    await renderApp({
      prepareDevice: ({ database, members }) =>
        database.write((transaction) => enqueueNudge(transaction, members[0].id, 'checkup')),
    });

    await pressControl('Plan a checkup');

    expect(await screen.findByRole('button', { name: 'Save date' })).toBeOnTheScreen();
  });

  test('schedules a reminder for that morning', async () => {
    const { notifications } = await renderFamily({ url: DASHBOARD_URL });

    await saveCheckupInThreeMonths();

    await waitForScheduled(notifications, { triggerTime: setHour(addMonths(new Date(), 3), 9).getTime() });
  });

  test('schedules the reminder once a denied permission is granted in the system settings', async () => {
    const setAppState = mockAppState();
    const { notifications } = await renderFamily({ url: DASHBOARD_URL, isPermissionGranted: false });
    await saveCheckupInThreeMonths();
    await screen.findByText(/^The date is saved/);

    notifications.isPermissionGranted = true;
    await setAppState('active');

    await waitForScheduled(notifications, { title: 'Checkup for Dad' });
  });

  test('requires a date', async () => {
    await renderFamily({ url: DASHBOARD_URL });

    await pressControl(/^Next checkup/);
    await pressControl('Save date');

    expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
  });

  test('clears an overdue checkup that is marked as done', async () => {
    const dadFields = { nextCheckupDate: toLocalDate(subDays(new Date(), 3)) };
    const { database } = await renderFamily({ url: DASHBOARD_URL, dadFields });

    await pressControl(/^Next checkup.*Overdue/);
    await pressControl('Mark as done');

    expect(await database.read((session) => getMember(session, DAD.id))).toMatchObject({ nextCheckupDate: null });
  });

  test('asks before closing with an unsaved date', async () => {
    await renderFamily({ url: DASHBOARD_URL });
    await pressControl(/^Next checkup/);
    await pressControl('1 year', 'radio');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
