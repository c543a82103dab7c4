import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { createBackup } from '@/storage/backup/createBackup';
import { hasFinalTombstone, listFinalIds } from '@/storage/records/tables';
import { countUnsyncedChanges, listChanges } from '@/sync/outbox';
import type { Change } from '@/sync/protocol';
import { resolveHeldDeletions } from '@/sync/restoredRecords';
import { runSync } from '@/sync/runSync';
import { OWNER } from '@test/database';
import { readRecords } from '@test/records';

import { createAccount, createSyncClient, type SyncClient } from './client';
import { EDITS, MARKERS } from './edits';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const STEP_COUNT = 40;
const DAY_MS = 86_400_000;

const REPORTS = [{ reportDate: '2026-02-01', markers: MARKERS }];
const FAMILY = [
  { ...OWNER, reports: REPORTS },
  { ...OWNER, name: 'Mum', relation: 'parent', reports: REPORTS },
] as const;

const stepArbitrary = fc.record({
  clientIndex: fc.nat(2),
  editName: fc.constantFrom(...Object.keys(EDITS)),
  index: fc.nat(1000),
  value: fc.nat(10_000),
  clockErrorMs: fc.constantFrom(0, 0, 0, 0, -400 * DAY_MS, -60_000, 60_000, 400 * DAY_MS),
  network: fc.constantFrom('offline', 'offline', 'offline', 'online', 'lostResponse', 'editDuringRequest'),
});

/** Returns the contents that a record may end with: the latest write, any of several tied ones, or undefined. */
function listAcceptableOutcomes(writes: Change[], id: string) {
  const deletedIds = new Set(
    writes.filter(({ type, payload }) => hasFinalTombstone(type) && !payload).map(({ id }) => id),
  );
  const versions = writes.filter((write) => write.id === id);
  const latestTime = Math.max(...versions.map(({ updatedAt }) => updatedAt));
  return versions
    .filter(({ updatedAt }) => updatedAt === latestTime)
    .map(({ type, payload }) =>
      !payload || listFinalIds(type, payload).some((id) => deletedIds.has(id)) ? undefined : payload,
    );
}

async function runScenario(seed: number) {
  const credentials = await createAccount();
  const clients = [
    await createSyncClient(credentials, [...FAMILY]),
    await createSyncClient(credentials),
    await createSyncClient(credentials),
  ];
  const writes: Change[] = [];
  const backups = [await clients[0].database.read((session) => createBackup(session, new Date()))];
  const recordWrites = async ({ database }: SyncClient) => writes.push(...(await database.read(listChanges)));

  async function syncClient(client: SyncClient, keepsRestored: boolean) {
    while (await runSync(client)) {
      await client.database.write((transaction) => resolveHeldDeletions(transaction, keepsRestored));
      await recordWrites(client);
    }
  }

  await recordWrites(clients[0]);
  for (const client of clients) await runSync(client);

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const client = clients[step.clientIndex];
    const { device, database } = client;
    const sendRequest = device.fetch;
    const applyEdit = async () => {
      await database.write((transaction) => EDITS[step.editName](transaction, { ...step, backups }));
      await recordWrites(client);
    };
    device.clockErrorMs = step.clockErrorMs;
    if (step.network !== 'editDuringRequest') await applyEdit();
    if (step.network === 'offline') continue;
    device.fetch = async (request) => {
      device.fetch = sendRequest;
      const response = await sendRequest(request);
      if (step.network === 'lostResponse') throw new TypeError('Network request failed');
      if (step.network === 'editDuringRequest') await applyEdit();
      return response;
    };
    if (step.network === 'lostResponse') await expect(runSync(client)).rejects.toThrow('unreachable');
    else await syncClient(client, step.index % 2 === 0);
  }

  for (const client of [...clients, ...clients]) await syncClient(client, false);
  return { clients, writes };
}

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`three phones converge on the winning write of every record, seed ${seed}`, async () => {
    const { clients, writes } = await runScenario(seed);

    const records = await readRecords(clients[0].database);
    for (const { database } of clients) {
      expect(await readRecords(database)).toEqual(records);
      expect(await database.read(countUnsyncedChanges)).toBe(0);
    }
    for (const id of new Set([...writes.map((write) => write.id), ...Object.keys(records)])) {
      expect(listAcceptableOutcomes(writes, id)).toContainEqual(records[id]);
    }
  });
}
