import type { IconName } from '@/components/ui/Icon';
import type { Habit } from '@/domain/habits/habit';

export const HABIT_ICONS: Record<Habit | 'streak', IconName> = {
  sleep: 'moon',
  water: 'water',
  steps: 'footsteps',
  weight: 'scale',
  streak: 'flame',
};
