import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from './confirmation';
import { showFailureToast } from './toast';

/**
 * Asks for confirmation before the screen is removed while `isDirty`, by a button, a swipe or Android's back button.
 * Call the returned function before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    async function leaveScreen(): Promise<void> {
      const isDiscarding = !isLeaveAllowedRef.current;
      if (isDiscarding && !(await confirmDiscard())) return;
      navigation.dispatch(data.action);
      if (isDiscarding) await onDiscard?.();
    }
    leaveScreen().catch(showFailureToast);
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
