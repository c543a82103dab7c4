import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { MIN_AGE_YEARS, type BioAgeEstimate } from '@/domain/bioAge/bioAge';
import { formatFixed } from '@/format/numbers';
import type { BioAgeDetail } from '@/storage/queries/bioAgeDetail';
import { spacing } from '@/theme/metrics';

import { describeDelta, getDeltaTone } from './ageDelta';
import { AgeGauge } from './AgeGauge';
import { ExplainList } from './ExplainList';
import { MethodSheet } from './MethodSheet';
import { MissingRequirements } from './MissingRequirements';
import { PhenoAgeCard } from './PhenoAgeCard';
import { SubAgeCards } from './SubAgeCards';

function EstimateCard({ bioAge, chronoAge, deltaYears }: BioAgeEstimate): ReactElement {
  return (
    <Card>
      <Column gap={spacing.xs} align="center">
        <Text variant="hero">{formatFixed(bioAge, 1)}</Text>
        <Badge label={describeDelta(deltaYears)} tone={getDeltaTone(deltaYears)} />
      </Column>
      <AgeGauge chronoAge={chronoAge} deltaYears={deltaYears} />
    </Card>
  );
}

export function BioAgeScreen({ member, bioAge, phenoAge }: BioAgeDetail): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StackScreen
      title="Biological age"
      subtitle={member.name}
      fallbackHref={`/member/${member.id}`}
      actions={
        <IconButton
          label="How it is estimated"
          icon="information-circle-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {bioAge.status === 'ready' && (
        <>
          <EstimateCard {...bioAge} />
          <SubAgeCards subAges={bioAge.subAges} />
          <Text variant="caption" color="secondary" align="center">
            An estimate from a points system, not a medical test.
          </Text>
          <ExplainList estimate={bioAge} memberId={member.id} />
          <SectionHeader title="PhenoAge" />
          <PhenoAgeCard phenoAge={phenoAge} />
        </>
      )}
      {bioAge.status === 'insufficient_data' && (
        <MissingRequirements memberId={member.id} loggedDayCount={bioAge.loggedDayCount} />
      )}
      {bioAge.status === 'child' && (
        <EmptyState
          icon="leaf"
          title={`Biological age starts at ${MIN_AGE_YEARS}`}
          message="The estimate compares results with adult ranges, which do not fit a growing body. Daily habits are the better guide for now."
          action={{ label: 'Log today', onPress: () => router.navigate(`/member/${member.id}/log`) }}
        />
      )}
      {isSheetOpen && <MethodSheet onClose={() => setIsSheetOpen(false)} />}
    </StackScreen>
  );
}
