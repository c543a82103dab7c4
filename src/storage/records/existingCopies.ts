import type { Session } from '../database';
import type { CopiedType } from './copy';
import { matchAny, selectRows } from './rows';
import { recordTables, type RecordContent } from './tables';

type RecordsByType<Fields> = { [Type in CopiedType]: (RecordContent<Type> & Fields)[] };

/** Returns a function that maps the id of a new record to that of a stored row with the same key, if there is one. */
async function createIdMapper<Type extends CopiedType>(
  session: Session,
  type: Type,
  records: RecordContent<Type>[],
  getKey: (record: RecordContent<Type>) => string,
): Promise<(id: string) => string> {
  const memberIds = new Set(records.map(({ memberId }) => memberId));
  const rows = await selectRows(session, type, matchAny(recordTables[type].memberId, [...memberIds]));
  const rowIds = new Set(rows.map(({ id }) => id));
  const recordIds = new Set(records.map(({ id }) => id));
  const rowIdsByKey = new Map(rows.filter(({ id }) => !recordIds.has(id)).map((row) => [getKey(row), row.id]));
  const newRecords = records.filter(({ id }) => !rowIds.has(id));
  const mappedIds = new Map(newRecords.map((record) => [record.id, rowIdsByKey.get(getKey(record))]));
  return (id) => mappedIds.get(id) ?? id;
}

/**
 * Gives each record the id under which its member already holds it. Every copy changes a record's id, so one that
 * returns through another account, link or backup is recognized by its creation time, which copies keep.
 */
export async function reuseExistingIds<Fields>(
  session: Session,
  records: RecordsByType<Fields>,
): Promise<RecordsByType<Fields>> {
  const getCreationKey = (record: RecordContent<'report' | 'chatMessage'>): string =>
    `${record.memberId} ${record.createdAt}`;
  const getMarkerKey = ({ reportId, sortIndex, code }: RecordContent<'marker'>): string =>
    `${reportId} ${sortIndex} ${code}`;

  const mapReportId = await createIdMapper(session, 'report', records.report, getCreationKey);
  const markers = records.marker.map((marker) => ({ ...marker, reportId: mapReportId(marker.reportId) }));
  const mapMarkerId = await createIdMapper(session, 'marker', markers, getMarkerKey);
  const mapMessageId = await createIdMapper(session, 'chatMessage', records.chatMessage, getCreationKey);
  return {
    dailyLog: records.dailyLog,
    report: records.report.map((report) => ({ ...report, id: mapReportId(report.id) })),
    marker: markers.map((marker) => ({ ...marker, id: mapMarkerId(marker.id) })),
    chatMessage: records.chatMessage.map((message) => ({ ...message, id: mapMessageId(message.id) })),
  };
}
