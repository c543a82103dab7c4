import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatHabitNumber, getHabitUnit, type BodyUnits } from '@/domain/habits/bodyUnits';
import { computeHabitAverage, listHabitValues, type Habit, type HabitLog } from '@/domain/habits/habit';
import { spacing } from '@/theme/metrics';

interface Headline {
  number: string;
  caption: string;
}

/** Summarises `logs` (oldest first) as the latest weight, or as the average of any other habit. */
export function getHabitHeadline(habit: Habit, logs: HabitLog[], units: BodyUnits): Headline | null {
  const value = habit === 'weight' ? (listHabitValues(logs, habit).at(-1) ?? null) : computeHabitAverage(logs, habit);
  if (value === null) return null;
  const { symbol } = getHabitUnit(habit, units);
  return {
    number: formatHabitNumber(habit, value, units),
    caption: habit === 'weight' ? symbol : `${symbol} avg`.trim(),
  };
}

export function HabitHeadline({ number, caption, variant }: Headline & { variant: 'value' | 'title' }): ReactElement {
  return (
    <Row gap={spacing.xs} align="baseline" isWrapping>
      <Text variant={variant}>{number}</Text>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </Row>
  );
}
