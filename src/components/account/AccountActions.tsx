import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { requestConfirmation } from '@/components/ui/confirmation';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useGoBack } from '@/components/ui/useGoBack';
import { formatCount } from '@/format/text';
import { useRuntime } from '@/hooks/useRuntime';
import { countUnsyncedChanges } from '@/sync/outbox';
import { signOut } from '@/sync/session';

export function AccountActions(): ReactElement {
  const runtime = useRuntime();
  const goBack = useGoBack('/settings');

  async function confirmSignOut(): Promise<void> {
    const changeCount = await runtime.database.read(countUnsyncedChanges);
    const changeNote =
      changeCount > 0 ? ` ${formatCount(changeCount, 'change')} will sync when you sign in again.` : '';
    const message = `Your data stays on this phone and in your account.${changeNote}`;
    if (!(await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;
    await signOut(runtime);
    goBack();
  }

  return (
    <ListGroup>
      <ListRow icon="log-out-outline" title="Sign out" hasChevron={false} onPress={confirmSignOut} />
      <ListRow
        icon="trash-outline"
        title="Delete account"
        isDestructive
        hasChevron
        onPress={() => router.navigate('/account/delete')}
      />
    </ListGroup>
  );
}
