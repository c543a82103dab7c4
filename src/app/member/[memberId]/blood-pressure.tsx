import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BloodPressureScreen } from '@/components/bloodPressure/BloodPressureScreen';
import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listHomeReadings } from '@/storage/repositories/homeReadings';
import { getMember } from '@/storage/repositories/members';

const PAGE_READING_COUNT = 120;

export default function BloodPressureRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const [limit, setLimit] = useState(PAGE_READING_COUNT);
  // A route instance has one `memberId`, so the previous data is always this member's.
  const query = useDatabaseQuery(
    ['homeReadings', memberId, limit],
    async (session) => {
      const member = await getMember(session, memberId);
      return member && { member, readings: await listHomeReadings(session, member, limit) };
    },
    { keepsPreviousData: true },
  );
  return (
    <MemberScreenLoader title="Blood pressure" query={query}>
      {({ member, readings }) => (
        <BloodPressureScreen
          key={member.id}
          member={member}
          readings={readings}
          onEndReached={() => setLimit(readings.length + PAGE_READING_COUNT)}
        />
      )}
    </MemberScreenLoader>
  );
}
