import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MarkerExplanation } from '@/components/coach/MarkerExplanation';
import { getMarkerHref } from '@/components/family/markerHref';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatInlineName, getMarkerName } from '@/domain/catalog/catalog';
import { SAFETY_LINE } from '@/domain/coach/messageText';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { isFlagged } from '@/domain/lab/attention';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { formatLongDate } from '@/format/dates';
import { formatPossessive } from '@/format/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listMarkerHistory } from '@/storage/repositories/markers';
import type { FamilyMember } from '@/storage/repositories/members';

import { askCoach } from './askCoach';
import { HistoryTable } from './HistoryTable';
import { MarkerHeadline } from './MarkerHeadline';
import { MarkerNotices } from './MarkerNotices';
import { MarkerTrend } from './MarkerTrend';

// Only daily home readings reach this count. A phone-wide chart cannot separate more points.
const MAX_HISTORY_COUNT = 200;

interface MarkerSheetProps {
  member: FamilyMember;
  marker: TrackedMarker;
  onClose: () => void;
}

/** Marker Detail: one result with its range, warnings, history and explanation. */
export function MarkerSheet({ member, marker, onClose }: MarkerSheetProps): ReactElement {
  const historyQuery = useDatabaseQuery(
    ['markerHistory', member.id, member.sex, member.birthDate, marker.code],
    (session) => listMarkerHistory(session, member, marker.code, MAX_HISTORY_COUNT),
  );

  function openCoach(): void {
    const subject = `${member.isOwn ? 'my' : formatPossessive(member.name)} ${formatInlineName(marker)}`;
    onClose();
    askCoach(member.id, isFlagged(marker) ? `What can improve ${subject}?` : `What does ${subject} mean?`);
  }

  function openSource(source: AssessedMarker): void {
    onClose();
    router.navigate(getMarkerHref(source));
  }

  return (
    <Sheet
      title={getMarkerName(marker)}
      subtitle={`${member.name} · ${formatLongDate(marker.reportDate)}`}
      onClose={onClose}
    >
      <MarkerHeadline marker={marker} />
      <MarkerNotices marker={marker} />
      <SectionHeader
        title={historyQuery.data?.length === MAX_HISTORY_COUNT ? `Latest ${MAX_HISTORY_COUNT} results` : 'History'}
      />
      <QueryContent query={historyQuery}>{(history) => <MarkerTrend marker={marker} history={history} />}</QueryContent>
      <Divider />
      <MarkerExplanation marker={marker} />
      <Button label="Ask coach" icon="chatbubble-ellipses-outline" variant="secondary" onPress={openCoach} />
      {historyQuery.data && <HistoryTable history={historyQuery.data} onSelect={openSource} />}
      <Text variant="caption" color="secondary" align="center">
        {SAFETY_LINE}
      </Text>
    </Sheet>
  );
}
