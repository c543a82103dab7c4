import { z } from 'zod';

import { roundToDecimals } from '@/domain/arithmetic';
import { formatForInput, formatNumber } from '@/format/numbers';

import { parseInteger, parseNumber } from '@/domain/numberParsing';
import type { DisplayUnit } from './bodyUnits';

/** A text field that edits a metric value in a display unit. */
export interface QuantityField {
  unit: DisplayUnit;
  /** The inclusive metric limits. */
  min: number;
  max: number;
  /** The metric value with which the field was filled. */
  initialValue: number | null;
}

export type ParsedQuantity = { isValid: true; value: number | null } | { isValid: false; message: string };

export function createQuantityField(
  unit: DisplayUnit,
  recordField: z.ZodNullable<z.ZodNumber>,
  initialValue: number | null,
): QuantityField {
  const { minValue, maxValue } = recordField.unwrap();
  return { unit, min: minValue ?? -Infinity, max: maxValue ?? Infinity, initialValue };
}

export function convertToInputValue(metricValue: number, unit: DisplayUnit): number {
  return roundToDecimals(metricValue / unit.metricFactor, unit.fractionDigits.input);
}

/** Returns `initialValue` itself while the displayed number is unchanged, so that saving again never drifts. */
export function convertToMetricValue(inputValue: number, { unit, initialValue }: QuantityField): number {
  if (initialValue !== null && convertToInputValue(initialValue, unit) === inputValue) return initialValue;
  return roundToDecimals(inputValue * unit.metricFactor, unit.fractionDigits.stored);
}

/** Returns the limits in the display unit, rounded inwards. */
function getInputLimits({ unit, min, max }: QuantityField): { min: number; max: number } {
  const scale = 10 ** unit.fractionDigits.input;
  return {
    min: Math.ceil((min / unit.metricFactor) * scale) / scale,
    max: Math.floor((max / unit.metricFactor) * scale) / scale,
  };
}

function formatInputValue(inputValue: number, { fractionDigits }: DisplayUnit): string {
  const groupedText = formatNumber(inputValue, 0);
  // Some locales format with digits that `parseInteger` does not read.
  if (fractionDigits.input === 0 && parseInteger(groupedText).status === 'valid') return groupedText;
  return formatForInput(inputValue, fractionDigits.input, fractionDigits.label);
}

export function formatQuantityText(metricValue: number | null, unit: DisplayUnit): string {
  return metricValue === null ? '' : formatInputValue(convertToInputValue(metricValue, unit), unit);
}

function parseInputValue(text: string, unit: DisplayUnit): ParsedQuantity {
  const isInteger = unit.fractionDigits.input === 0;
  const parsed = isInteger ? parseInteger(text) : parseNumber(text);
  if (parsed.status === 'blank') return { isValid: true, value: null };
  if (parsed.status === 'invalid') return { isValid: false, message: parsed.message };
  // Deleting a digit of "8,000" leaves "8,00", which must not be stored as 8.
  if (isInteger && parsed.fractionDigitCount > 0) return { isValid: false, message: 'Enter a whole number.' };
  return { isValid: true, value: parsed.value };
}

/** Parses `text` to a metric value within the field's limits. Blank text is a valid null. */
export function parseQuantity(text: string, field: QuantityField): ParsedQuantity {
  const parsed = parseInputValue(text, field.unit);
  if (!parsed.isValid || parsed.value === null) return parsed;

  const value = convertToMetricValue(parsed.value, field);
  if (value >= field.min && value <= field.max) return { isValid: true, value };
  const { min, max } = getInputLimits(field);
  return { isValid: false, message: `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.` };
}

/** Adds `amount` display units to the number in `text`, within the field's limits. Unreadable text counts as 0. */
export function addToQuantityText(text: string, amount: number, field: QuantityField): string {
  const parsed = parseInputValue(text, field.unit);
  const inputValue = parsed.isValid ? (parsed.value ?? 0) : 0;
  const { min, max } = getInputLimits(field);
  return formatInputValue(Math.min(max, Math.max(min, inputValue + amount)), field.unit);
}

/** Returns the parsed value from a zod transform, or reports its message as the field's issue. */
export function unwrapQuantity(parsed: ParsedQuantity, context: z.RefinementCtx): number | null {
  if (parsed.isValid) return parsed.value;
  context.addIssue({ code: 'custom', message: parsed.message });
  return z.NEVER;
}

export function createQuantitySchema(field: QuantityField): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => unwrapQuantity(parseQuantity(text, field), context));
}
