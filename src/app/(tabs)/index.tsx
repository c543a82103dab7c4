import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FamilyList } from '@/components/family/FamilyList';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatWeekdayDate } from '@/format/dates';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadFamilyOverview } from '@/storage/queries/familyOverview';

export default function FamilyOverviewRoute(): ReactElement {
  const today = useToday();
  const query = useDatabaseQuery(['familyOverview', today], (session) => loadFamilyOverview(session, today), {
    keepsPreviousData: true,
  });
  const hasRecap = query.data?.statuses.some(({ vitality }) => vitality !== null);
  return (
    <TabScreen
      title="Family"
      overline={formatWeekdayDate(today)}
      actions={
        <>
          {hasRecap && (
            <Chip
              label="Recap"
              accessibilityLabel="Weekly recap"
              icon="sparkles"
              onPress={() => router.navigate('/recap')}
            />
          )}
          <IconButton label="New member" icon="add" variant="tinted" onPress={() => router.navigate('/member/new')} />
        </>
      }
    >
      <QueryContent query={query}>{(overview) => <FamilyList {...overview} today={today} />}</QueryContent>
    </TabScreen>
  );
}
