/** Rounds half away from zero, as on paper: 1.005 becomes 1.01. A negative count rounds to tens, hundreds and so on. */
export function roundToDecimals(value: number, fractionDigitCount: number): number {
  // toPrecision removes the binary error that would leave 1.005 × 100 just below 100.5.
  const scaledMagnitude = Number((Math.abs(value) * 10 ** fractionDigitCount).toPrecision(15));
  const magnitude = Number((Math.round(scaledMagnitude) / 10 ** fractionDigitCount).toPrecision(15));
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundToSignificantDigits(value: number, digitCount: number): number {
  if (value === 0) return 0;
  return roundToDecimals(value, digitCount - 1 - Math.floor(Math.log10(Math.abs(value))));
}

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}
