import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useOverlay } from '@/components/ui/overlayStack';
import { Text } from '@/components/ui/Text';
import { usePressHandler } from '@/components/ui/usePressHandler';
import { useServices } from '@/platform/ServicesContext';

/** Asks for authentication once when it appears, and again on each press. */
export function UnlockPrompt({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { deviceAuthentication } = useServices();
  useOverlay(() => BackHandler.exitApp());

  const { handlePress: requestUnlock, isPending } = usePressHandler(async () => {
    // Removing the phone's passcode requires entering it, and must not lock the user out of their data.
    const hasCredential = await deviceAuthentication.hasCredential();
    if (!hasCredential || (await deviceAuthentication.authenticateUser('Unlock Labkin'))) onUnlock();
  });

  const requestInitialUnlock = useEffectEvent(requestUnlock);
  useEffect(() => requestInitialUnlock(), []);

  return (
    <>
      <Column>
        <Text role="heading" variant="heading" align="center">
          Labkin is locked
        </Text>
        <Text color="secondary" align="center">
          Unlock it with your face, fingerprint or passcode.
        </Text>
      </Column>
      <Button
        label="Unlock"
        icon="lock-open-outline"
        isLoading={isPending}
        onPress={requestUnlock}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { width: '100%', maxWidth: 300 } });
