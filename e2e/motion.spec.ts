import { expect } from '@playwright/test';

import { OWNER } from '@test/database';
import type { MemberSeed } from '../dev/samples/seed';
import { pressButton, test } from './support/device';
import { DAD } from './support/familySeeds';

// Every other test runs with reduced motion.
test.use({ reducedMotion: 'no-preference' });

const seeds: MemberSeed[] = [OWNER, DAD];

test('the ring counts up to its score', async ({ openDevice }) => {
  const { page } = await openDevice();

  await expect(page.getByLabel('Vitality Score 88 of 100')).toHaveText('88');
});

test('a closed sheet is removed after its animation', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds });
  await pressButton(page, 'Nudge Dad');

  await pressButton(page, 'Close');

  await expect(page.getByText('Set reminder')).toHaveCount(0);
});

test('a toast disappears by itself', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds });
  await pressButton(page, 'Nudge Dad');

  await pressButton(page, 'Set reminder');

  await expect(page.getByText(/^Reminder set/)).toBeVisible();
  await expect(page.getByText(/^Reminder set/)).toHaveCount(0);
});
