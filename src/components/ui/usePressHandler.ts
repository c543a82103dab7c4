import { useRef, useState } from 'react';

import { showFailureToast } from './toast';

/** May return a promise, during which the control is busy. */
export type PressHandler = () => unknown;

/** Ignores presses until the promise returned by `onPress` settles, and shows its rejection to the user. */
export function usePressHandler(onPress: PressHandler): { handlePress: () => void; isPending: boolean } {
  // The ref blocks a second press that arrives before the state update has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.catch(showFailureToast).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { handlePress, isPending };
}
