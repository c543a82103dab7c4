import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/stores/preferences';
import { spacing } from '@/theme/metrics';

export default function ExistingDataStep(): ReactElement {
  const router = useRouter();
  const hasAcceptedDisclaimer = usePreferences((preferences) => preferences.hasAcceptedDisclaimer);

  if (!hasAcceptedDisclaimer) return <Redirect href="/onboarding?intent=restore" />;
  return (
    <StackScreen title="Bring your data" subtitle="Step 2 of 2" fallbackHref="/welcome">
      <Column align="center" gap={spacing.md} style={{ padding: spacing.xl }}>
        <IconTile icon="people" size={68} />
        <Text color="secondary" align="center">
          Pick up where you left off, with your family’s profiles, logs and results.
        </Text>
      </Column>
      <ListGroup>
        <ListRow
          icon="mail-outline"
          title="Sign in"
          subtitle="For synced data or an invitation"
          onPress={() => router.navigate('/account/sign-in')}
        />
        <ListRow
          icon="folder-open-outline"
          title="Restore a backup"
          subtitle="From a file that you exported"
          onPress={() => router.navigate('/restore')}
        />
      </ListGroup>
      <Button label="Start with a new profile" variant="text" onPress={() => router.navigate('/onboarding/profile')} />
    </StackScreen>
  );
}
