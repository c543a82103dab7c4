import { shiftDate } from '@/domain/dates';
import { TODAY } from '@test/dates';
import { DAILY_HORIZON_DAY_COUNT, MAX_NOTIFICATION_COUNT, planNotifications } from './notificationPlan';

const maya = { id: 'maya', name: 'Maya', nextCheckupDate: null, isLoggedToday: false };
const dad = { ...maya, id: 'dad', name: 'Dad' };

function buildReminder(fields = {}) {
  return { id: 'reminder', memberId: 'dad', kind: 'log', date: null, time: '20:00', ...fields };
}

function createPlan(members, reminders = []) {
  return planNotifications({ members, reminders }, TODAY);
}

test('plans a single log reminder at its local time, opening the daily log', () => {
  expect(createPlan([dad], [buildReminder({ date: '2027-01-10', time: '08:30' })])).toMatchObject([
    { title: 'Daily log for Dad', url: '/member/dad/log', triggerTime: new Date(2027, 0, 10, 8, 30).getTime() },
  ]);
});

test('plans a checkup for its morning, opening the dashboard', () => {
  expect(createPlan([{ ...dad, nextCheckupDate: '2027-07-09' }])).toMatchObject([
    { title: 'Checkup for Dad', url: '/member/dad', triggerTime: new Date(2027, 6, 9, 9).getTime() },
  ]);
});

test('omits an overdue checkup', () => {
  expect(createPlan([{ ...dad, nextCheckupDate: '2027-01-08' }])).toEqual([]);
});

test('plans a daily reminder for each day of the horizon', () => {
  expect(createPlan([dad], [buildReminder()])).toHaveLength(DAILY_HORIZON_DAY_COUNT);
});

test('starts a daily reminder tomorrow when today is logged', () => {
  const [first] = createPlan([{ ...dad, isLoggedToday: true }], [buildReminder()]);

  expect(first.triggerTime).toBe(new Date(2027, 0, 10, 20).getTime());
});

test('keeps a checkup reminder on a logged day', () => {
  expect(createPlan([{ ...dad, isLoggedToday: true, nextCheckupDate: TODAY }])).toHaveLength(1);
});

test('joins the members of a daily reminder in one notification that opens the overview', () => {
  const [first] = createPlan([maya, dad], [buildReminder({ memberId: 'maya' }), buildReminder()]);

  expect(first).toMatchObject({ title: 'Daily log for Maya and Dad', url: '/' });
});

test('names only the members who have not logged today', () => {
  const members = [{ ...maya, isLoggedToday: true }, dad];

  expect(createPlan(members, [buildReminder({ memberId: 'maya' }), buildReminder()])[0].title).toBe(
    'Daily log for Dad',
  );
});

test('merges a single reminder with the daily one at the same time', () => {
  expect(createPlan([dad], [buildReminder(), buildReminder({ date: TODAY })])).toEqual(
    createPlan([dad], [buildReminder()]),
  );
});

describe('with more reminders than iOS allows', () => {
  const members = Array.from({ length: 40 }, (_, index) => ({
    ...dad,
    id: `member-${index}`,
    nextCheckupDate: shiftDate(TODAY, 100 + index),
  }));
  const plan = createPlan(members, [buildReminder({ memberId: 'member-0' })]);

  test('stays within the limit', () => {
    expect(plan).toHaveLength(MAX_NOTIFICATION_COUNT);
  });

  test('keeps every checkup', () => {
    expect(plan.filter(({ title }) => title.startsWith('Checkup'))).toHaveLength(40);
  });
});
