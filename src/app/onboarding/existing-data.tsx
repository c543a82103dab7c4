import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePreferences } from '@/stores/preferences';

export default function ExistingDataRoute(): ReactElement {
  const hasAcceptedDisclaimer = usePreferences((preferences) => preferences.hasAcceptedDisclaimer);

  if (!hasAcceptedDisclaimer) return <Redirect href="/onboarding?intent=restore" />;
  return (
    <StackScreen title="Bring your data" subtitle="Step 2 of 2" fallbackHref="/welcome">
      <Intro
        icon="people"
        title="Pick up where you left off"
        message="Bring your family’s profiles, logs and results to this phone."
      />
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
