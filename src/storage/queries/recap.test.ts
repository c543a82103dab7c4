import { createTestDatabase, OWNER } from '@test/database';
import { TODAY } from '@test/dates';
import { buildLogs } from '@test/habits';

import { loadRecap } from './recap';

test('reads a streak that started before the recap window', async () => {
  const dayOffsets = [...Array.from({ length: 40 }, (_, index) => index), 41];
  const database = await createTestDatabase([{ ...OWNER, logs: buildLogs(dayOffsets) }]);

  const recap = await database.read((session) => loadRecap(session, TODAY));

  expect(recap.weeks[0].streakDayCount).toBe(40);
});
