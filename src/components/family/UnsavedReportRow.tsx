import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatShortDate } from '@/format/dates';
import type { UnsavedReport } from '@/storage/repositories/reportDrafts';
import { useIsOnline } from '@/stores/connectivity';
import type { Tone } from '@/theme/colors';

const STATUS_DESCRIPTIONS: Record<UnsavedReport['status'] | 'offline', { text: string; icon: IconName; tone: Tone }> = {
  draft: { text: 'Draft, not saved yet', icon: 'create-outline', tone: 'neutral' },
  extracting: { text: 'Reading the pages…', icon: 'scan', tone: 'accent' },
  offline: { text: 'Will be read when you’re online', icon: 'cloud-offline', tone: 'neutral' },
  review: { text: 'Ready to review, not saved yet', icon: 'eye', tone: 'accent' },
  failed: { text: 'Couldn’t be read. Retry or enter it manually', icon: 'warning', tone: 'moderate' },
};

export function UnsavedReportRow({ report }: { report: UnsavedReport }): ReactElement {
  const isOnline = useIsOnline();
  const { text, icon, tone } =
    STATUS_DESCRIPTIONS[report.status === 'extracting' && !isOnline ? 'offline' : report.status];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={report.reportDate ? formatShortDate(report.reportDate) : 'New report'}
      subtitle={report.isEdit ? 'Edits not saved yet' : text}
      onPress={() => router.navigate(`/report/${report.reportId}/review`)}
    />
  );
}
