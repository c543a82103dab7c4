import { fireEvent, screen } from '@testing-library/react-native';

import { listMembers } from '@/storage/repositories/members';
import { pressControl } from '@test/controls';
import { pickDate, renderApp } from '@test/renderApp';

async function openProfileStep() {
  const app = await renderApp({ seeds: [] });
  await pressControl('Get started');
  await pressControl('Accept and continue');
  return app;
}

async function fillProfile() {
  fireEvent.changeText(screen.getByLabelText('Name'), ' Maya ');
  await pressControl(/^Birth date/);
  pickDate(new Date(1988, 4, 14, 23, 30));
  await pressControl('Female', 'radio');
}

test('creates the owner and opens the tabs', async () => {
  const { database } = await openProfileStep();
  await fillProfile();

  await pressControl('Create my profile');

  expect(await screen.findByRole('tab', { name: 'Family', selected: true })).toBeOnTheScreen();
  expect(await database.read(listMembers)).toMatchObject([
    { name: 'Maya', birthDate: '1988-05-14', sex: 'f', relation: 'self' },
  ]);
});

test('shows an error beside each empty field', async () => {
  await openProfileStep();

  await pressControl('Create my profile');

  for (const message of ['Enter a name.', 'Choose a birth date.', 'Choose female or male.']) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test('reports a failed save and keeps the typed name', async () => {
  const { database } = await openProfileStep();
  await fillProfile();
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressControl('Create my profile');

  expect(await screen.findByText(/Check that this phone has free storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/Maya/);
});

test('stays on the form when the user declines to discard it', async () => {
  const { getPathname } = await openProfileStep();
  await fillProfile();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(getPathname()).toBe('/onboarding/profile');
});

test('leaves the form when the user discards it', async () => {
  const { getPathname } = await openProfileStep();
  await fillProfile();

  await pressControl('Back');
  await pressControl('Discard');

  expect(getPathname()).toBe('/onboarding');
});

test.each(['/onboarding/profile', '/onboarding/existing-data'])('requires the disclaimer before %s', async (url) => {
  await renderApp({ seeds: [], url });

  expect(await screen.findByRole('button', { name: 'Accept and continue' })).toBeOnTheScreen();
});

test('leads a returning user through the disclaimer to restore', async () => {
  const { getPathname } = await renderApp({ seeds: [] });

  await pressControl('Sign in or restore a backup');
  await pressControl('Accept and continue');
  await pressControl(/^Restore a backup/);

  expect(getPathname()).toBe('/restore');
});
