import { formatFixed, formatSigned } from '@/format/numbers';
import { dataColors, type Tone } from '@/theme/colors';

export function formatYearsDelta(deltaYears: number): string {
  // Without a sign, zero would read as an age.
  return `${deltaYears === 0 ? '±' : ''}${formatSigned(deltaYears)}\u00a0yrs`;
}

export function describeDelta(deltaYears: number): string {
  if (deltaYears === 0) return 'Same as actual age';
  return `${formatFixed(Math.abs(deltaYears), 1)} years ${deltaYears > 0 ? 'above' : 'below'} actual age`;
}

export function getDeltaTone(deltaYears: number): Tone {
  if (deltaYears === 0) return 'neutral';
  return deltaYears > 0 ? 'moderate' : 'normal';
}

export function getDeltaFill(deltaYears: number): string {
  return deltaYears > 0 ? dataColors.moderate : dataColors.normal;
}
