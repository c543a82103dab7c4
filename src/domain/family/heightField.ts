import { z } from 'zod';

import { roundToDecimals } from '@/domain/arithmetic';
import { formatForInput } from '@/format/numbers';

import { DISPLAY_UNITS, type BodyUnits } from '@/domain/habits/bodyUnits';
import {
  convertToInputValue,
  convertToMetricValue,
  createQuantityField,
  formatQuantityText,
  parseQuantity,
  unwrapQuantity,
  type ParsedQuantity,
} from '@/domain/habits/quantityField';
import { parseInteger, parseNumber } from '@/domain/numberParsing';
import { memberSchema } from '@/domain/records';

const INCHES_PER_FOOT = 12;

/** The form displays either `centimeters`, or `feet` and `inches`. */
export interface HeightTexts {
  centimeters: string;
  feet: string;
  inches: string;
}

export function formatHeightTexts(heightCm: number | null): HeightTexts {
  if (heightCm === null) return { centimeters: '', feet: '', inches: '' };
  const totalInches = convertToInputValue(heightCm, DISPLAY_UNITS.inches);
  return {
    centimeters: formatQuantityText(heightCm, DISPLAY_UNITS.cm),
    feet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: formatForInput(totalInches % INCHES_PER_FOOT, 1),
  };
}

function parseFeetAndInches(texts: HeightTexts, initialHeightCm: number | null): ParsedQuantity {
  const parsedFeet = parseInteger(texts.feet);
  const parsedInches = parseNumber(texts.inches);
  if (parsedFeet.status === 'invalid') return { isValid: false, message: 'Enter whole feet, and the rest as inches.' };
  if (parsedInches.status === 'invalid') return { isValid: false, message: parsedInches.message };
  if (parsedFeet.status === 'blank' && parsedInches.status === 'blank') return { isValid: true, value: null };

  const feet = parsedFeet.status === 'valid' ? parsedFeet.value : 0;
  const inches = parsedInches.status === 'valid' ? parsedInches.value : 0;
  if (inches < 0 || (feet !== 0 && inches >= INCHES_PER_FOOT)) {
    return { isValid: false, message: 'Enter 0 to 11 inches.' };
  }

  const field = createQuantityField(DISPLAY_UNITS.inches, memberSchema.shape.heightCm, initialHeightCm);
  const value = convertToMetricValue(roundToDecimals(feet * INCHES_PER_FOOT + inches, 1), field);
  if (value >= field.min && value <= field.max) return { isValid: true, value };
  return { isValid: false, message: 'Enter a height from 1 ft to 8 ft 6 in.' };
}

export function createHeightSchema(
  heightUnit: BodyUnits['heightUnit'],
  initialHeightCm: number | null,
): z.ZodType<number | null, HeightTexts> {
  const metricField = createQuantityField(DISPLAY_UNITS.cm, memberSchema.shape.heightCm, initialHeightCm);
  return z.custom<HeightTexts>().transform((texts, context) => {
    const parsed =
      heightUnit === 'cm' ? parseQuantity(texts.centimeters, metricField) : parseFeetAndInches(texts, initialHeightCm);
    return unwrapQuantity(parsed, context);
  });
}
