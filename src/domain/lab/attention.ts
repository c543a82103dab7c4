import type { AssessedMarker } from './assessment';
import { sortBySeverity, summarizeMarkers, type MarkerSummary } from './summary';
import { getHighestUrgency, type Urgency } from './urgency';

export interface AttentionInput {
  /** Every marker of the lab reports on the member's latest report date. */
  latestReportMarkers: AssessedMarker[];
  /** The markers of the newest home reading. */
  homeReadingMarkers: AssessedMarker[];
  /** The latest value of every code. */
  latestMarkers: AssessedMarker[];
}

export interface Attention {
  /** Whether the member has a lab report; a home reading is not one. */
  hasReport: boolean;
  /** The results counted on the member's card, worst first. */
  markers: AssessedMarker[];
  /** The highest urgency among `markers`. Acknowledging a report does not change it. */
  urgency: Urgency;
  /** Unacknowledged urgent results of earlier reports that have not been measured again. */
  earlierWarnings: AssessedMarker[];
  /** Every unacknowledged urgent result, for the banner on Family Overview. */
  bannerMarkers: AssessedMarker[];
  bannerUrgency: Urgency;
  /** The summary of the latest report. */
  summary: MarkerSummary;
}

export function isUrgent({ assessment }: Pick<AssessedMarker, 'assessment'>): boolean {
  return assessment.urgency !== 'none';
}

export function isCritical({ assessment }: Pick<AssessedMarker, 'assessment'>): boolean {
  return assessment.urgency === 'critical';
}

/** Returns true for a result that is out of range, urgent, or not the expected text. */
export function isFlagged({ assessment }: AssessedMarker): boolean {
  return assessment.direction !== null || assessment.urgency !== 'none' || assessment.differsFromExpected;
}

export function needsAttention({ assessment }: AssessedMarker): boolean {
  return assessment.grade === 'moderate' || assessment.grade === 'severe' || assessment.urgency !== 'none';
}

function isOpenWarning(marker: AssessedMarker): boolean {
  return isUrgent(marker) && marker.acknowledgedAt === null;
}

export function computeAttention({
  latestReportMarkers,
  homeReadingMarkers,
  latestMarkers,
}: AttentionInput): Attention {
  const currentMarkers = [...latestReportMarkers, ...homeReadingMarkers];
  const currentIds = new Set(currentMarkers.map((marker) => marker.id));
  const markers = sortBySeverity(currentMarkers.filter(needsAttention));
  const earlierWarnings = sortBySeverity(
    latestMarkers.filter((marker) => !currentIds.has(marker.id) && isOpenWarning(marker)),
  );
  const bannerMarkers = sortBySeverity([...markers.filter(isOpenWarning), ...earlierWarnings]);

  return {
    hasReport: latestReportMarkers.length > 0,
    markers,
    urgency: getHighestUrgency(markers.map((marker) => marker.assessment.urgency)),
    earlierWarnings,
    bannerMarkers,
    bannerUrgency: getHighestUrgency(bannerMarkers.map((marker) => marker.assessment.urgency)),
    summary: summarizeMarkers(latestReportMarkers),
  };
}
