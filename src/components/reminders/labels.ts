import type { LocalDate } from '@/domain/records';
import { computeTriggerTime, type NudgeKind } from '@/domain/reminders/reminder';
import { formatRelativeDate, formatTime } from '@/format/dates';

export const NUDGE_KIND_LABELS: Record<NudgeKind, string> = { log: 'Daily log', checkup: 'Checkup' };

export function formatReminderTime(date: LocalDate, time: string, today: LocalDate): string {
  return `${formatRelativeDate(date, today)} at ${formatTime(computeTriggerTime(date, time))}`;
}
