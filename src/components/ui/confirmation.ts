import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type ConfirmationRequest = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

export const useConfirmationRequest = create<ConfirmationRequest | null>(() => null);

/** Shows a dialog and resolves to whether the user confirmed. A new request cancels the one that is open. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmationRequest.setState({ ...options, resolve }, true));
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationRequest.getState()?.resolve(isConfirmed);
  useConfirmationRequest.setState(null, true);
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
