import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HabitGrid } from '@/components/habits/HabitGrid';
import { VitalityCard } from '@/components/habits/VitalityCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSegment } from '@/components/ui/ListSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getSegmentPosition } from '@/components/ui/segments';
import { StackListScreen } from '@/components/ui/StackListScreen';
import { composeAdvice } from '@/domain/habits/advice';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate } from '@/domain/records';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import type { DashboardData } from '@/storage/queries/dashboard';
import type { MemberStatus } from '@/storage/queries/memberStatus';
import { spacing } from '@/theme/metrics';

import { CareSection } from './CareSection';
import { DashboardActions } from './DashboardActions';
import { DashboardHighlights } from './DashboardHighlights';
import { formatAge } from './memberText';
import { ReportRow } from './ReportRow';
import { getLogBadge } from './statusBadges';
import { UrgencyBanner } from './UrgencyBanner';

const COLLAPSED_REPORT_COUNT = 5;

/** Returns the warnings that the badge of the latest report does not convey. */
function selectBannerMarkers({ attention, latestReport }: MemberStatus): AssessedMarker[] {
  return attention.bannerMarkers.filter(
    ({ assessment, reportKind, reportDate }) =>
      assessment.urgency === 'critical' || reportKind === 'home_reading' || reportDate !== latestReport?.reportDate,
  );
}

export function MemberDashboard({
  status,
  monthLogs,
  reportItems,
  today,
}: DashboardData & { today: LocalDate }): ReactElement {
  const { member, goals, vitality, isLoggedToday, latestMarkers, attention } = status;
  const units = useBodyUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? reportItems : reportItems.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <StackListScreen
      title={member.name}
      subtitle={`${formatAge(member.birthDate, today)} · ${getLogBadge(isLoggedToday).label}`}
      actions={
        <IconButton
          label="Edit profile"
          icon="create-outline"
          onPress={() => router.navigate(`/member/${member.id}/edit`)}
        />
      }
      header={
        <>
          <UrgencyBanner member={member} markers={selectBannerMarkers(status)} />
          <VitalityCard memberName={member.name} vitality={vitality} goals={goals} />
          <DashboardActions memberId={member.id} isLoggedToday={isLoggedToday} />
          <DashboardHighlights status={status} />
          {vitality && attention.bannerUrgency !== 'critical' && (
            <Banner tone="accent" icon="bulb" message={composeAdvice(vitality, latestMarkers, units)} />
          )}
          <SectionHeader title="Last 30 days" />
          <HabitGrid memberId={member.id} logs={monthLogs} goals={goals} today={today} />
          <SectionHeader title="Reports" />
        </>
      }
      data={visibleItems}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListSegment {...getSegmentPosition(index, visibleItems.length)}>
          <ReportRow member={member} item={item} />
        </ListSegment>
      )}
      ListEmptyComponent={
        <Card isPadded={false}>
          <EmptyState
            icon="document-text"
            title="No reports yet"
            message="Photograph a lab report to see each result graded and explained."
            secondaryAction={{
              label: 'Add the first report',
              onPress: () => router.navigate({ pathname: '/scan', params: { memberId: member.id } }),
            }}
          />
        </Card>
      }
      ListFooterComponent={
        <Column gap={spacing.md} style={styles.footer}>
          {visibleItems.length < reportItems.length && (
            <Button
              label={`Show all ${reportItems.length} reports`}
              variant="secondary"
              size="small"
              onPress={() => setIsExpanded(true)}
            />
          )}
          <CareSection status={status} today={today} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
