import type { z } from 'zod';

import type { recordSchemas, RecordType } from '@/domain/records';

import { aiRequests } from '../schema/aiRequests';
import { markerExplanations, pendingQuestions } from '../schema/coach';
import { chatMessages, dailyLogs, markers, members, nudges, reports, type tombstones } from '../schema/records';
import { reminders } from '../schema/reminders';
import { reportDrafts, reportPages } from '../schema/reportDrafts';

/** Parents precede their children, which is the order of uploads and of bulk writes. */
export const RECORD_TYPES: readonly RecordType[] = ['member', 'dailyLog', 'report', 'marker', 'chatMessage', 'nudge'];

export const recordTables = {
  member: members,
  dailyLog: dailyLogs,
  report: reports,
  marker: markers,
  chatMessage: chatMessages,
  nudge: nudges,
};

/** Tables of unsynced data that is erased or moved with its report. */
export const reportLocalTables = [reportDrafts, reportPages, markerExplanations, aiRequests];

/** Tables of unsynced data that is erased or moved with its member. */
export const memberLocalTables = [...reportLocalTables, pendingQuestions, reminders];

export type RecordContent<Type extends RecordType = RecordType> = z.infer<(typeof recordSchemas)[Type]>;

export interface SyncFields {
  updatedAt: number;
  isDirty: boolean;
  remoteVersion: number;
  syncErrorCode: string | null;
}

export type RecordRow<Type extends RecordType = RecordType> = RecordContent<Type> & SyncFields;

export type Tombstone = typeof tombstones.$inferSelect;

export function getMemberId(record: RecordContent): string {
  return 'memberId' in record ? record.memberId : record.id;
}

/** No later write replaces the tombstone of a member or report. */
export function hasFinalTombstone(type: RecordType): type is 'member' | 'report' {
  return type === 'member' || type === 'report';
}

/** Returns the ids of the member and report whose final tombstone would cover `record`. */
export function listFinalIds(type: RecordType, record: RecordContent): string[] {
  if ('reportId' in record) return [record.memberId, record.reportId];
  return type === 'report' ? [getMemberId(record), record.id] : [getMemberId(record)];
}
