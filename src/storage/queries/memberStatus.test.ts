import { createTestDatabase, OWNER } from '@test/database';
import { TODAY } from '@test/dates';
import { buildLogs } from '@test/habits';

import { loadFamilyStatus } from './memberStatus';

const GLUCOSE = { code: 'glucose_fasting', name: 'Glucose', unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };
const SEVERE_GLUCOSE = { ...GLUCOSE, value: 7 };
const MODERATE_LDL = { code: 'ldl', name: 'LDL', value: 3.9, unit: 'mmol/L', refHigh: 3.4 };
const CRITICAL_POTASSIUM = { code: 'potassium', name: 'Potassium', value: 7, unit: 'mmol/L' };

async function loadStatuses(...members) {
  const database = await createTestDatabase(members.map((member) => ({ ...OWNER, ...member })));
  return database.read((session) => loadFamilyStatus(session, TODAY));
}

function buildReport(...markers) {
  return { reportDate: TODAY, markers };
}

test('orders members by urgency and then by the number of results to check', async () => {
  const statuses = await loadStatuses(
    { name: 'None' },
    { name: 'One moderate', reports: [buildReport(MODERATE_LDL)] },
    { name: 'Two moderate', reports: [buildReport(MODERATE_LDL, { ...GLUCOSE, value: 6.6 })] },
    { name: 'Severe', reports: [buildReport(SEVERE_GLUCOSE)] },
    { name: 'Critical', reports: [buildReport(CRITICAL_POTASSIUM)] },
  );

  expect(statuses.map(({ member }) => member.name)).toEqual([
    'Critical',
    'Severe',
    'Two moderate',
    'One moderate',
    'None',
  ]);
});

test('counts two reports with the same date as one', async () => {
  const [{ attention }] = await loadStatuses({ reports: [buildReport(SEVERE_GLUCOSE), buildReport(MODERATE_LDL)] });

  expect(attention.markers).toHaveLength(2);
});

test('counts a home reading beside the latest lab report', async () => {
  const reading = {
    ...buildReport({ code: 'systolic_bp', name: 'Systolic', value: 150, unit: 'mmHg' }),
    kind: 'home_reading',
  };

  const [{ attention }] = await loadStatuses({
    reports: [{ reportDate: '2026-06-01', markers: [MODERATE_LDL] }, reading],
  });

  expect(attention.markers.map(({ code }) => code)).toEqual(['systolic_bp', 'ldl']);
});

test('reads a full streak that ends yesterday', async () => {
  const [{ vitality }] = await loadStatuses({ logs: buildLogs([1, 2, 3, 4, 5, 6, 7]) });

  expect(vitality.streakDayCount).toBe(7);
});

test('finds the latest weight outside the score window', async () => {
  const [{ latestWeight }] = await loadStatuses({ logs: [...buildLogs([0]), ...buildLogs([40], { weightKg: 70 })] });

  expect(latestWeight).toEqual({ weightKg: 70, date: '2026-11-30' });
});
