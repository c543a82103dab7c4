import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and flushes the promises that its handler starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for a text field, replaces its text, and flushes the validation that follows. */
export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
