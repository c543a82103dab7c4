import { screen } from '@testing-library/react-native';

import { listMembers } from '@/storage/repositories/members';
import { usePreferences } from '@/stores/preferences';
import { createColors } from '@/theme/colors';
import { renderSignedIn } from '@test/account';
import { pressControl } from '@test/controls';
import { renderApp } from '@test/renderApp';

test('opens from the tab bar', async () => {
  const { getPathname } = await renderApp();

  await pressControl('Settings', 'tab');

  expect(getPathname()).toBe('/settings');
});

test('goes back to Settings from a deep link to a sub-screen', async () => {
  const { getPathname } = await renderApp({ url: '/settings/units' });

  await pressControl('Back');

  expect(getPathname()).toBe('/settings');
});

test('applies dark mode at once', async () => {
  await renderApp({ url: '/settings/appearance' });

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: createColors('dark', 'green').text });
});

test.each([
  ['appearance', 'Purple', { accent: 'purple' }],
  ['units', 'lb', { weightUnit: 'lb' }],
  ['units', 'fl oz', { volumeUnit: 'floz' }],
  ['units', 'ft/in', { heightUnit: 'ftin' }],
])('stores the %s choice %s', async (routeName, label, expected) => {
  await renderApp({ url: `/settings/${routeName}` });

  await pressControl(label, 'radio');

  expect(usePreferences.getState()).toMatchObject(expected);
});

test.each([
  ['Medical disclaimer', /not a medical device/],
  ['Your privacy', /health data is never sold or shared/],
])('shows the text of %s', async (label, expectedText) => {
  await renderApp({ url: '/settings' });

  await pressControl(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Delete all local data', () => {
  test('erases the database and returns to the welcome screen', async () => {
    const { database } = await renderApp({ url: '/settings' });

    await pressControl('Delete all local data');
    await pressControl('Delete everything');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(await database.read(listMembers)).toEqual([]);
  });

  test('keeps the data when cancelled', async () => {
    const { database } = await renderApp({ url: '/settings' });

    await pressControl('Delete all local data');
    await pressControl('Cancel');

    expect(await database.read(listMembers)).toHaveLength(1);
  });

  test('tells a signed-in user how many changes have not synced', async () => {
    await renderSignedIn({ url: '/settings' });

    await pressControl('Delete all local data');

    expect(await screen.findByText(/1 change has not synced and will be lost/)).toBeOnTheScreen();
  });
});
