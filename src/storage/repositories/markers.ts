import { and, asc, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { assessMarker, type AssessedMarker } from '@/domain/lab/assessment';
import { selectRangeForSex } from '@/domain/lab/rangesBySex';
import { removeRepeatedResults } from '@/domain/lab/repeatedResults';
import type { Member, Report } from '@/domain/records';

import type { Session } from '../database';
import { matchAny, NO_LIMIT } from '../records/rows';
import { markers, reports } from '../schema/records';

const { updatedAt, isDirty, remoteVersion, syncErrorCode, recencyKey, ...contentColumns } = getTableColumns(markers);

const datedMarkerColumns = {
  ...contentColumns,
  reportDate: reports.reportDate,
  reportKind: reports.kind,
  reportCreatedAt: reports.createdAt,
  acknowledgedAt: reports.acknowledgedAt,
};

/** Returns the matching markers, newest report first and in printed order within a report. */
async function selectMarkerRows(
  session: Session,
  member: Member,
  condition?: SQL,
  limit = NO_LIMIT,
): Promise<AssessedMarker[]> {
  const rows = await session
    .select(datedMarkerColumns)
    .from(markers)
    .innerJoin(reports, eq(reports.id, markers.reportId))
    .where(condition)
    .orderBy(desc(recencyKey), asc(markers.sortIndex))
    .limit(limit);
  return rows.map((row) => {
    const marker = selectRangeForSex(row, member.sex);
    return { ...marker, assessment: assessMarker(marker, member, marker.reportDate) };
  });
}

/** Like `selectMarkerRows`, but a result that its report prints twice is returned once. */
async function selectMarkers(
  session: Session,
  member: Member,
  condition?: SQL,
  limit?: number,
): Promise<AssessedMarker[]> {
  return removeRepeatedResults(await selectMarkerRows(session, member, condition, limit));
}

/** Returns every saved row of a report, including one that repeats another. */
export function listEditableMarkers(session: Session, member: Member, reportId: string): Promise<AssessedMarker[]> {
  return selectMarkerRows(session, member, eq(markers.reportId, reportId));
}

export function listReportMarkers(session: Session, member: Member, reportIds: string[]): Promise<AssessedMarker[]> {
  return selectMarkers(session, member, matchAny(markers.reportId, reportIds));
}

/** Returns the values of one code, newest first. */
export function listMarkerHistory(
  session: Session,
  member: Member,
  code: string,
  limit?: number,
): Promise<AssessedMarker[]> {
  return selectMarkers(session, member, and(eq(markers.memberId, member.id), eq(markers.code, code)), limit);
}

/**
 * Returns every code's values in the newest `countPerCode` reports that hold it.
 * The cost does not depend on the length of the history.
 */
export function listLatestMarkers(session: Session, member: Member, countPerCode = 1): Promise<AssessedMarker[]> {
  // The recursive query steps from one code to the next in the index; SELECT DISTINCT would read every row.
  const latestRowIds = sql`
    with recursive codes(code) as (
      select min(code) from markers where member_id = ${member.id}
      union all
      select (select min(code) from markers where member_id = ${member.id} and code > codes.code)
      from codes where code is not null
    )
    select latest.rowid from codes cross join markers as latest
    where latest.member_id = ${member.id} and latest.code = codes.code and latest.recency_key in (
      select distinct recency_key from markers
      where member_id = ${member.id} and code = codes.code and recency_key is not null
      order by recency_key desc limit ${countPerCode}
    )`;
  return selectMarkers(session, member, sql`${markers}.rowid in (${latestRowIds})`);
}

/** Returns, for each code in `report`, the newest `countPerCode` values from before its date. */
export function listEarlierMarkers(
  session: Session,
  member: Member,
  report: Report,
  countPerCode: number,
): Promise<AssessedMarker[]> {
  // A recency key starts with its date, so every key of `reportDate` sorts after the date alone.
  const earlierRowIds = sql`
    select earlier.rowid from markers as reported, markers as earlier
    where reported.report_id = ${report.id} and earlier.rowid in (
      select rowid from markers
      where member_id = ${member.id} and code = reported.code and recency_key < ${report.reportDate}
      order by recency_key desc limit ${countPerCode}
    )`;
  return selectMarkers(session, member, sql`${markers}.rowid in (${earlierRowIds})`);
}

/** Returns the values of `codes` that lab reports hold, newest first. Home readings are left out. */
export function listLabMarkers(session: Session, member: Member, codes: string[]): Promise<AssessedMarker[]> {
  const condition = and(eq(markers.memberId, member.id), matchAny(markers.code, codes), eq(reports.kind, 'lab'));
  return selectMarkers(session, member, condition);
}
