import { eq } from 'drizzle-orm';

import { TIMEOUTS_MS, type Api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { getNudgeUrl, RECEIVED_NUDGE_TEXTS } from '@/domain/reminders/reminder';
import type { Runtime } from '@/runtime';
import type { Database } from '@/storage/database';
import { updateRecord } from '@/storage/records/changes';
import { eraseRows, selectRows } from '@/storage/records/rows';
import { listReceivedNudges } from '@/storage/repositories/nudges';
import { nudges } from '@/storage/schema/records';

/** Posts the queued nudges. The download that follows replaces each with the server's record. */
export async function sendQueuedNudges(database: Database, api: Api): Promise<void> {
  const options = { timeoutMs: TIMEOUTS_MS.sync, authentication: 'required' } as const;
  const rows = await database.read((session) => selectRows(session, 'nudge', eq(nudges.remoteVersion, 0)));
  for (const { id, memberId, fromMemberId, kind, createdAt } of rows) {
    const body = { id, memberId, fromMemberId, kind, createdAt };
    try {
      await api.sendRequest(options, (client) => client.POST('/nudges', { body }));
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient || error.status === 401) throw error;
      // The member was unlinked, or another phone has just sent the same nudge.
      await database.write((transaction) => eraseRows(transaction, 'nudge', [id]));
    }
  }
}

/** Shows a notification for each nudge that arrives, and tells the sender. Returns the function that stops it. */
export function startNudgeDelivery({ database, services: { notifications } }: Runtime): () => void {
  async function deliverNudges(): Promise<void> {
    const newNudges = await database.write(async (transaction) => {
      const rows = (await listReceivedNudges(transaction)).filter(({ deliveredAt }) => deliveredAt === null);
      for (const { id } of rows) await updateRecord(transaction, 'nudge', id, { deliveredAt: transaction.now });
      return rows;
    });
    if (newNudges.length === 0 || !(await notifications.hasPermission())) return;
    for (const { id, kind, memberId } of newNudges) {
      const url = getNudgeUrl(kind, memberId);
      await notifications.scheduleNotification({ id, ...RECEIVED_NUDGE_TEXTS[kind], url, triggerTime: null });
    }
  }

  void deliverNudges();
  return database.subscribe((tableNames) => {
    if (tableNames.has('nudges') || tableNames.has('member_access')) void deliverNudges();
  });
}
