import { ScoreRing } from '@/components/charts/ScoreRing';
import { HABIT_ICONS } from '@/components/habits/habitIcons';
import { formatPartLabel, formatPartPoints } from '@/components/habits/vitalityText';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { composeAdvice } from '@/domain/habits/advice';
import { formatHabitValue, type BodyUnits } from '@/domain/habits/bodyUnits';
import { HABIT_LABELS } from '@/domain/habits/habit';
import type { HabitResult, MemberWeek, Recap } from '@/domain/recap/recap';
import { formatCount, formatList, formatPossessive } from '@/format/text';
import { dataColors } from '@/theme/colors';

import { LoggedDays } from './LoggedDays';
import type { RecapPageContent } from './RecapPage';
import { RecapRow } from './RecapRow';

function describeScoreChange(scoreChange: number | null): string {
  if (scoreChange === null) return 'A fresh start';
  if (scoreChange === 0) return 'Holding steady';
  return `${scoreChange > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(scoreChange), 'point')}`;
}

function buildScorePage({ weeks, averageScoreChange }: Recap): RecapPageContent {
  const subject = weeks.length > 1 ? 'The average change in the family’s scores' : 'The change in the score';
  return {
    overline: 'Vitality',
    title: describeScoreChange(averageScoreChange),
    message:
      averageScoreChange === null
        ? 'Keep logging, and next week will show what changed.'
        : `${subject} since a week ago.`,
    icon: 'pulse',
    color: dataColors.normal,
    body: (
      <ListGroup>
        {weeks.map(({ member, vitality, scoreChange }) => (
          <ListRow
            key={member.id}
            leading={<Avatar member={member} size={40} />}
            title={member.name}
            subtitle={scoreChange === null ? 'No score a week ago' : describeScoreChange(scoreChange)}
            trailing={<ScoreRing score={vitality.score} size={46} />}
          />
        ))}
      </ListGroup>
    ),
  };
}

function buildBestHabitPage({ habit, goalRatio, entries }: HabitResult, units: BodyUnits): RecapPageContent {
  return {
    overline: 'Best habit',
    title: HABIT_LABELS[habit],
    message: `It earned ${Math.round(goalRatio * 100)}% of its possible points this week.`,
    icon: HABIT_ICONS[habit],
    color: dataColors[habit],
    body: (
      <ListGroup>
        {entries.map((entry) => (
          <RecapRow
            key={entry.member.id}
            member={entry.member}
            value={`${formatHabitValue(habit, entry.average, units)} avg`}
          >
            <ProgressBar
              label={`${formatPossessive(entry.member.name)} goal`}
              fraction={entry.goalRatio}
              color={dataColors[habit]}
            />
          </RecapRow>
        ))}
      </ListGroup>
    ),
  };
}

function buildStreakPage(weeks: MemberWeek[]): RecapPageContent {
  const longestStreak = Math.max(...weeks.map(({ streakDayCount }) => streakDayCount));
  const names = weeks.filter(({ streakDayCount }) => streakDayCount === longestStreak).map(({ member }) => member.name);
  const hasStreak = longestStreak > 1;
  return {
    overline: 'Streaks',
    title: hasStreak ? `${formatCount(longestStreak, 'day')} in a row` : 'Start a streak',
    message: hasStreak ? `Well done, ${formatList(names)}.` : 'Logging on two days in a row begins to earn points.',
    icon: HABIT_ICONS.streak,
    color: dataColors.streak,
    body: (
      <ListGroup>
        {weeks.map(({ member, streakDayCount, days }) => (
          <RecapRow
            key={member.id}
            member={member}
            value={streakDayCount === 0 ? 'No streak' : formatCount(streakDayCount, 'day')}
          >
            <LoggedDays days={days} />
          </RecapRow>
        ))}
      </ListGroup>
    ),
  };
}

function buildSuggestionPage(suggestion: Recap['suggestion'], units: BodyUnits): RecapPageContent {
  const header = { overline: 'One thing to try', icon: 'bulb', color: dataColors.weight } as const;
  if (!suggestion)
    return { ...header, title: 'Keep it up', message: 'The same routine will do for next week.', body: null };
  const { week, part } = suggestion;
  return {
    ...header,
    title: `For ${week.member.name}`,
    message: composeAdvice(week.vitality, week.latestMarkers, units),
    body: (
      <ListGroup>
        <RecapRow member={week.member} value={`${HABIT_LABELS[part.name]}, ${formatPartPoints(part)} points`}>
          <ProgressBar label={formatPartLabel(part)} fraction={part.goalRatio} color={dataColors[part.name]} />
        </RecapRow>
      </ListGroup>
    ),
  };
}

export function buildRecapPages(recap: Recap, units: BodyUnits): [RecapPageContent, ...RecapPageContent[]] {
  return [
    buildScorePage(recap),
    ...(recap.bestHabit ? [buildBestHabitPage(recap.bestHabit, units)] : []),
    buildStreakPage(recap.weeks),
    buildSuggestionPage(recap.suggestion, units),
  ];
}
