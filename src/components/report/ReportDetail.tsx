import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeCard } from '@/components/marker/ChangeCard';
import { MarkerSheet } from '@/components/marker/MarkerSheet';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ListSegment } from '@/components/ui/ListSegment';
import { StackListScreen } from '@/components/ui/StackListScreen';
import { Text } from '@/components/ui/Text';
import { SAFETY_LINE } from '@/domain/coach/messageText';
import { summarizeMarkers } from '@/domain/lab/summary';
import { formatLongDate } from '@/format/dates';
import { formatCount } from '@/format/text';
import type { ReportDetailData } from '@/storage/queries/reportDetail';
import { spacing } from '@/theme/metrics';

import { GradeGroupHeader } from './GradeGroupHeader';
import { NextSteps } from './NextSteps';
import { ReportBanners } from './ReportBanners';
import { buildReportItems, shouldExpandNormalGroup, type ReportItem } from './reportItems';
import { ReportMarkerRow } from './ReportMarkerRow';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import { ReportSummaryCard } from './ReportSummaryCard';

export function ReportDetail({ data }: { data: ReportDetailData }): ReactElement {
  const { report, member, markers } = data;
  const [isExpanded, setIsExpanded] = useState(() => shouldExpandNormalGroup(markers));
  const [openMarkerId, setOpenMarkerId] = useState<string | null>(null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const summary = summarizeMarkers(markers);
  const isFirstReport = markers.every(({ change }) => change.kind === 'new');
  const openMarker = markers.find(({ id }) => id === openMarkerId);

  function renderItem({ item }: { item: ReportItem }): ReactElement {
    return item.type === 'header' ? (
      <GradeGroupHeader
        grade={item.grade}
        summary={summary}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
    ) : (
      <ListSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ReportMarkerRow marker={item.marker} isFirstReport={isFirstReport} onOpen={setOpenMarkerId} />
      </ListSegment>
    );
  }

  return (
    <>
      <StackListScreen
        title={formatLongDate(report.reportDate)}
        subtitle={`${member.name} · ${formatCount(markers.length, 'result')}`}
        fallbackHref={`/member/${member.id}`}
        actions={
          <>
            <IconButton
              label="Share a summary"
              icon="share-outline"
              onPress={() => router.navigate(`/member/${member.id}/summary`)}
            />
            <IconButton label="Report options" icon="ellipsis-horizontal" onPress={() => setAreOptionsOpen(true)} />
          </>
        }
        header={
          <>
            <ReportBanners {...data} />
            <ReportSummaryCard summary={summary} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        data={buildReportItems(markers, isExpanded)}
        renderItem={renderItem}
        ListFooterComponent={
          <Column gap={spacing.md} style={styles.footer}>
            <ChangeCard markers={markers} />
            <NextSteps {...data} />
            <Text variant="caption" color="secondary" align="center">
              {SAFETY_LINE}
            </Text>
          </Column>
        }
      />
      {openMarker && <MarkerSheet member={member} marker={openMarker} onClose={() => setOpenMarkerId(null)} />}
      {areOptionsOpen && <ReportOptionsSheet data={data} onClose={() => setAreOptionsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The first group header brings its own top padding.
  header: { marginBottom: -spacing.md },
  footer: { paddingTop: spacing.md },
});
