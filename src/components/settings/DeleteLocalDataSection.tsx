import type { ReactElement } from 'react';

import { requestConfirmation } from '@/components/ui/confirmation';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/format/text';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/runtime';
import { countUnsyncedChanges } from '@/sync/outbox';
import { hasForeignData } from '@/sync/session';
import { wipeDevice } from '@/sync/wipe';

async function describeLoss(runtime: Runtime): Promise<string> {
  const isSyncEnabled = runtime.account.getState().credentials !== null && !(await hasForeignData(runtime));
  if (!isSyncEnabled) return 'This can’t be undone. To keep a copy, export your data first.';
  const changeCount = await runtime.database.read(countUnsyncedChanges);
  const outcome = 'You will be signed out. What has synced stays in your account.';
  return changeCount === 0
    ? outcome
    : `${formatCount(changeCount, 'change has', 'changes have')} not synced and will be lost. ${outcome}`;
}

export function DeleteLocalDataSection(): ReactElement {
  const runtime = useRuntime();

  async function deleteLocalData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all local data?',
      message: `Every profile, log, report, page image, chat, reminder and setting is removed from this phone.\n\n${await describeLoss(runtime)}`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) await wipeDevice(runtime);
  }

  return (
    <ListGroup>
      <ListRow icon="trash-outline" title="Delete all local data" isDestructive onPress={deleteLocalData} />
    </ListGroup>
  );
}
