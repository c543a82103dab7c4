import { formatList } from '@/format/text';

import { shiftDate } from '@/domain/dates';
import type { LocalDate, Member } from '@/domain/records';
import { computeTriggerTime, getNudgeUrl, type NudgeKind, type Reminder } from './reminder';

/** iOS keeps 64 scheduled notifications for an app and silently discards the rest. */
export const MAX_NOTIFICATION_COUNT = 64;
/** A repeating trigger cannot skip a logged day, so a daily reminder is scheduled as this many single days. */
export const DAILY_HORIZON_DAY_COUNT = 30;
const CHECKUP_REMINDER_TIME = '09:00';

/** The text never contains a health value, because it is shown on the lock screen. */
interface PlannedNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  triggerTime: number;
}

type PlanMember = Pick<Member, 'id' | 'name' | 'nextCheckupDate'> & { isLoggedToday: boolean };

export interface PlanInput {
  members: PlanMember[];
  reminders: Reminder[];
}

interface Occurrence {
  member: PlanMember;
  kind: NudgeKind;
  date: LocalDate;
  time: string;
  isDaily: boolean;
}

function listOccurrences(member: PlanMember, reminders: Reminder[], today: LocalDate): Occurrence[] {
  const dailyDates = Array.from({ length: DAILY_HORIZON_DAY_COUNT }, (_, index) => shiftDate(today, index));
  const occurrences = reminders
    .filter(({ memberId }) => memberId === member.id)
    .flatMap(({ kind, date: singleDate, time }) =>
      (singleDate ? [singleDate] : dailyDates).map((date) => ({ member, kind, date, time, isDaily: !singleDate })),
    );
  if (member.nextCheckupDate) {
    occurrences.push({
      member,
      kind: 'checkup',
      date: member.nextCheckupDate,
      time: CHECKUP_REMINDER_TIME,
      isDaily: false,
    });
  }
  return occurrences.filter(({ kind, date }) =>
    kind === 'log' && member.isLoggedToday ? date > today : date >= today,
  );
}

function createNotification({ member, kind, date, time }: Occurrence, members: PlanMember[]): PlannedNotification {
  const names = formatList(members.map(({ name }) => name));
  const triggerTime = computeTriggerTime(date, time);
  return {
    id: [kind, triggerTime, ...members.map(({ id }) => id)].join(':'),
    title: kind === 'log' ? `Daily log for ${names}` : `Checkup for ${names}`,
    body: kind === 'log' ? 'Add today’s sleep, water and steps.' : 'It’s time for the next checkup.',
    url: members.length === 1 ? getNudgeUrl(kind, member.id) : '/',
    triggerTime,
  };
}

/**
 * Returns the notifications from the start of `today` on. Reminders of one kind at one time become one notification.
 * Over the limit, daily reminders give way to single ones, and later dates to earlier ones.
 */
export function planNotifications({ members, reminders }: PlanInput, today: LocalDate): PlannedNotification[] {
  const occurrences = members
    .flatMap((member) => listOccurrences(member, reminders, today))
    .sort((first, second) => Number(first.isDaily) - Number(second.isDaily) || first.date.localeCompare(second.date));

  const groups = new Map<string, { occurrence: Occurrence; members: Set<PlanMember> }>();
  for (const occurrence of occurrences) {
    const key = `${occurrence.kind} ${occurrence.date} ${occurrence.time}`;
    const group = groups.get(key) ?? { occurrence, members: new Set() };
    group.members.add(occurrence.member);
    groups.set(key, group);
  }

  return [...groups.values()]
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((group) => createNotification(group.occurrence, [...group.members]));
}
