import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';

/** Opens the screen of a tapped notification. Call it inside the root navigator, which must exist to navigate. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const router = useRouter();
  useEffect(
    () =>
      notifications.subscribeToTaps((url) => {
        // Navigating to a tab from a stack screen would mount a second tab navigator.
        if (url === '/' && router.canDismiss()) router.dismissTo(url);
        else router.navigate(url);
      }),
    [notifications, router],
  );
}
