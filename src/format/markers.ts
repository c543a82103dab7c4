import type { AssessedMarker } from '@/domain/lab/assessment';
import type { Marker } from '@/domain/records';

import { formatFixed, formatNumber } from './numbers';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Formats a result as it was printed: "7.0", "<0.4" or "Negative". */
export function formatMarkerValue(
  marker: Pick<Marker, 'value' | 'fractionDigitCount' | 'comparator' | 'textValue'>,
): string {
  if (marker.value === null) return marker.textValue ?? '';
  return `${marker.comparator ?? ''}${formatFixed(marker.value, marker.fractionDigitCount)}`;
}

function convertToSuperscript(digits: string): string {
  return digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

/** Typesets a printed unit for display after a value: "X 10^3 / µL" becomes "× 10³/µL", and "Ratio" is omitted. */
export function formatUnit(unit: string): string {
  if (/^(ratio|index|ph)$/i.test(unit)) return '';
  return unit
    .replace(/\s*\/\s*/g, '/')
    .replace(/\^(\d+)/g, (_match, digits: string) => convertToSuperscript(digits))
    .replace(/m2$/, 'm²')
    .replace(/^[x×*]?\s*(?=\d)/i, '× ');
}

/** Formats `marker` in the unit of `target`, where it equals `value`. Keeps at least two significant digits. */
export function formatConvertedValue(marker: Marker, value: number, target: Marker): string {
  if (value === marker.value) return formatMarkerValue(marker);
  const minDigitCount = value === 0 ? 0 : 1 - Math.floor(Math.log10(Math.abs(value)));
  return formatMarkerValue({
    ...marker,
    value,
    fractionDigitCount: Math.max(target.fractionDigitCount, minDigitCount),
  });
}

/** Formats a result with its unit: "7.0 mmol/L", "6.4%", "245 × 10⁹/L". */
export function formatMeasurement(marker: Marker): string {
  return `${formatMarkerValue(marker)}${marker.unit === '%' ? '' : ' '}${formatUnit(marker.unit)}`.trim();
}

export function formatBound(bound: number): string {
  return formatNumber(bound, 6);
}

/** Formats the range that graded the marker: "3.9–6.1", "under 3.4", "over 60". */
export function formatRange({ assessment }: AssessedMarker): string | null {
  const [low, high] = [assessment.range?.low, assessment.range?.high].map((bound) =>
    typeof bound === 'number' ? formatBound(bound) : null,
  );
  if (low && high) return `${low}–${high}`;
  if (high) return `under ${high}`;
  return low ? `over ${low}` : null;
}
