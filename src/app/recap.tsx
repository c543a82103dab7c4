import type { ReactElement } from 'react';

import { RecapStory } from '@/components/recap/RecapStory';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import type { IntroProps } from '@/components/ui/Intro';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadRecap } from '@/storage/queries/recap';

const EMPTY_RECAP: IntroProps = {
  icon: 'sparkles',
  title: 'Nothing to recap yet',
  message: 'Log a day for anyone in the family, and their week will appear here.',
};

export default function RecapRoute(): ReactElement {
  const today = useToday();
  const query = useDatabaseQuery(['recap', today], (session) => loadRecap(session, today));
  if (query.data) return <RecapStory recap={query.data} />;
  return <FallbackScreen title="Weekly recap" query={query} emptyState={EMPTY_RECAP} />;
}
