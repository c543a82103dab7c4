import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { useModelStatusStore } from '@/stores/modelStatus';
import { updatePreferences } from '@/stores/preferences';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp, setOnline } from '@test/renderApp';
import { createJsonResponse } from '@test/services';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const GLUCOSE = { code: 'glucose_fasting', name: 'Glucose', value: 7, unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };
const PARENT = { birthDate: '1958-04-02', relation: 'parent' };
const SEEDS = [
  OWNER,
  { ...PARENT, name: 'Raj', sex: 'm', reports: [{ reportDate: '2026-06-01', markers: [GLUCOSE] }] },
  { ...PARENT, name: 'Anita', sex: 'f' },
];

function renderCoach({ modelConsent = null, handleRequest = () => createJsonResponse({ text: 'All is fine.' }) } = {}) {
  const status = { isModelConfigured: modelConsent !== null };
  return renderApp({
    url: '/coach',
    seeds: SEEDS,
    routes: {
      'GET /ai/status': () => createJsonResponse(status),
      'POST /ai/coach': handleRequest,
      'POST /ai/explain': handleRequest,
    },
    prepareDevice() {
      useModelStatusStore.setState(status);
      updatePreferences({ modelConsent: modelConsent ?? 'undecided' });
    },
  });
}

async function sendQuestion(question) {
  fireEvent.changeText(await screen.findByLabelText('Question'), question);
  await pressControl('Send');
}

test('moves to the conversation of the member that a question names', async () => {
  await renderCoach();

  await sendQuestion('Is Dad’s glucose okay?');

  expect(await screen.findByText(/Raj’s fasting glucose was 7 mmol\/L/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Raj' })).toBeChecked();
});

test('asks which member is meant when two fit', async () => {
  await renderCoach();

  await sendQuestion('How is my parent’s glucose?');
  await pressControl('Anita');

  expect(await screen.findByText(/No saved report for Anita has measured/)).toBeOnTheScreen();
});

test('answers a suggested question', async () => {
  await renderCoach();
  await pressControl('Raj', 'radio');

  await pressControl('What should he eat?');

  expect(await screen.findByText(/The food changes most likely to help Raj/)).toBeOnTheScreen();
});

test('shows emergency advice offline, without asking for consent or a member', async () => {
  await renderCoach({ modelConsent: 'undecided' });
  await setOnline(false);

  await sendQuestion('My parent has chest pain');

  expect(await screen.findByText('Get help now')).toBeOnTheScreen();
});

test('sends a question to the model once the user allows it', async () => {
  await renderCoach({ modelConsent: 'undecided' });

  await sendQuestion('How is Dad?');
  await pressControl('Allow AI model');

  expect(await screen.findByText('AI-written')).toBeOnTheScreen();
});

test('keeps the banner beside a reassuring reply', async () => {
  await renderCoach({ modelConsent: 'granted' });

  await sendQuestion('How is Dad?');

  expect(await screen.findByText('All is fine.')).toBeOnTheScreen();
  expect(screen.getByText('See a doctor promptly')).toBeOnTheScreen();
});

test('names the cause of a failed question', async () => {
  await renderCoach({
    modelConsent: 'granted',
    handleRequest: () => createJsonResponse({ code: 'model_refused' }, 422),
  });

  await sendQuestion('How is Dad?');

  expect(await screen.findByText(/The AI model declined this question/)).toBeOnTheScreen();
});

test('answers a queued question on the device when Settings withdraws consent', async () => {
  await renderCoach({ modelConsent: 'granted' });
  await setOnline(false);
  await sendQuestion('How is Dad?');

  await pressControl('Settings', 'tab');
  await pressControl('Use the AI model', 'switch');
  await pressControl('Coach', 'tab');

  expect(await screen.findByText('From your data')).toBeOnTheScreen();
});

test('rejects a question that is too long with its excess length', async () => {
  await renderCoach();

  await sendQuestion('a'.repeat(2005));

  expect(screen.getByText(/Shorten it by 5/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('adds the route’s question after text that is already typed', async () => {
  await renderCoach();
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Typed');

  await act(async () => router.navigate({ pathname: '/coach', params: { question: 'What is LDL?' } }));

  expect(screen.getByLabelText('Question').props.value).toBe('Typed\nWhat is LDL?');
});

test('copies an answer as plain text', async () => {
  await renderCoach({ modelConsent: 'granted', handleRequest: () => createJsonResponse({ text: 'It is **7.0**.' }) });
  await sendQuestion('How is Dad?');

  await pressControl('Copy answer');

  expect(setStringAsync).toHaveBeenCalledWith('It is 7.0.');
});

test('clears a conversation after confirmation', async () => {
  await renderCoach();
  await sendQuestion('Hello');

  await pressControl('Clear conversation');
  await pressControl('Clear');

  expect(await screen.findByText('Ask about your results and habits')).toBeOnTheScreen();
});

describe('the explanation of a marker', () => {
  const BUILT_IN_TEXT = /The sugar in the blood after a night without food/;
  const MODEL_PARTS = { meaning: 'Model meaning', causes: 'Causes', lifestyle: 'Lifestyle', seeDoctor: 'This week' };

  async function openGlucose() {
    await pressControl('Raj', 'radio');
    await pressControl(/^See a doctor promptly/);
    await pressControl(/^Fasting glucose, 7/);
  }

  test('is the built-in text, and sends nothing, without consent', async () => {
    const handleRequest = jest.fn();
    await renderCoach({ modelConsent: 'undecided', handleRequest });

    await openGlucose();

    expect(await screen.findByText(BUILT_IN_TEXT)).toBeOnTheScreen();
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('is the built-in text while the model writes', async () => {
    await renderCoach({ modelConsent: 'granted', handleRequest: () => new Promise(() => {}) });

    await openGlucose();

    expect(await screen.findByText('Writing a personal explanation…')).toBeOnTheScreen();
    expect(screen.getByText(BUILT_IN_TEXT)).toBeOnTheScreen();
  });

  test('is the model’s labelled text after a failure and Retry', async () => {
    const responses = [createJsonResponse({ code: 'model_refused' }, 422), createJsonResponse(MODEL_PARTS)];
    await renderCoach({ modelConsent: 'granted', handleRequest: () => responses.shift() });
    await openGlucose();

    await pressControl('Retry');

    expect(await screen.findByText('Model meaning')).toBeOnTheScreen();
    expect(screen.getByText('AI-written for this result')).toBeOnTheScreen();
  });
});
