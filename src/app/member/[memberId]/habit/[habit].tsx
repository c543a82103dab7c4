import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { HabitHistory } from '@/components/habits/HabitHistory';
import { HABIT_LABELS, HABITS } from '@/domain/habits/habit';
import { useMember } from '@/hooks/useMembers';

export default function HabitRoute(): ReactElement {
  const params = useLocalSearchParams<{ memberId: string; habit: string }>();
  const query = useMember(params.memberId);
  const habit = HABITS.find((name) => name === params.habit);
  if (!habit) return <Redirect href={`/member/${params.memberId}`} />;
  return (
    <MemberScreenLoader title={HABIT_LABELS[habit]} query={query}>
      {(member) => <HabitHistory key={`${member.id}/${habit}`} member={member} habit={habit} />}
    </MemberScreenLoader>
  );
}
