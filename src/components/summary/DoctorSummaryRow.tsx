import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function DoctorSummaryRow({ memberId }: { memberId: string }): ReactElement {
  return (
    <ListRow
      icon="document-text-outline"
      title="Summary for the doctor"
      subtitle="Results, habits and questions as a PDF"
      onPress={() => router.navigate(`/member/${memberId}/summary`)}
    />
  );
}
