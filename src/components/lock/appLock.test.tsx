import { fireEvent, screen } from '@testing-library/react-native';

import { updatePreferences, usePreferences } from '@/stores/preferences';
import { mockAppState } from '@test/appState';
import { pressControl } from '@test/controls';
import { renderApp } from '@test/renderApp';

import { LOCK_TIMEOUT_SECONDS } from './useAppLock';

/** Starts the app with the lock on and every prompt failing, until `unlockApp` is called. */
async function renderLockedApp(url = '/') {
  const setAppState = mockAppState();
  const { services } = await renderApp({
    url,
    prepareDevice(device) {
      updatePreferences({ isAppLockEnabled: true });
      device.services.deviceAuthentication.authenticateUser.mockResolvedValue(false);
    },
  });
  const { deviceAuthentication } = services;
  await screen.findByRole('button', { name: 'Unlock', busy: false });
  return {
    deviceAuthentication,
    setAppState,
    async unlockApp() {
      deviceAuthentication.authenticateUser.mockResolvedValueOnce(true);
      await pressControl('Unlock');
    },
    async backgroundApp(seconds: number) {
      await setAppState('background');
      jest.setSystemTime(Date.now() + seconds * 1000);
      await setAppState('active');
    },
  };
}

test('hides a deep-linked screen until authentication succeeds', async () => {
  const { unlockApp } = await renderLockedApp('/settings');
  await screen.findByText('Maya', { includeHiddenElements: true });
  expect(screen.queryByText('Maya')).toBeNull();

  await unlockApp();

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('prompts once by itself', async () => {
  const { deviceAuthentication, setAppState } = await renderLockedApp();

  await setAppState('inactive');
  await setAppState('active');

  expect(deviceAuthentication.authenticateUser).toHaveBeenCalledTimes(1);
});

test('turns on the system’s app switcher protection', async () => {
  const { deviceAuthentication } = await renderLockedApp();

  expect(deviceAuthentication.setSwitcherProtection).toHaveBeenLastCalledWith(true);
});

test('covers the content while the app is inactive', async () => {
  const { unlockApp, setAppState } = await renderLockedApp();
  await unlockApp();
  await screen.findByText('Maya');

  await setAppState('inactive');

  expect(screen.queryByText('Maya')).toBeNull();
});

test.each([
  [LOCK_TIMEOUT_SECONDS - 1, false],
  [LOCK_TIMEOUT_SECONDS, true],
  [-3600, true],
])('after %d seconds in the background, locked is %s', async (seconds, expected) => {
  const { unlockApp, backgroundApp } = await renderLockedApp();
  await unlockApp();

  await backgroundApp(seconds);

  expect(screen.queryByText('Labkin is locked') !== null).toBe(expected);
});

test('keeps typed text across a lock', async () => {
  const { unlockApp, backgroundApp } = await renderLockedApp('/member/new');
  await unlockApp();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Grandma');

  await backgroundApp(LOCK_TIMEOUT_SECONDS);
  await unlockApp();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grandma');
});

test('unlocks when the phone no longer has a passcode', async () => {
  const { deviceAuthentication } = await renderLockedApp();
  deviceAuthentication.hasCredential.mockResolvedValue(false);

  await pressControl('Unlock');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

describe('setting', () => {
  test('turns on without locking the app', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('stays on when authentication fails', async () => {
    const { unlockApp } = await renderLockedApp('/settings');
    await unlockApp();

    await pressControl('App lock', 'switch');

    expect(usePreferences.getState().isAppLockEnabled).toBe(true);
  });

  test('explains that a passcode is needed', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.deviceAuthentication.hasCredential.mockResolvedValue(false);

    await pressControl('App lock', 'switch');

    expect(await screen.findByText('First set a passcode in your phone’s settings.')).toBeOnTheScreen();
  });
});
