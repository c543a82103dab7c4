import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecapStory } from '@/components/recap/RecapStory';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadRecap } from '@/storage/queries/recap';

export default function RecapRoute(): ReactElement {
  const today = useToday();
  const query = useDatabaseQuery(['recap', today], (session) => loadRecap(session, today));
  if (query.data) return <RecapStory recap={query.data} />;
  return (
    <StackScreen title="Weekly recap">
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="sparkles"
            title="Nothing to recap yet"
            message="Log a day for anyone in the family, and their week will appear here."
            action={{ label: 'Go to Family', onPress: () => router.dismissTo('/') }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
