import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { SummaryScreen } from '@/components/summary/SummaryScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadDoctorSummary } from '@/storage/queries/doctorSummary';

export default function SummaryRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const today = useToday();
  // A route instance has one `memberId`. Keeping the data keeps the questions field mounted at midnight.
  const query = useDatabaseQuery(
    ['doctorSummary', memberId, today],
    (session) => loadDoctorSummary(session, memberId, today),
    { keepsPreviousData: true },
  );
  return (
    <MemberScreenLoader title="Summary for the doctor" query={query}>
      {(summary) => <SummaryScreen key={summary.member.id} summary={summary} />}
    </MemberScreenLoader>
  );
}
