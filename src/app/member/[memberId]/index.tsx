import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberDashboard } from '@/components/family/MemberDashboard';
import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadDashboard } from '@/storage/queries/dashboard';

export default function MemberDashboardRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const today = useToday();
  const query = useDatabaseQuery(['dashboard', memberId, today], (session) => loadDashboard(session, memberId, today));
  return (
    <MemberScreenLoader title="Profile" query={query}>
      {(data) => <MemberDashboard {...data} today={today} />}
    </MemberScreenLoader>
  );
}
