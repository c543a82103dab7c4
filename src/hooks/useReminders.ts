import type { UseQueryResult } from '@tanstack/react-query';

import type { Reminder } from '@/domain/reminders/reminder';
import { listReminders } from '@/storage/repositories/reminders';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useReminders(): UseQueryResult<Reminder[]> {
  const today = useToday();
  return useDatabaseQuery(['reminders', today], (session) => listReminders(session, today));
}
