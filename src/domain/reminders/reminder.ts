import { parseISO } from 'date-fns';

import type { LocalDate, Nudge } from '@/domain/records';

export type NudgeKind = Nudge['kind'];

/** A reminder on this phone. It is neither synced nor exported. */
export interface Reminder {
  id: string;
  memberId: string;
  kind: NudgeKind;
  /** Null for a reminder that repeats every day. */
  date: LocalDate | null;
  /** A local time of day, formatted `HH:mm`. */
  time: string;
}

/** Returns the timestamp of `time` on `date` in the device's current time zone. */
export function computeTriggerTime(date: LocalDate, time: string): number {
  return parseISO(`${date}T${time}`).getTime();
}

/** Returns the route that a nudge of `kind` opens. */
export function getNudgeUrl(kind: NudgeKind, memberId: string): string {
  return kind === 'log' ? `/member/${memberId}/log` : `/member/${memberId}`;
}

export function composeNudgeMessage(kind: NudgeKind, name: string): string {
  return kind === 'log'
    ? `Hi ${name}, how did you sleep, and how are your water and steps today? Send me the numbers when you have a moment.`
    : `Hi ${name}, it’s time for your next checkup. Could you book it this week?`;
}

export const RECEIVED_NUDGE_TEXTS: Record<NudgeKind, { title: string; body: string }> = {
  log: { title: 'A nudge from your family', body: 'Have you logged your sleep, water and steps today?' },
  checkup: { title: 'A nudge from your family', body: 'It may be time to book your next checkup.' },
};
