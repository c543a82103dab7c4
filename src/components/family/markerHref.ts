import type { Href } from 'expo-router';

import type { DatedMarker } from '@/domain/lab/assessment';

/** Returns the screen that shows `marker`: its report, or the member's home readings. */
export function getMarkerHref({ reportKind, reportId, memberId }: DatedMarker): Href {
  return reportKind === 'home_reading' ? `/member/${memberId}/blood-pressure` : `/report/${reportId}`;
}
