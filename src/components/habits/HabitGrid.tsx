import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getHabitGoal, type Goals } from '@/domain/habits/goals';
import { HABIT_LABELS, HABITS, type Habit, type HabitLog } from '@/domain/habits/habit';
import type { LocalDate } from '@/domain/records';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { HabitChart } from './HabitChart';
import { getHabitHeadline, HabitHeadline } from './HabitHeadline';
import { HABIT_ICONS } from './habitIcons';

interface HabitGridProps {
  memberId: string;
  logs: HabitLog[];
  goals: Goals;
  today: LocalDate;
}

function HabitCard({ habit, memberId, logs, goals, today }: HabitGridProps & { habit: Habit }): ReactElement {
  const headline = getHabitHeadline(habit, logs, useBodyUnits());
  return (
    <PressableCard
      label={`${HABIT_LABELS[habit]} chart, ${headline ? `${headline.number} ${headline.caption}` : 'not logged'}`}
      onPress={() => router.navigate(`/member/${memberId}/habit/${habit}`)}
      style={styles.cell}
      contentStyle={styles.card}
    >
      <Row gap={6}>
        <Icon name={HABIT_ICONS[habit]} fill={dataColors[habit]} size={15} />
        <Text variant="caption" color="secondary">
          {HABIT_LABELS[habit]}
        </Text>
      </Row>
      {headline ? (
        <>
          <HabitHeadline {...headline} variant="value" />
          <View style={styles.chart}>
            <HabitChart
              habit={habit}
              logs={logs}
              goal={getHabitGoal(goals, habit)}
              period="month"
              today={today}
              isCompact
            />
            <Divider />
          </View>
        </>
      ) : (
        <Text variant="bodyStrong" color="secondary">
          Not logged
        </Text>
      )}
    </PressableCard>
  );
}

/** The 30-day chart of each habit, two to a row. */
export function HabitGrid(props: HabitGridProps): ReactElement {
  return (
    <Row gap={spacing.md} align="stretch" isWrapping>
      {HABITS.map((habit) => (
        <HabitCard key={habit} habit={habit} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { gap: spacing.xs, padding: spacing.md },
  chart: { marginTop: 'auto' },
});
