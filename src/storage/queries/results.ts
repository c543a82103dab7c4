import { trackMarkers, type TrackedMarker } from '@/domain/lab/tracking';
import type { Member } from '@/domain/records';

import type { Session } from '../database';
import { listLatestMarkers } from '../repositories/markers';

const SPARKLINE_POINT_COUNT = 6;

/** Returns the latest result of every code. Reads a fixed number of values for each, however long the history is. */
export async function loadTrends(session: Session, member: Member): Promise<TrackedMarker[]> {
  return trackMarkers(await listLatestMarkers(session, member, SPARKLINE_POINT_COUNT));
}
