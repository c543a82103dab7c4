import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Records the AppState listeners that are added from now on, and returns a function that notifies them. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: AppStateStatus) => act(async () => listeners.forEach((listener) => listener(state)));
}
