import { trackMarkers, type TrackedMarker } from '@/domain/lab/tracking';
import type { Member } from '@/domain/records';

import type { Session } from '../database';
import { listLatestMarkers } from '../repositories/markers';
import { listReportItems, type ReportListItem } from './reportList';

const SPARKLINE_POINT_COUNT = 6;

export interface ResultsData {
  /** The latest result of every code. */
  markers: TrackedMarker[];
  reportItems: ReportListItem[];
}

/** Reads a fixed number of values for each code, however long the history is. */
export async function loadResults(session: Session, member: Member): Promise<ResultsData> {
  return {
    markers: trackMarkers(await listLatestMarkers(session, member, SPARKLINE_POINT_COUNT)),
    reportItems: await listReportItems(session, member.id),
  };
}
