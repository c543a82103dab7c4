import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/dates';
import { formatLongDate } from '@/format/dates';
import { useAccountEmail } from '@/hooks/useAccountEmail';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useRuntime } from '@/hooks/useRuntime';
import { createBackup } from '@/storage/backup/createBackup';
import { updatePreferences, usePreferences } from '@/stores/preferences';

export function BackupSection(): ReactElement {
  const { database, services } = useRuntime();
  const trackEvent = useAnalytics();
  const isSignedIn = useAccountEmail() !== null;
  const lastExportedAt = usePreferences((state) => state.lastExportedAt);

  async function exportData(): Promise<void> {
    const now = new Date();
    const backup = await database.read((session) => createBackup(session, now));
    await services.fileSharing.shareJson(`labkin-backup-${toLocalDate(now)}.json`, JSON.stringify(backup));
    updatePreferences({ lastExportedAt: now.getTime() });
    trackEvent('data_exported');
  }

  return (
    <>
      <SectionHeader title="Backup" />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export data"
          subtitle={
            lastExportedAt ? `Last exported ${formatLongDate(toLocalDate(new Date(lastExportedAt)))}` : 'Never exported'
          }
          onPress={exportData}
        />
        <ListRow icon="download-outline" title="Restore a backup" onPress={() => router.navigate('/restore')} />
      </ListGroup>
      <Text variant="caption" color="secondary">
        {isSignedIn ? '' : 'Without an account, an export is your only copy if this phone is lost. '}
        Anyone who has the file can read it, so keep it somewhere private.
      </Text>
    </>
  );
}
