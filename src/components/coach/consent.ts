import { requestConfirmation } from '@/components/ui/confirmation';
import { canUseModel, useModelStatusStore } from '@/stores/modelStatus';
import { updatePreferences, usePreferences } from '@/stores/preferences';

const MODEL_MESSAGE = [
  'Labkin’s server can use an AI model, which another company may run, to read reports, explain results and answer questions.',
  'Report pages go to it as they are, and they show the patient’s name.',
  'Questions and explanations go with age, sex, relation, relevant results and 7-day averages. Your family’s names and birth dates are left out.',
  'Labkin also works without it. You can change this in Settings.',
].join('\n\n');

function composeUploadMessage(): string {
  return [
    'To read a report, Labkin sends its pages to its server. Pages show the patient’s name.',
    canUseModel()
      ? 'The server keeps no copy. It passes the pages to the AI model that you allowed.'
      : 'The server keeps no copy, and passes them to no AI model unless you allow that separately.',
    'You can type the results in instead, and change this in Settings.',
  ].join('\n\n');
}

/** Asks for consent to the model, and stores the answer. */
export async function requestModelConsent(): Promise<void> {
  const isGranted = await requestConfirmation({
    title: 'Use the AI model?',
    message: MODEL_MESSAGE,
    confirmLabel: 'Allow AI model',
    cancelLabel: 'Not now',
  });
  updatePreferences({ modelConsent: isGranted ? 'granted' : 'declined' });
}

/** Asks only when a model is configured and the user has never answered. */
export async function requestModelConsentOnce(): Promise<void> {
  const { isModelConfigured } = useModelStatusStore.getState();
  if (isModelConfigured && usePreferences.getState().modelConsent === 'undecided') await requestModelConsent();
}

/** Asks for each consent that an upload still lacks, and returns whether the pages may be sent. */
export async function requestUploadConsent(): Promise<boolean> {
  if (!usePreferences.getState().hasUploadConsent) {
    const hasUploadConsent = await requestConfirmation({
      title: 'Send pages to be read?',
      message: composeUploadMessage(),
      confirmLabel: 'Allow sending pages',
      cancelLabel: 'Not now',
    });
    if (!hasUploadConsent) return false;
    updatePreferences({ hasUploadConsent });
  }
  await requestModelConsentOnce();
  return true;
}
