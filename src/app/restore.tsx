import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RestorePreview } from '@/components/backup/RestorePreview';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { MAX_BACKUP_BYTE_COUNT, parseBackup, type Backup, type BackupErrorCode } from '@/domain/backupFile';
import { useRuntime } from '@/hooks/useRuntime';
import { planRestore, type RestorePlan } from '@/storage/backup/restoreBackup';

const ERROR_MESSAGES: Record<BackupErrorCode, string> = {
  not_a_backup: 'This file isn’t a Labkin backup. Choose the file that Export data created.',
  damaged: 'This backup is incomplete or damaged. Try another copy of the file, or export it again.',
  newer_version: 'This backup comes from a newer version of Labkin. Update the app, then try again.',
  too_large: 'This file is too large to be a Labkin backup. Choose the file that Export data created.',
};

type RestoreState =
  | { step: 'choose'; errorCode?: BackupErrorCode }
  | { step: 'preview'; backup: Backup; plan: RestorePlan }
  | { step: 'done' };

export default function RestoreRoute(): ReactElement {
  const { database, services } = useRuntime();
  const [state, setState] = useState<RestoreState>({ step: 'choose' });

  async function chooseFile(): Promise<void> {
    const file = await services.fileSharing.pickFile();
    if (!file) return;
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return setState({ step: 'choose', errorCode: 'too_large' });
    const result = parseBackup(await file.readText());
    if ('errorCode' in result) return setState({ step: 'choose', errorCode: result.errorCode });
    const plan = await database.read((session) => planRestore(session, result.backup));
    setState({ step: 'preview', backup: result.backup, plan });
  }

  if (state.step === 'preview') {
    return <RestorePreview backup={state.backup} plan={state.plan} onRestored={() => setState({ step: 'done' })} />;
  }
  if (state.step === 'done') {
    return (
      <StackScreen title="Restore a backup">
        <EmptyState
          icon="checkmark-circle"
          title="Backup restored"
          message="Everything you chose is now on this phone."
          action={{ label: 'See your family', onPress: () => router.dismissTo('/') }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Restore a backup">
      {state.errorCode && (
        <Banner
          tone="severe"
          icon="alert-circle"
          title="Nothing was changed"
          message={ERROR_MESSAGES[state.errorCode]}
        />
      )}
      <EmptyState
        icon="download"
        title="Choose a backup file"
        message="Its name starts with “labkin-backup”. You’ll see what it holds before anything is added to this phone."
        action={{ label: 'Choose file', icon: 'document-outline', onPress: chooseFile }}
      />
    </StackScreen>
  );
}
