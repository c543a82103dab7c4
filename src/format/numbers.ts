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

/** Formats `value` with digit grouping and without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  return getFormatter(0, maxFractionDigits).format(value);
}

/** Formats `value` with exactly `fractionDigitCount` digits after the decimal separator. */
export function formatFixed(value: number, fractionDigitCount: number): string {
  return getFormatter(fractionDigitCount, fractionDigitCount).format(value);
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
