import { startOfTomorrow } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
    onChange();
  }
  checkDate();
  // Timers do not run in the background, and the time zone can change there.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local date, which updates at midnight and on returning to the app. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChange, () => toLocalDate(new Date()));
}
