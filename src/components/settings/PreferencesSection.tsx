import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { computeTriggerTime } from '@/domain/reminders/reminder';
import { formatTime } from '@/format/dates';
import { capitalizeFirst } from '@/format/text';
import { useReminders } from '@/hooks/useReminders';
import { useToday } from '@/hooks/useToday';
import { usePreferences } from '@/stores/preferences';

import { UNIT_LABELS } from './unitLabels';

export function PreferencesSection(): ReactElement {
  const today = useToday();
  const { appearanceMode, accent, weightUnit, volumeUnit, heightUnit } = usePreferences();
  const dailyReminder = useReminders().data?.find(({ date }) => date === null);

  return (
    <>
      <SectionHeader title="Preferences" />
      <ListGroup>
        <ListRow
          icon="color-palette-outline"
          title="Appearance"
          subtitle={[appearanceMode, accent].map(capitalizeFirst).join(' · ')}
          onPress={() => router.navigate('/settings/appearance')}
        />
        <ListRow
          icon="scale-outline"
          title="Units"
          subtitle={[weightUnit, volumeUnit, heightUnit].map((unit) => UNIT_LABELS[unit]).join(' · ')}
          onPress={() => router.navigate('/settings/units')}
        />
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          subtitle={
            dailyReminder
              ? `Every day at ${formatTime(computeTriggerTime(today, dailyReminder.time))}`
              : 'No daily reminder'
          }
          onPress={() => router.navigate('/settings/reminders')}
        />
      </ListGroup>
    </>
  );
}
