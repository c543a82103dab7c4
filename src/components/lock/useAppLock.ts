import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/platform/ServicesContext';
import { usePreferences } from '@/stores/preferences';

/** Android backgrounds the app for the camera, pickers and the share sheet; a short absence needs no new unlock. */
export const LOCK_TIMEOUT_SECONDS = 30;

interface AppLockState {
  isLocked: boolean;
  /** True while the app switcher could show the app's content. */
  isInactive: boolean;
  unlockApp(): void;
}

export function useAppLock(): AppLockState {
  const { deviceAuthentication } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  const backgroundedAtRef = useRef<number | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void deviceAuthentication.setSwitcherProtection(true);
    return () => void deviceAuthentication.setSwitcherProtection(false);
  }, [deviceAuthentication, isEnabled]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsInactive(state !== 'active');
      if (state === 'background' && isEnabled) backgroundedAtRef.current ??= Date.now();
      if (state !== 'active' || backgroundedAtRef.current === null) return;
      const elapsedSeconds = (Date.now() - backgroundedAtRef.current) / 1000;
      backgroundedAtRef.current = null;
      // A negative duration means that the clock was set back.
      if (elapsedSeconds >= LOCK_TIMEOUT_SECONDS || elapsedSeconds < 0) setIsLocked(true);
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function unlockApp(): void {
    // Android's passcode screen backgrounds the app, which must not count towards the timeout.
    backgroundedAtRef.current = null;
    setIsLocked(false);
  }

  return { isLocked: isEnabled && isLocked, isInactive: isEnabled && isInactive, unlockApp };
}
