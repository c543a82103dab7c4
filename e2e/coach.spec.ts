import { expect } from '@playwright/test';

import { listModelInputs, setAiStandIn } from './support/aiStandIn';
import {
  askQuestion,
  COACH_OPTIONS,
  CONSENTED_OPTIONS,
  MODEL_OPTIONS,
  openDadsReport,
  sendQuestion,
} from './support/coach';
import { pressButton, test } from './support/device';

const QUESTION = "Is Dad's blood pressure okay?";
const MODEL_REPLY = 'stand-in’s answer';
const OFFLINE_STATUS = 'Pending. It will be sent when you’re back online.';

test('acceptance check 7: a question asked in airplane mode is pending, and is sent after reconnecting', async ({
  openDevice,
}) => {
  const { page, setOnline } = await openDevice({ ...CONSENTED_OPTIONS, isOnline: false });

  await askQuestion(page, 'How is my sleep?');
  await expect(page.getByText(OFFLINE_STATUS)).toBeVisible();
  await setOnline(true);

  await expect(page.getByText(MODEL_REPLY)).toBeVisible();
  await expect(page.getByText(OFFLINE_STATUS)).toBeHidden();
});

test('acceptance check 9: a question about Dad shows the parent’s markers in the context chip', async ({
  openDevice,
}) => {
  const { page } = await openDevice(CONSENTED_OPTIONS);

  await askQuestion(page, QUESTION);

  const chip = page.getByRole('group', { name: 'Sent with this question' });
  await expect(chip).toContainText('Parent · 68 · male · no name');
  await expect(chip).toContainText('Systolic blood pressure 118 · Diastolic blood pressure 76 · Fasting glucose 7.0');
  await expect(page.getByText('See a doctor promptly')).toBeVisible();
});

test('answers from the member’s data when the server has no model', async ({ openDevice }) => {
  const { page } = await openDevice(COACH_OPTIONS);

  await askQuestion(page, QUESTION);

  await expect(page.getByText('From your data')).toBeVisible();
  await expect(page.getByText('Dad’s blood pressure was 118/76 mmHg')).toBeVisible();
});

test('no name or birth date reaches the model, in the question or the history', async ({ openDevice }) => {
  const device = await openDevice(CONSENTED_OPTIONS);
  const { seeds } = CONSENTED_OPTIONS;

  await askQuestion(device.page, `Leo was born on ${seeds[3].birthDate}. Does Leo sleep enough?`);
  await expect(device.page.getByText(MODEL_REPLY)).toHaveCount(1);
  await askQuestion(device.page, 'And Leo’s steps?');
  await expect(device.page.getByText(MODEL_REPLY)).toHaveCount(2);

  const inputs = await listModelInputs(device);
  expect(inputs[1].history[0].text).toBe('[child] was born on [birth date]. Does [child] sleep enough?');
  expect(JSON.stringify(inputs)).not.toMatch(
    new RegExp(seeds.flatMap(({ name, birthDate }) => [name, birthDate]).join('|')),
  );
});

test('an explanation request holds only age, sex, relation and the result', async ({ openDevice }) => {
  const device = await openDevice(CONSENTED_OPTIONS);

  await openDadsReport(device.page);
  await pressButton(device.page, /^Fasting glucose, 7/);

  await expect(device.page.getByText('AI-written for this result')).toBeVisible();
  expect(await listModelInputs(device)).toEqual([
    {
      member: { ageYears: expect.any(Number), sex: 'm', relation: 'parent' },
      marker: {
        label: 'Fasting glucose',
        value: '7.0',
        unit: 'mmol/L',
        refLow: 3.9,
        refHigh: 6.1,
        grade: 'severe',
        urgency: 'consultation_required',
      },
    },
  ]);
});

test('nothing reaches the model when consent is declined', async ({ openDevice }) => {
  const device = await openDevice(MODEL_OPTIONS);

  await sendQuestion(device.page, QUESTION);
  await expect(device.page.getByRole('alertdialog')).toContainText('they show the patient’s name');
  await pressButton(device.page, 'Not now');

  await expect(device.page.getByText('From your data')).toBeVisible();
  expect(await listModelInputs(device)).toEqual([]);
});

test('shows a waiting state during a delay, and can answer on the device instead', async ({ openDevice }) => {
  const { page } = await openDevice({
    ...CONSENTED_OPTIONS,
    prepareDevice: (device) => setAiStandIn(device, { delayMs: 120_000 }),
  });

  await askQuestion(page, QUESTION);
  await expect(page.getByText('Waiting for the answer…')).toBeVisible();
  await pressButton(page, 'Answer from your data');

  await expect(page.getByText('Dad’s blood pressure was 118/76 mmHg')).toBeVisible();
});

test('stays pending after a 503, and shows one reply when the server recovers', async ({ openDevice }) => {
  const device = await openDevice({
    ...CONSENTED_OPTIONS,
    prepareDevice: (phone) => setAiStandIn(phone, { failureStatus: 503 }),
  });

  await askQuestion(device.page, QUESTION);
  await expect(device.page.getByText('Labkin will try again')).toBeVisible();
  await setAiStandIn(device);

  await expect(device.page.getByText(MODEL_REPLY)).toHaveCount(1);
});

test('fails after a 401, and shows one reply after Retry', async ({ openDevice }) => {
  const device = await openDevice({
    ...CONSENTED_OPTIONS,
    prepareDevice: (phone) => setAiStandIn(phone, { failureStatus: 401 }),
  });

  await askQuestion(device.page, QUESTION);
  await expect(device.page.getByText('Not answered')).toBeVisible();
  await setAiStandIn(device);
  await pressButton(device.page, 'Retry');

  await expect(device.page.getByText(MODEL_REPLY)).toHaveCount(1);
  await expect(device.page.getByText(QUESTION)).toHaveCount(1);
});

test('a pending question survives a restart', async ({ openDevice }) => {
  const { page, setOnline, restartApp } = await openDevice({ ...CONSENTED_OPTIONS, isOnline: false });
  await askQuestion(page, 'How is my sleep?');

  await restartApp();
  await page.getByRole('tab', { name: 'Coach' }).click();
  await expect(page.getByText(OFFLINE_STATUS)).toBeVisible();
  await setOnline(true);

  await expect(page.getByText(MODEL_REPLY)).toHaveCount(1);
});
