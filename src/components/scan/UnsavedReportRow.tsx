import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatShortDate } from '@/format/dates';
import type { UnsavedReport } from '@/storage/repositories/reportDrafts';
import { useIsOnline } from '@/stores/connectivity';
import type { Tone } from '@/theme/colors';

type DisplayStatus = UnsavedReport['status'] | 'offline' | 'edit';

const DESCRIPTIONS: Record<DisplayStatus, { title: string; detail: string; icon: IconName; tone: Tone }> = {
  draft: { title: 'Scan not finished', detail: 'Not read yet', icon: 'images-outline', tone: 'neutral' },
  extracting: { title: 'Reading a report', detail: 'Finding the results', icon: 'scan', tone: 'accent' },
  offline: {
    title: 'Report waiting',
    detail: 'It will be read when you’re online',
    icon: 'cloud-offline',
    tone: 'neutral',
  },
  review: { title: 'Report ready to review', detail: 'Not saved yet', icon: 'eye', tone: 'accent' },
  failed: { title: 'Report not read', detail: 'Retry or enter it manually', icon: 'warning', tone: 'moderate' },
  edit: { title: 'Report being edited', detail: 'Changes not saved yet', icon: 'create-outline', tone: 'mild' },
};

/** An unsaved report with its status, which resumes it. Goes in a ListGroup or a ListSegment. */
export function UnsavedReportRow({ report }: { report: UnsavedReport }): ReactElement {
  const { reportId, reportDate, status, isEdit } = report;
  const draftStatus = !useIsOnline() && status === 'extracting' ? 'offline' : status;
  const { title, detail, icon, tone } = DESCRIPTIONS[isEdit ? 'edit' : draftStatus];
  return (
    <ListRow
      title={title}
      subtitle={reportDate ? `${formatShortDate(reportDate)} · ${detail}` : detail}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.navigate(`/report/${reportId}/review`)}
    />
  );
}
