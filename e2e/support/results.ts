import { expect, type Page } from '@playwright/test';

import { getPastDate } from '@test/dates';
import { createSampleFamily } from '../../dev/samples/sampleFamily';
import type { MemberSeed } from '../../dev/samples/seed';
import { pressButton, readSharedText } from './device';
import { createOwner, DAD } from './familySeeds';

export const PARENT_ID = '0b9f6d0e-6c1a-4d53-9d0a-3f1f6c2a7e01';
export const REPORT_ID = '0b9f6d0e-6c1a-4d53-9d0a-3f1f6c2a7e02';
export const LONG_NAME = 'Bartholomew Featherstonehaugh-Montgomery';

export function getSampleParent() {
  return createSampleFamily(getPastDate(0)).find(({ name }) => name === 'Dad')!;
}

/** Creates the owner and a parent with the id `PARENT_ID`, whose first report has the id `REPORT_ID`. */
export function createFamilyWithParent({ reports = [], ...fields }: Partial<MemberSeed> = {}): MemberSeed[] {
  const parent: MemberSeed = {
    ...DAD,
    ...fields,
    id: PARENT_ID,
    reports: reports.map((report, index) => (index === 0 ? { ...report, id: REPORT_ID } : report)),
  };
  return [createOwner(), parent];
}

export async function openSheet(page: Page, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeInViewport();
  return sheet;
}

export async function closeSheet(page: Page) {
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Shares the open summary and prints its HTML on A4, as the phone would. */
export async function printSummary(page: Page, path?: string) {
  const html = await readSharedText(page, () => pressButton(page, 'Share PDF'));
  const document = await page.context().newPage();
  await document.setContent(html);
  const pdf = await document.pdf({ format: 'A4', path });
  return { document, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length };
}
