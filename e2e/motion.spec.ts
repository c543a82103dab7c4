import { expect } from '@playwright/test';

import type { MemberSeed } from '../dev/samples/seed';
import { pressButton, test } from './support/device';

// Every other test runs with reduced motion.
test.use({ reducedMotion: 'no-preference' });

const seeds: MemberSeed[] = [
  { name: 'Maya', birthDate: '1988-05-14', sex: 'f', relation: 'self' },
  { name: 'Dad', birthDate: '1958-06-01', sex: 'm', relation: 'parent' },
];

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
