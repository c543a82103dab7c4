import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getHabitGoal, type Goals } from '@/domain/habits/goals';
import { HABIT_LABELS, HABITS, type HabitLog } from '@/domain/habits/habit';
import type { LocalDate } from '@/domain/records';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { HabitChart } from './HabitChart';
import { getHabitHeadline, HabitHeadline } from './HabitHeadline';
import { habitIcons } from './habitIcons';

interface HabitGridProps {
  memberId: string;
  logs: HabitLog[];
  goals: Goals;
  today: LocalDate;
}

/** The 30-day chart of each habit, two to a row. */
export function HabitGrid({ memberId, logs, goals, today }: HabitGridProps): ReactElement {
  const units = useBodyUnits();
  return (
    <Row gap={spacing.md} align="stretch" isWrapping>
      {HABITS.map((habit) => {
        const headline = getHabitHeadline(habit, logs, units);
        return (
          <PressableCard
            key={habit}
            label={`${HABIT_LABELS[habit]} chart, ${headline.number} ${headline.caption}`}
            onPress={() => router.navigate(`/member/${memberId}/habit/${habit}`)}
            style={styles.cell}
            contentStyle={styles.card}
          >
            <Row gap={6}>
              <Icon name={habitIcons[habit]} fill={dataColors[habit]} size={15} />
              <Text variant="caption" color="secondary">
                {HABIT_LABELS[habit]}
              </Text>
            </Row>
            <HabitHeadline {...headline} variant="value" />
            <HabitChart
              habit={habit}
              logs={logs}
              goal={getHabitGoal(goals, habit)}
              period="month"
              today={today}
              isCompact
            />
          </PressableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { gap: spacing.xs, paddingVertical: spacing.md, justifyContent: 'space-between' },
});
