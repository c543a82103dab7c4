import { and, desc, eq, isNotNull, not, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/records';
import { applyRangeForSex } from '@/domain/review/row';

import type { Session, Transaction } from '../database';
import { DeletedRecordError } from '../records/changes';
import { reports } from '../schema/records';
import { reportDrafts, reportPages } from '../schema/reportDrafts';
import { cancelAiRequest, enqueueAiRequest } from './aiRequests';
import { getMember } from './members';

export type ReportDraft = typeof reportDrafts.$inferSelect;

export type DraftKey = Pick<ReportDraft, 'reportId' | 'memberId'>;

type DraftFields = Partial<Omit<ReportDraft, keyof DraftKey>>;

export interface UnsavedReport extends Pick<ReportDraft, 'reportId' | 'memberId' | 'status' | 'createdAt'> {
  reportDate: LocalDate | null;
  /** True for unconfirmed edits of a saved report. */
  isEdit: boolean;
}

// A draft is created before a picker opens, so a cancelled picker leaves one without pages or rows.
const isEmptyDraft = sql`(${reportDrafts.rows} = '[]'
  and ${reportDrafts.reportId} not in (select ${reportPages.reportId} from ${reportPages}))`;

export async function getDraft(session: Session, reportId: string): Promise<ReportDraft | null> {
  const [draft] = await session.select().from(reportDrafts).where(eq(reportDrafts.reportId, reportId));
  return draft ?? null;
}

/** Returns the drafts of `memberId`, or of every member without it, newest first. */
export function listUnsavedReports(session: Session, memberId?: string): Promise<UnsavedReport[]> {
  return session
    .select({
      reportId: reportDrafts.reportId,
      memberId: reportDrafts.memberId,
      status: reportDrafts.status,
      createdAt: reportDrafts.createdAt,
      reportDate: sql<LocalDate | null>`coalesce(${reportDrafts.reportDate}, ${reports.reportDate})`,
      isEdit: sql`${reports.id} is not null`.mapWith(Boolean),
    })
    .from(reportDrafts)
    .leftJoin(reports, eq(reports.id, reportDrafts.reportId))
    .where(and(not(isEmptyDraft), memberId ? eq(reportDrafts.memberId, memberId) : undefined))
    .orderBy(desc(reportDrafts.createdAt));
}

/** Returns the draft for which the camera or a picker was opened last. */
export async function getLastScannedDraft(session: Session): Promise<ReportDraft | null> {
  const [draft] = await session
    .select()
    .from(reportDrafts)
    .where(and(eq(reportDrafts.status, 'draft'), isNotNull(reportDrafts.scannedAt)))
    .orderBy(desc(reportDrafts.scannedAt))
    .limit(1);
  return draft ?? null;
}

/** Creates the draft if it does not exist, and sets `fields`. */
export async function saveDraft(
  transaction: Transaction,
  { reportId, memberId }: DraftKey,
  fields: DraftFields & Pick<ReportDraft, 'status'>,
): Promise<void> {
  if (!(await getMember(transaction, memberId))) {
    throw new DeletedRecordError(`cannot save a draft for member_id=${memberId}: it does not exist`);
  }
  await transaction
    .insert(reportDrafts)
    .values({ reportId, memberId, createdAt: transaction.now, ...fields })
    .onConflictDoUpdate({ target: reportDrafts.reportId, set: fields });
}

export async function updateDraft(transaction: Transaction, reportId: string, fields: DraftFields): Promise<void> {
  await transaction.update(reportDrafts).set(fields).where(eq(reportDrafts.reportId, reportId));
}

/** Gives the draft to the member `memberId`, and selects the printed ranges for that member's sex. */
export async function assignDraft(transaction: Transaction, { reportId, memberId }: DraftKey): Promise<void> {
  const draft = await getDraft(transaction, reportId);
  const member = await getMember(transaction, memberId);
  if (!draft || !member || draft.memberId === memberId) return;
  await updateDraft(transaction, reportId, { rows: draft.rows.map((row) => applyRangeForSex(row, member.sex)) });
  for (const table of [reportDrafts, reportPages]) {
    await transaction.update(table).set({ memberId }).where(eq(table.reportId, reportId));
  }
}

export async function startExtraction(transaction: Transaction, { reportId, memberId }: DraftKey): Promise<void> {
  await updateDraft(transaction, reportId, { status: 'extracting', errorCode: null });
  await enqueueAiRequest(transaction, { kind: 'extraction', subjectId: reportId, reportId, memberId });
}

/** Moves to choosing pages (`draft`) or to editing results (`review`), and cancels a queued or running extraction. */
export async function setDraftStatus(
  transaction: Transaction,
  reportId: string,
  status: 'draft' | 'review',
): Promise<void> {
  await cancelAiRequest(transaction, 'extraction', reportId);
  await updateDraft(transaction, reportId, { status, errorCode: null });
}

/** Removes the draft alone. The pages stay with the saved report. */
export async function deleteDraft(transaction: Transaction, reportId: string): Promise<void> {
  await transaction.delete(reportDrafts).where(eq(reportDrafts.reportId, reportId));
}

/** Removes a report that was never saved, with its pages and its queued request. */
export async function discardUnsavedReport(transaction: Transaction, reportId: string): Promise<void> {
  await cancelAiRequest(transaction, 'extraction', reportId);
  await transaction.delete(reportPages).where(eq(reportPages.reportId, reportId));
  await deleteDraft(transaction, reportId);
}

export async function deleteEmptyDrafts(transaction: Transaction): Promise<void> {
  await transaction.delete(reportDrafts).where(isEmptyDraft);
}
