import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Row';
import { selectMember } from '@/stores/selectedMember';

export function DashboardActions({
  memberId,
  isLoggedToday,
}: {
  memberId: string;
  isLoggedToday: boolean;
}): ReactElement {
  function openCoach(): void {
    selectMember(memberId);
    router.dismissTo('/coach');
  }

  return (
    <Row>
      <ActionTile
        label="Log today"
        icon={isLoggedToday ? 'checkmark-circle' : 'add-circle'}
        isPrimary={!isLoggedToday}
        onPress={() => router.navigate(`/member/${memberId}/log`)}
      />
      <ActionTile
        label="Scan report"
        icon="scan"
        onPress={() => router.navigate({ pathname: '/scan', params: { memberId } })}
      />
      <ActionTile label="Ask coach" icon="chatbubble-ellipses" onPress={openCoach} />
    </Row>
  );
}
