import type { ReactElement } from 'react';

import { DailyChart } from '@/components/charts/DailyChart';
import { formatHabitNumber, formatHabitValue } from '@/domain/habits/bodyUnits';
import { HABIT_LABELS, type Habit, type HabitLog } from '@/domain/habits/habit';
import { buildHabitSeries, type ChartPeriod } from '@/domain/habits/series';
import type { LocalDate } from '@/domain/records';
import { formatShortDayMonth, formatShortMonth, formatShortMonthYear, formatWeekday } from '@/format/dates';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { dataColors } from '@/theme/colors';

const PERIOD_FORMATTERS = {
  week: { formatDate: formatShortDayMonth, formatAxisDate: formatWeekday },
  month: { formatDate: formatShortDayMonth, formatAxisDate: formatShortDayMonth },
  year: { formatDate: formatShortMonthYear, formatAxisDate: formatShortMonth },
};

export interface HabitChartProps {
  habit: Habit;
  logs: HabitLog[];
  goal: number | null;
  period: ChartPeriod;
  today: LocalDate;
  isCompact?: boolean;
}

export function HabitChart({ habit, logs, goal, period, today, isCompact }: HabitChartProps): ReactElement {
  const units = useBodyUnits();
  return (
    <DailyChart
      {...PERIOD_FORMATTERS[period]}
      label={`${HABIT_LABELS[habit]} by ${period === 'year' ? 'month' : 'day'}`}
      kind={habit === 'weight' ? 'line' : 'bar'}
      points={buildHabitSeries(logs, habit, period, today)}
      color={dataColors[habit]}
      goal={goal}
      formatValue={(value) => formatHabitValue(habit, value, units)}
      formatAxisValue={(value) => formatHabitNumber(habit, value, units)}
      isCompact={isCompact}
    />
  );
}
