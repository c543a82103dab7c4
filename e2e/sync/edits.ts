import type { Backup } from '@/domain/backupFile';
import { deriveDailyLogId } from '@/domain/ids';
import type { RecordType } from '@/domain/records';
import { createBackup } from '@/storage/backup/createBackup';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import type { Transaction } from '@/storage/database';
import { deleteRecords, saveRecords, updateRecord } from '@/storage/records/changes';
import { moveReport } from '@/storage/records/copy';
import { selectRows } from '@/storage/records/rows';
import { createMember } from '@/storage/repositories/members';
import { createReport } from '@/storage/repositories/reports';

/** `index` selects the record to change, and `value` is the new content. */
export interface EditInput {
  index: number;
  value: number;
  backups: Backup[];
}

type Edit = (transaction: Transaction, input: EditInput) => Promise<unknown>;

export const MARKERS = ['ldl', 'hdl', 'alt'].map((code) => ({ code, name: code, value: 1 }));

async function pickRow<Type extends RecordType>(transaction: Transaction, type: Type, index: number) {
  const rows = await selectRows(transaction, type);
  return rows[index % rows.length];
}

function createDeletion(type: RecordType): Edit {
  return async (transaction, { index }) => {
    const row = await pickRow(transaction, type, index);
    const isOwner = row && 'relation' in row && row.relation === 'self';
    if (row && !isOwner) await deleteRecords(transaction, type, [row.id]);
  };
}

export const EDITS: Record<string, Edit> = {
  addMember: (transaction, { value }) =>
    createMember(transaction, { name: `Member ${value}`, birthDate: '1960-01-01', sex: 'm', relation: 'parent' }),
  async editMember(transaction, { index, value }) {
    await updateRecord(transaction, 'member', (await pickRow(transaction, 'member', index)).id, {
      name: `Name ${value}`,
    });
  },
  async saveLog(transaction, { index, value }) {
    const memberId = (await pickRow(transaction, 'member', index)).id;
    const date = `2026-03-0${1 + (value % 2)}`;
    const habits = { steps: value, sleepHours: null, waterMl: null, weightKg: null };
    await saveRecords(transaction, 'dailyLog', [{ id: deriveDailyLogId(memberId, date), memberId, date, ...habits }]);
  },
  async addReport(transaction, { index }) {
    const memberId = (await pickRow(transaction, 'member', index)).id;
    await createReport(transaction, { memberId, reportDate: '2026-03-01' }, MARKERS);
  },
  async editReport(transaction, { index, value }) {
    const report = await pickRow(transaction, 'report', index);
    if (report) await updateRecord(transaction, 'report', report.id, { acknowledgedAt: value });
  },
  async editMarker(transaction, { index, value }) {
    const marker = await pickRow(transaction, 'marker', index);
    if (marker) await updateRecord(transaction, 'marker', marker.id, { value });
  },
  async moveReport(transaction, { index, value }) {
    const report = await pickRow(transaction, 'report', index);
    const member = await pickRow(transaction, 'member', value);
    if (report && report.memberId !== member.id) await moveReport(transaction, report.id, member.id);
  },
  exportBackup: async (transaction, { backups }) => backups.push(await createBackup(transaction, new Date())),
  restoreBackup: (transaction, { index, value, backups }) =>
    restoreBackup(transaction, backups[index % backups.length], {
      mergedMemberIds: [],
      restoresDeleted: value % 2 === 0,
    }),
  deleteMember: createDeletion('member'),
  deleteLog: createDeletion('dailyLog'),
  deleteReport: createDeletion('report'),
  deleteMarker: createDeletion('marker'),
};
