import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { summarizeMarkers } from '@/domain/lab/summary';
import type { Member } from '@/domain/records';
import { formatShortDate } from '@/format/dates';
import { formatCount } from '@/format/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ReportListItem } from '@/storage/queries/reportList';
import { listReportMarkers } from '@/storage/repositories/markers';

import { getReportBadge } from './statusBadges';
import { UnsavedReportRow } from './UnsavedReportRow';

type SavedItem = Extract<ReportListItem, { status: 'saved' }>;

// Each row loads its own markers, so a virtualised list reads only the reports that it displays.
function SavedReportRow({ member, item }: { member: Member; item: SavedItem }): ReactElement {
  const { data: summary } = useDatabaseQuery(
    ['reportSummary', item.id, member.sex, member.birthDate],
    async (session) => summarizeMarkers(await listReportMarkers(session, member, [item.id])),
  );
  const title = formatShortDate(item.reportDate);
  const contents = summary ? formatCount(summary.totalCount, 'result') : 'Lab report';
  const subtitle = item.hasUnsavedEdits ? `${contents} · unsaved edits` : contents;
  const badge = summary && getReportBadge(summary);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      badge={badge && <Badge {...badge} />}
      accessibilityLabel={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/report/${item.id}`)}
    />
  );
}

/** A saved report with its main finding, or an unsaved one with its state. Goes in a ListGroup or a ListSegment. */
export function ReportRow({ member, item }: { member: Member; item: ReportListItem }): ReactElement {
  return item.status === 'saved' ? (
    <SavedReportRow member={member} item={item} />
  ) : (
    <UnsavedReportRow report={item.report} />
  );
}
