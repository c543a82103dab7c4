import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSegment } from '@/components/ui/ListSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getSegmentPosition } from '@/components/ui/segments';
import { StackListScreen } from '@/components/ui/StackListScreen';
import { formatHabitValue } from '@/domain/habits/bodyUnits';
import { getHabitGoal, resolveGoals } from '@/domain/habits/goals';
import { HABIT_FIELDS, HABIT_LABELS, type Habit, type HabitLog } from '@/domain/habits/habit';
import { getPeriodStart, type ChartPeriod } from '@/domain/habits/series';
import type { LocalDate, Member } from '@/domain/records';
import { formatRelativeDate } from '@/format/dates';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { listLogs } from '@/storage/repositories/dailyLogs';

import { HABIT_ICONS } from './habitIcons';
import { HabitSummaryCard, PERIOD_NAMES } from './HabitSummaryCard';

const PERIOD_OPTIONS: { value: ChartPeriod; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

function listEntriesNewestFirst(logs: HabitLog[], habit: Habit): { date: LocalDate; value: number }[] {
  return logs
    .flatMap((log) => {
      const value = log[HABIT_FIELDS[habit]];
      return value === null ? [] : [{ date: log.date, value }];
    })
    .reverse();
}

export function HabitHistory({ member, habit }: { member: Member; habit: Habit }): ReactElement {
  const today = useToday();
  const units = useBodyUnits();
  const [selectedPeriod, setSelectedPeriod] = useState<ChartPeriod>('month');
  const query = useDatabaseQuery(
    ['habitHistory', member.id, habit, selectedPeriod, today],
    async (session) => {
      const logs = await listLogs(session, member.id, getPeriodStart(selectedPeriod, today), today);
      return { period: selectedPeriod, logs, entries: listEntriesNewestFirst(logs, habit) };
    },
    { keepsPreviousData: true },
  );
  const goal = getHabitGoal(resolveGoals(member, today), habit);
  const openLog = (date: LocalDate): void => router.navigate(`/member/${member.id}/log?date=${date}`);

  return (
    <MemberScreenLoader title={HABIT_LABELS[habit]} query={query}>
      {({ period, logs, entries }) => (
        <StackListScreen
          title={HABIT_LABELS[habit]}
          subtitle={member.name}
          fallbackHref={`/member/${member.id}`}
          actions={<IconButton label="Add a log" icon="add" variant="tinted" onPress={() => openLog(today)} />}
          header={
            <>
              <SegmentedControl
                label="Period"
                options={PERIOD_OPTIONS}
                value={selectedPeriod}
                onChange={setSelectedPeriod}
              />
              {entries.length > 0 && (
                <>
                  <HabitSummaryCard habit={habit} logs={logs} goal={goal} period={period} today={today} />
                  <SectionHeader title="Logged days" />
                </>
              )}
            </>
          }
          data={entries}
          keyExtractor={({ date }) => date}
          renderItem={({ item, index }) => (
            <ListSegment {...getSegmentPosition(index, entries.length)}>
              <ListRow
                title={formatRelativeDate(item.date, today)}
                value={formatHabitValue(habit, item.value, units)}
                onPress={() => openLog(item.date)}
              />
            </ListSegment>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={HABIT_ICONS[habit]}
              title={`No ${habit} logged in the last ${PERIOD_NAMES[period]}`}
              message="Each day that you log appears here."
              action={{ label: 'Log today', onPress: () => openLog(today) }}
            />
          }
        />
      )}
    </MemberScreenLoader>
  );
}
