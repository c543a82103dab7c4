import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/toast';
import { useServices } from '@/platform/ServicesContext';
import { updatePreferences, usePreferences } from '@/stores/preferences';

import { LOCK_TIMEOUT_SECONDS } from './useAppLock';

const DESCRIPTION = `Asks for your face, fingerprint or passcode after ${LOCK_TIMEOUT_SECONDS} seconds away.`;

export function AppLockRow(): ReactElement {
  const { deviceAuthentication } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);

  async function toggleLock(isAppLockEnabled: boolean): Promise<void> {
    if (await deviceAuthentication.hasCredential()) {
      const prompt = isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock';
      if (await deviceAuthentication.authenticateUser(prompt)) updatePreferences({ isAppLockEnabled });
    } else if (isAppLockEnabled) {
      showErrorToast('First set a passcode in your phone’s settings.');
    } else {
      updatePreferences({ isAppLockEnabled });
    }
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="App lock"
      subtitle={Platform.OS === 'android' ? `${DESCRIPTION} Also blocks screenshots.` : DESCRIPTION}
      value={isEnabled}
      onChange={toggleLock}
    />
  );
}
