import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BioAgeScreen } from '@/components/bioAge/BioAgeScreen';
import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadBioAgeDetail } from '@/storage/queries/bioAgeDetail';

export default function BioAgeRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const today = useToday();
  const query = useDatabaseQuery(['bioAge', memberId, today], (session) => loadBioAgeDetail(session, memberId, today));
  return (
    <MemberScreenLoader title="Biological age" query={query}>
      {(detail) => <BioAgeScreen {...detail} />}
    </MemberScreenLoader>
  );
}
