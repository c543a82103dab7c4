import { roundToDecimals } from '@/domain/arithmetic';

const MINUS_SIGN = '\u2212';

// Constructing an Intl.NumberFormat crosses into native code on Hermes, so instances are reused.
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(minimumFractionDigits: number, maximumFractionDigits: number): Intl.NumberFormat {
  const key = `${minimumFractionDigits}:${maximumFractionDigits}`;
  const formatter =
    formatterCache.get(key) ?? new Intl.NumberFormat(undefined, { minimumFractionDigits, maximumFractionDigits });
  formatterCache.set(key, formatter);
  return formatter;
}

// Hermes on iOS rounds a half to even, so 6.25 would read 6.2 there and 6.3 on Android.
function formatRounded(value: number, minFractionDigits: number, maxFractionDigits: number): string {
  return getFormatter(minFractionDigits, maxFractionDigits).format(roundToDecimals(value, maxFractionDigits));
}

/** Formats `value` with digit grouping and without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  return formatRounded(value, 0, maxFractionDigits);
}

/** Formats `value` with exactly `fractionDigitCount` digits after the decimal separator. */
export function formatFixed(value: number, fractionDigitCount: number): string {
  return formatRounded(value, fractionDigitCount, fractionDigitCount);
}

/** Formats `value` with a plus or minus sign. A value that rounds to zero has no sign. */
export function formatSigned(value: number, fractionDigitCount = 1): string {
  const magnitude = formatFixed(Math.abs(value), fractionDigitCount);
  if (magnitude === formatFixed(0, fractionDigitCount)) return magnitude;
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** Formats `value` as editable text: ASCII digits, no grouping, and the locale's decimal separator. */
export function formatForInput(value: number, maxFractionDigits = 6, minFractionDigits = 0): string {
  const [integerDigits = '', fixedDigits = ''] = value.toFixed(maxFractionDigits).split('.');
  const fractionDigits = fixedDigits.replace(/0+$/, '').padEnd(minFractionDigits, '0');
  const separator = formatFixed(0.5, 1).includes(',') ? ',' : '.';
  return fractionDigits === '' ? integerDigits : `${integerDigits}${separator}${fractionDigits}`;
}
