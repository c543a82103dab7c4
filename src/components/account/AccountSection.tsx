import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccountEmail } from '@/hooks/useAccountEmail';

import { useSyncSummary } from './useSyncSummary';

export function AccountSection(): ReactElement {
  const email = useAccountEmail();
  const { icon, title, hasSynced } = useSyncSummary();
  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        {email ? (
          <ListRow icon={icon} title="Account and sync" subtitle={title} onPress={() => router.navigate('/account')} />
        ) : (
          <ListRow
            icon="cloud-outline"
            title={hasSynced ? 'Sign in again' : 'Sign in'}
            subtitle={hasSynced ? 'Sync is paused on this phone' : 'Optional: back up, sync and link relatives'}
            onPress={() => router.navigate('/account/sign-in')}
          />
        )}
      </ListGroup>
    </>
  );
}
