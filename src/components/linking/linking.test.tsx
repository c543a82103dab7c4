import { fireEvent, screen } from '@testing-library/react-native';

import { memberAccess } from '@/storage/schema/sync';
import { acceptChanges, createErrorHandler, renderSignedIn } from '@test/account';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { setOnline } from '@test/renderApp';
import { createJsonResponse } from '@test/services';

const DAD = { name: 'Dad', birthDate: '1958-02-01', sex: 'm', relation: 'parent' };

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
  const routes = {
    'POST /sync': acceptChanges,
    'POST /invites/preview': createErrorHandler(403, 'birth_date_mismatch'),
  };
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
