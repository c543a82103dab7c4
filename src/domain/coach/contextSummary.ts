import { formatSigned } from '@/format/numbers';
import { formatCount, formatList } from '@/format/text';

import { HABIT_FIELDS, HABITS } from '@/domain/habits/habit';
import type { Relation } from '@/domain/records';
import type { CoachRequest } from './coachRequest';

const RELATION_LABELS: Record<Relation, string> = {
  self: 'You',
  parent: 'Parent',
  partner: 'Partner',
  child: 'Child',
  other: 'Relative',
};

/** Returns the lines of the context chip. It reads only `request`, so it cannot differ from what is sent. */
export function summarizeRequest(request: CoachRequest): string {
  const { member, markers, habits, vitalityScore, biologicalAgeDeltaYears, history } = request;
  const loggedHabits = HABITS.filter((name) =>
    habits.some(
      ({ habit, average, previousAverage }) => habit === HABIT_FIELDS[name] && (average ?? previousAverage) !== null,
    ),
  );
  const markerDetails = [
    'range',
    'grade',
    'date',
    ...(markers.some(({ previous }) => previous) ? ['previous value'] : []),
  ];
  return [
    `${RELATION_LABELS[member.relation]} · ${member.ageYears} · ${member.sex === 'f' ? 'female' : 'male'} · no name`,
    markers.map(({ label, value }) => `${label} ${value}`).join(' · '),
    markers.length > 0 && `With ${formatList(markerDetails)}`,
    loggedHabits.length > 0 ? `7-day ${formatList([...loggedHabits, 'trend', 'goals'])}` : 'Daily goals',
    vitalityScore !== null && `Vitality Score ${vitalityScore}`,
    biologicalAgeDeltaYears !== null && `Biological age ${formatSigned(biologicalAgeDeltaYears)} years`,
    history.length > 0 && formatCount(history.length, 'earlier message'),
  ]
    .filter(Boolean)
    .join('\n');
}
