import { expect } from '@playwright/test';

import { toLocalDate } from '@/domain/dates';
import { createBackup } from '@/storage/backup/createBackup';
import { createTestDatabase, OWNER } from '@test/database';

import { createSampleFamily } from '../../dev/samples/sampleFamily';
import { chooseBackup } from '../support/backup';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';

test('restore', async ({ openDevice }) => {
  const source = await createTestDatabase(createSampleFamily(toLocalDate(new Date())));
  const text = JSON.stringify(await source.read((session) => createBackup(session, new Date())));
  const { page } = await openDevice({ url: '/restore', seeds: [{ ...OWNER, name: 'Sam', birthDate: '1985-03-02' }] });
  await expect(page.getByText('Choose a backup file')).toBeVisible();
  await captureScreen(page, 'restore-choose');

  await chooseBackup(page, text.slice(0, 500));
  await expect(page.getByText('Nothing was changed')).toBeVisible();
  await captureScreen(page, 'restore-damaged');

  await chooseBackup(page, text);
  await page.getByRole('radio', { name: 'Two people' }).click();
  await captureScreen(page, 'restore-preview', { height: 1050 });

  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureScreen(page, 'restore-done');
});
