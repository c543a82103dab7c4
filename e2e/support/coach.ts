import { expect, type Page } from '@playwright/test';

import { createSampleFamily } from '../../dev/samples/sampleFamily';
import { toLocalDate } from '@/domain/dates';
import { setAiStandIn } from './aiStandIn';
import { pressButton, type Device } from './device';

export const COACH_OPTIONS = { url: '/coach', seeds: createSampleFamily(toLocalDate(new Date())) };

/** A phone that has already learned that the server has a model. */
export const MODEL_OPTIONS = {
  ...COACH_OPTIONS,
  storage: { 'model-status': JSON.stringify({ state: { isModelConfigured: true }, version: 0 }) },
  prepareDevice: (device: Device) => setAiStandIn(device),
};

export const CONSENTED_OPTIONS = { ...MODEL_OPTIONS, preferences: { modelConsent: 'granted' as const } };

export async function sendQuestion(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await pressButton(page, 'Send');
}

/** Sends `question` and waits until it is in the conversation. */
export async function askQuestion(page: Page, question: string) {
  await sendQuestion(page, question);
  await expect(page.getByRole('textbox', { name: 'Question' })).toHaveValue('');
  await expect(page.getByText(question, { exact: true })).toBeVisible();
}

/** Opens Dad's latest report through the banner on the Coach tab. */
export async function openDadsReport(page: Page) {
  await page.getByRole('radio', { name: 'Dad' }).click();
  await pressButton(page, /^See a doctor promptly/);
}
