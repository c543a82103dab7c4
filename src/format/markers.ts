import type { AssessedMarker } from '@/domain/lab/assessment';
import type { Marker } from '@/domain/records';

import { formatFixed, formatNumber } from './numbers';

/** Formats a result as it was printed: "7.0", "<0.4" or "Negative". */
export function formatMarkerValue(
  marker: Pick<Marker, 'value' | 'fractionDigitCount' | 'comparator' | 'textValue'>,
): string {
  if (marker.value === null) return marker.textValue ?? '';
  return `${marker.comparator ?? ''}${formatFixed(marker.value, marker.fractionDigitCount)}`;
}

/** Formats a result with its unit: "7.0 mmol/L", "6.4%". */
export function formatMeasurement(marker: Marker): string {
  return `${formatMarkerValue(marker)}${marker.unit === '%' ? '' : ' '}${marker.unit}`.trim();
}

/** Formats the range that graded the marker: "3.9–6.1", "under 3.4", "over 60". */
export function formatRange({ assessment }: AssessedMarker): string | null {
  const [low, high] = [assessment.range?.low, assessment.range?.high].map((bound) =>
    typeof bound === 'number' ? formatNumber(bound, 6) : null,
  );
  if (low && high) return `${low}–${high}`;
  if (high) return `under ${high}`;
  return low ? `over ${low}` : null;
}
