import type { ReactElement } from 'react';

import { UNIT_LABELS } from '@/components/settings/unitLabels';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { spacing } from '@/theme/metrics';

const UNIT_SETTINGS = [
  { key: 'weightUnit', label: 'Weight', units: ['kg', 'lb'] },
  { key: 'volumeUnit', label: 'Water', units: ['ml', 'floz'] },
  { key: 'heightUnit', label: 'Height', units: ['cm', 'ftin'] },
] as const;

export default function UnitsRoute(): ReactElement {
  const preferences = usePreferences();
  return (
    <StackScreen title="Units" fallbackHref="/settings">
      <Card style={{ gap: spacing.lg }}>
        {UNIT_SETTINGS.map(({ key, label, units }) => (
          <SegmentedControl
            key={key}
            label={label}
            isLabelVisible
            options={units.map((value) => ({ value, label: UNIT_LABELS[value] }))}
            value={preferences[key]}
            onChange={(unit) => updatePreferences({ [key]: unit })}
          />
        ))}
      </Card>
      <Banner
        tone="neutral"
        message="These apply to everyone on this phone. Lab results keep the unit printed on the report."
      />
    </StackScreen>
  );
}
