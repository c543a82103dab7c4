import type { ReactElement } from 'react';

import { ClearConversationButton } from '@/components/coach/ClearConversationButton';
import { CoachChat } from '@/components/coach/CoachChat';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabFixedScreen } from '@/components/ui/TabFixedScreen';
import { useMembers } from '@/hooks/useMembers';
import { useSelectedMember } from '@/stores/selectedMember';

export default function CoachRoute(): ReactElement {
  const query = useMembers();
  const member = useSelectedMember(query.data ?? []);
  return (
    <TabFixedScreen title="Coach" actions={member && <ClearConversationButton member={member} />}>
      <QueryContent query={query}>
        {(members) => member && <CoachChat members={members} member={member} />}
      </QueryContent>
    </TabFixedScreen>
  );
}
