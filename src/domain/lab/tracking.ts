import type { AssessedMarker } from './assessment';
import { computeChange, type MarkerChange } from './change';
import { compareByDate } from './history';
import { sortBySeverity } from './summary';

export type TrackedMarker = AssessedMarker & {
  change: MarkerChange;
  /** The loaded results of this code, oldest first. */
  history: AssessedMarker[];
};

function groupByCode(markers: AssessedMarker[]): Map<string, AssessedMarker[]> {
  const historyByCode = new Map<string, AssessedMarker[]>();
  for (const marker of [...markers].sort(compareByDate)) {
    const history = historyByCode.get(marker.code) ?? [];
    history.push(marker);
    historyByCode.set(marker.code, history);
  }
  return historyByCode;
}

/** Lab reports with the same date count as one. */
function getReportKey(marker?: AssessedMarker): string | undefined {
  return marker?.reportKind === 'lab' ? marker.reportDate : marker?.reportId;
}

/** Compares each of `markers` with the earlier results of its code in `historyMarkers`. */
export function attachChanges(markers: AssessedMarker[], historyMarkers: AssessedMarker[]): TrackedMarker[] {
  const historyByCode = groupByCode(historyMarkers);
  return markers.map((marker) => {
    const history = historyByCode.get(marker.code) ?? [];
    return { ...marker, history, change: computeChange(marker, history) };
  });
}

/** Returns the newest result of each code, worst first. A code repeated in one report keeps each row. */
export function trackMarkers(recentMarkers: AssessedMarker[]): TrackedMarker[] {
  const historyByCode = groupByCode(recentMarkers);
  const latestMarkers = recentMarkers.filter(
    (marker) => getReportKey(marker) === getReportKey(historyByCode.get(marker.code)?.at(-1)),
  );
  return attachChanges(sortBySeverity(latestMarkers), recentMarkers);
}

/** Returns those of `markers` that are from the latest lab report. A home reading is never the latest report. */
export function selectLatestReportMarkers(markers: TrackedMarker[]): TrackedMarker[] {
  const labMarkers = markers.filter((marker) => marker.reportKind === 'lab');
  const latestDate = [...labMarkers].sort(compareByDate).at(-1)?.reportDate;
  return labMarkers.filter((marker) => marker.reportDate === latestDate);
}
