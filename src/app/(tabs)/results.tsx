import type { ReactElement } from 'react';

import { MemberResults } from '@/components/results/MemberResults';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { useMembers } from '@/hooks/useMembers';
import { useSelectedMember } from '@/stores/selectedMember';

export default function ResultsRoute(): ReactElement {
  const query = useMembers();
  const members = query.data ?? [];
  const member = useSelectedMember(members);

  if (member) return <MemberResults members={members} member={member} />;
  return (
    <TabScreen title="Results">
      <QueryContent query={query}>{() => null}</QueryContent>
    </TabScreen>
  );
}
