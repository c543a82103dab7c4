import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from './confirmation';

/**
 * Asks for confirmation before the screen is removed while `isDirty`, by a button, a swipe or Android's back button.
 * Call the returned function before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
