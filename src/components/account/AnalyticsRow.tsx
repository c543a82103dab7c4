import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { updatePreferences, usePreferences } from '@/stores/preferences';

export function AnalyticsRow(): ReactElement {
  const isEnabled = usePreferences((preferences) => preferences.analyticsInstallId !== null);
  return (
    <SwitchRow
      icon="stats-chart-outline"
      title="Share anonymous usage"
      subtitle="Which features get used. Never health data, your name or your account."
      value={isEnabled}
      onChange={(value) => updatePreferences({ analyticsInstallId: value ? randomUUID() : null })}
    />
  );
}
