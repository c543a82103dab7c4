import { useState } from 'react';

import { useServices } from '@/platform/ServicesContext';

import { useForegroundEffect } from './useForegroundEffect';

interface NotificationPermission {
  /** True when permission is not granted, whether or not it has been requested. */
  isMissing: boolean;
  /** True when `requestPermission` was refused, until permission is granted in the system settings. */
  isDenied: boolean;
  requestPermission(): Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);

  useForegroundEffect(async () => setIsMissing(!(await notifications.hasPermission())));

  async function requestPermission(): Promise<boolean> {
    const isGranted = await notifications.requestPermission();
    setIsMissing(!isGranted);
    setHasRequested(true);
    return isGranted;
  }

  return { isMissing, isDenied: isMissing && hasRequested, requestPermission };
}
