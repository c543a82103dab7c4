import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatHabitNumber } from '@/domain/habits/bodyUnits';
import { listHabitValues } from '@/domain/habits/habit';
import type { ChartPeriod } from '@/domain/habits/series';
import { formatCount } from '@/format/text';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { spacing } from '@/theme/metrics';

import { HabitChart, type HabitChartProps } from './HabitChart';
import { getHabitHeadline, HabitHeadline } from './HabitHeadline';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

export const PERIOD_NAMES: Record<ChartPeriod, string> = { week: '7 days', month: '30 days', year: '12 months' };

/** The large chart of a period in which the habit has at least one value. */
export function HabitSummaryCard(props: HabitChartProps): ReactElement {
  const { habit, logs, goal, period } = props;
  const units = useBodyUnits();
  const hasTwoColumns = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const values = listHabitValues(logs, habit);
  const headline = getHabitHeadline(habit, logs, units);
  const statistics = [
    { label: 'Logged', text: formatCount(values.length, 'day') },
    { label: 'Lowest', text: formatHabitNumber(habit, Math.min(...values), units) },
    { label: 'Highest', text: formatHabitNumber(habit, Math.max(...values), units) },
    ...(goal === null ? [] : [{ label: 'Goal', text: formatHabitNumber(habit, goal, units) }]),
  ];
  return (
    <Card>
      <Column gap={0}>
        <Text variant="overline" color="secondary">
          {habit === 'weight' ? 'Latest' : `Last ${PERIOD_NAMES[period]}`}
        </Text>
        {headline && <HabitHeadline {...headline} variant="title" />}
        <HabitChart key={period} {...props} />
      </Column>
      <Divider />
      <Row gap={spacing.md} justify="space-between" isWrapping>
        {statistics.map(({ label, text }) => (
          <Column key={label} gap={0} accessible style={hasTwoColumns && styles.halfWidth}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{text}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ halfWidth: { width: '46%' } });
