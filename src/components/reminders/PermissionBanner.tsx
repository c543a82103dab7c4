import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/platform/ServicesContext';

export function PermissionBanner({
  message = 'Labkin can’t remind you until you allow notifications in your phone’s settings.',
}: {
  message?: string;
}): ReactElement {
  const { notifications } = useServices();
  return (
    <Banner
      tone="mild"
      icon="notifications-off"
      title="Notifications are off"
      message={message}
      actions={[{ label: 'Open settings', onPress: () => notifications.openSettings() }]}
    />
  );
}
