import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { useMembers } from '@/hooks/useMembers';

export default function ScanRoute(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return (
    <MemberScreenLoader title="Scan report" query={useMembers()}>
      {(members) => {
        // In a family nobody is the default, so that a report is never filed under the wrong person by accident.
        const member = members.length === 1 ? members[0] : members.find(({ id }) => id === memberId);
        return (
          <ScanScreen
            members={members}
            initialValues={{ reportId: null, memberId: member?.id ?? null, reportDate: null }}
            onContinue={(reportId) => router.replace(`/report/${reportId}/review`)}
          />
        );
      }}
    </MemberScreenLoader>
  );
}
