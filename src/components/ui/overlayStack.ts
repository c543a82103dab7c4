import { useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

import { hideToast } from './toast';

// The ids of the open sheets and dialogs, bottom first.
const useOverlayIds = create<readonly string[]>(() => []);

/** Registers the calling component as the top overlay while it is mounted, and routes Android's back button to it. */
export function useOverlay(onBack: () => unknown): string {
  const id = useId();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    // Both would cover the overlay's controls.
    Keyboard.dismiss();
    hideToast();
    useOverlayIds.setState((ids) => [...ids, id], true);
    return () => useOverlayIds.setState((ids) => ids.filter((otherId) => otherId !== id), true);
  }, [id]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return id;
}

/** Everything other than the top overlay is hidden from screen readers. */
export function useTopOverlayId(): string | undefined {
  return useOverlayIds((ids) => ids.at(-1));
}
