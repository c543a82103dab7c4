import { expect } from '@playwright/test';

import { OWNER } from '@test/database';
import { setAiStandIn } from '../support/aiStandIn';
import { captureScreen } from '../support/capture';
import {
  askQuestion,
  COACH_OPTIONS,
  CONSENTED_OPTIONS,
  MODEL_OPTIONS,
  openDadsReport,
  sendQuestion,
} from '../support/coach';
import { pressButton, test } from '../support/device';

test('coach without a model', async ({ openDevice }) => {
  const { page } = await openDevice(COACH_OPTIONS);
  await expect(page.getByText('Ask about your results and habits')).toBeVisible();
  await captureScreen(page, 'coach-empty');

  await askQuestion(page, 'Is Dad’s blood pressure okay?');
  await captureScreen(page, 'coach-local-answer');

  await pressButton(page, 'What should he eat?');
  await expect(page.getByText('The food changes')).toBeVisible();
  await captureScreen(page, 'coach-long-answer');

  await sendQuestion(page, 'How are my parents?');
  await expect(page.getByRole('dialog', { name: 'Who is this about?' })).toBeVisible();
  await captureScreen(page, 'coach-choose-member');
  await pressButton(page, 'Close');

  await askQuestion(page, 'Mum has chest pain');
  await captureScreen(page, 'coach-emergency');

  await page.getByRole('textbox', { name: 'Question' }).fill('Is this result okay? '.repeat(100));
  await captureScreen(page, 'coach-question-too-long');

  await pressButton(page, 'Clear conversation');
  await captureScreen(page, 'coach-clear');
});

test('coach with a model', async ({ openDevice }) => {
  const device = await openDevice(MODEL_OPTIONS);
  const { page } = device;
  await sendQuestion(page, 'Is Dad’s blood pressure okay?');
  await captureScreen(page, 'coach-consent');

  await pressButton(page, 'Allow AI model');
  await expect(page.getByText('AI-written')).toBeVisible();
  await captureScreen(page, 'coach-model-answer');

  await device.setOnline(false);
  await askQuestion(page, 'Why is Mum’s vitamin D low?');
  await captureScreen(page, 'coach-offline');

  await setAiStandIn(device, { failureStatus: 401 });
  await device.setOnline(true);
  await expect(page.getByText('Not answered')).toBeVisible();
  await captureScreen(page, 'coach-failed');

  await setAiStandIn(device, { delayMs: 120_000 });
  await pressButton(page, 'Retry');
  await expect(page.getByText('Waiting for the answer…')).toBeVisible();
  await captureScreen(page, 'coach-waiting');
});

test('coach for a member with a long name and a critical result', async ({ openDevice }) => {
  const name = 'Maximiliana Wolfeschlegelstein-Hausenber';
  const markers = [{ code: 'potassium', name: 'Potassium', value: 6.8, fractionDigitCount: 1, unit: 'mmol/L' }];
  const { page } = await openDevice({
    url: '/coach',
    seeds: [
      OWNER,
      { name, birthDate: '1941-02-03', sex: 'f', relation: 'other', reports: [{ reportDate: '2026-11-02', markers }] },
    ],
  });
  await page.getByRole('radio', { name }).click();
  await expect(page.getByText('Check this result now')).toBeVisible();
  await captureScreen(page, 'coach-long-name');
});

test('explanations and consent settings with a model', async ({ openDevice }) => {
  const device = await openDevice({ ...CONSENTED_OPTIONS, isOnline: false });
  const { page } = device;
  await openDadsReport(page);
  await pressButton(page, /^Uric acid, 441/);
  await expect(page.getByText('A personal explanation will follow')).toBeVisible();
  await captureScreen(page, 'explanation-pending', { height: 1100 });

  await setAiStandIn(device, { failureStatus: 401 });
  await device.setOnline(true);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'explanation-failed', { height: 1100 });

  await setAiStandIn(device);
  await pressButton(page, 'Retry');
  await expect(page.getByText('AI-written for this result')).toBeVisible();
  await captureScreen(page, 'explanation-ai-written', { height: 1100 });

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Use the AI model' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-model-consent');

  await page.getByRole('switch', { name: 'Send pages to be read' }).click();
  await captureScreen(page, 'settings-upload-consent');
});
