import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportRow } from '@/components/family/ReportRow';
import { UrgencyBanner } from '@/components/family/UrgencyBanner';
import { ChangeCard } from '@/components/marker/ChangeCard';
import { MarkerSheet } from '@/components/marker/MarkerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListSegment } from '@/components/ui/ListSegment';
import { MemberSwitcher } from '@/components/ui/MemberSwitcher';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabListScreen } from '@/components/ui/TabListScreen';
import { TextField } from '@/components/ui/TextField';
import { isCritical } from '@/domain/lab/attention';
import { selectLatestReportMarkers } from '@/domain/lab/tracking';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listReportItems } from '@/storage/queries/reportList';
import { loadTrends } from '@/storage/queries/results';
import type { FamilyMember } from '@/storage/repositories/members';
import { selectMember } from '@/stores/selectedMember';
import { spacing } from '@/theme/metrics';

import { buildReportListItems, buildTrendItems, filterMarkers, type ResultItem } from './resultItems';
import { ResultsEmptyState } from './ResultsEmptyState';
import { TrendRow } from './TrendRow';
import { useResultsFilter } from './useResultsFilter';

const VIEW_OPTIONS = [
  { value: 'trends', label: 'Trends' },
  { value: 'reports', label: 'Reports' },
] as const;

export function MemberResults({ members, member }: { members: FamilyMember[]; member: FamilyMember }): ReactElement {
  const trendsQuery = useDatabaseQuery(['trends', member.id, member.sex, member.birthDate], (session) =>
    loadTrends(session, member),
  );
  // A separate query, so that each edit of a draft does not load the trends again.
  const reportsQuery = useDatabaseQuery(['reportItems', member.id], (session) => listReportItems(session, member.id));
  const [{ view, searchText, changeKind }, setFilter] = useResultsFilter(member.id);
  const [openMarkerId, setOpenMarkerId] = useState<string | null>(null);

  const markers = trendsQuery.data ?? [];
  const latestReportMarkers = selectLatestReportMarkers(markers);
  const openMarker = markers.find(({ id }) => id === openMarkerId);
  const isSearching = searchText !== null;
  const hasTrends = view === 'trends' && markers.length > 0;
  const items =
    view === 'trends'
      ? buildTrendItems(filterMarkers(markers, searchText ?? '', changeKind))
      : buildReportListItems(reportsQuery.data ?? []);

  function renderItem({ item, index }: { item: ResultItem; index: number }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={index === 0 ? styles.firstHeader : styles.header}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    return (
      <ListSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'marker' ? (
          <TrendRow
            marker={item.marker}
            isDated={!latestReportMarkers.includes(item.marker)}
            onOpen={setOpenMarkerId}
          />
        ) : (
          <ReportRow member={member} item={item.report} />
        )}
      </ListSegment>
    );
  }

  const actions = (
    <>
      <IconButton
        label={isSearching ? 'Close search' : 'Search'}
        icon={isSearching ? 'close' : 'search'}
        onPress={() => setFilter({ searchText: isSearching ? null : '' })}
      />
      <IconButton
        label="Share a summary"
        icon="share-outline"
        onPress={() => router.navigate(`/member/${member.id}/summary`)}
      />
    </>
  );

  const header = (
    <>
      <MemberSwitcher members={members} selectedId={member.id} onSelect={selectMember} />
      {isSearching ? (
        <TextField
          label="Search results"
          isLabelHidden
          icon="search"
          placeholder="Glucose, LDL, thyroid…"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={(text) => setFilter({ searchText: text })}
        />
      ) : (
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => setFilter({ view: value })}
        />
      )}
      {view === 'trends' && !isSearching && (
        <>
          <UrgencyBanner member={member} markers={markers.filter(isCritical)} />
          <ChangeCard
            markers={latestReportMarkers}
            selectedKind={changeKind}
            onSelect={(kind) => setFilter({ changeKind: kind })}
          />
        </>
      )}
    </>
  );

  return (
    <>
      <TabListScreen
        title="Results"
        actions={actions}
        header={header}
        data={items}
        renderItem={renderItem}
        // The default of 21 screens would keep a sparkline mounted for every result.
        windowSize={7}
        ListEmptyComponent={
          <QueryContent<unknown> query={view === 'trends' ? trendsQuery : reportsQuery}>
            {() => (
              <ResultsEmptyState
                member={member}
                view={view}
                onClearFilter={hasTrends ? () => setFilter({}) : undefined}
              />
            )}
          </QueryContent>
        }
      />
      {openMarker && <MarkerSheet member={member} marker={openMarker} onClose={() => setOpenMarkerId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  firstHeader: { paddingBottom: spacing.sm },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
