import type { Page } from '@playwright/test';

import { chooseFiles, pressButton, readSharedText } from './device';

export function exportBackup(page: Page) {
  return readSharedText(page, () => pressButton(page, /^Export data/));
}

export function chooseBackup(page: Page, text: string) {
  const file = { name: 'labkin-backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  return chooseFiles(page, file, () => pressButton(page, 'Choose file'));
}
