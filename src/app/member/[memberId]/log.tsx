import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DailyLog } from '@/components/habits/DailyLog';
import { dailyLogSchema } from '@/domain/records';

export default function DailyLogRoute(): ReactElement {
  const { memberId, date } = useLocalSearchParams<{ memberId: string; date?: string }>();
  return <DailyLog key={memberId} memberId={memberId} initialDate={dailyLogSchema.shape.date.safeParse(date).data} />;
}
