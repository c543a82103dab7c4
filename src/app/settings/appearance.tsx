import type { ReactElement } from 'react';

import { ThemePreview } from '@/components/settings/ThemePreview';
import { Card } from '@/components/ui/Card';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { capitalizeFirst } from '@/format/text';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { accentNames, createColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const MODE_OPTIONS = (['light', 'dark', 'system'] as const).map((value) => ({ value, label: capitalizeFirst(value) }));

export default function AppearanceRoute(): ReactElement {
  const preferences = usePreferences();
  const { scheme } = useTheme();
  const accentOptions = accentNames.map((value) => ({
    value,
    label: capitalizeFirst(value),
    color: createColors(scheme, value).accent,
  }));

  return (
    <StackScreen title="Appearance" fallbackHref="/settings">
      <ThemePreview />
      <Card style={{ gap: spacing.lg }}>
        <SegmentedControl
          label="Mode"
          isLabelVisible
          options={MODE_OPTIONS}
          value={preferences.appearanceMode}
          onChange={(appearanceMode) => updatePreferences({ appearanceMode })}
        />
        <ColorSwatches
          label="Accent colour"
          options={accentOptions}
          value={preferences.accent}
          onChange={(accent) => updatePreferences({ accent })}
          hint="Grades and charts keep their own colours."
        />
      </Card>
    </StackScreen>
  );
}
